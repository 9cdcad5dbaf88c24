import type { CommitmentTiming } from '@guidetally/domain/agenda/entries';
import type { RepeatRule } from '@guidetally/domain/agenda/series';
import {
  buildWallClock,
  getDayPart,
  getEndOfDay,
  getStartOfDay,
  getTimePart,
  isClockTime,
  type Day,
} from '@guidetally/domain/calendar';
import { daySchema } from '@guidetally/domain/records/fieldSchemas';
import { commitmentSchema, findPeriodError } from '@guidetally/domain/records/schemas';
import type { CommitmentFields } from '@guidetally/domain/records/types';
import { z } from 'zod';
import { createTextInput } from '../../../shared/components/form/inputSchemas';
import type { SchemaForm } from '../../../shared/components/form/useSchemaForm';
import { createRepeatRule } from '../../../shared/entries/series.service';

const { shape } = commitmentSchema;

const timingInputs = z.object({
  type: shape.type,
  allDay: shape.allDay,
  startDay: daySchema,
  startTime: z.string(),
  endDay: daySchema,
  endTime: z.string(),
});

function resolveTiming(
  values: z.output<typeof timingInputs>,
  context: z.RefinementCtx,
): CommitmentTiming {
  const { type, allDay, startDay, startTime, endDay, endTime } = values;
  const start = allDay ? getStartOfDay(startDay) : buildWallClock(startDay, startTime);
  const end = allDay ? getEndOfDay(endDay) : buildWallClock(endDay, endTime);
  const addError = (field: keyof typeof values, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });

  const periodError = findPeriodError(start, end);
  if (!isClockTime(getTimePart(start))) addError('startTime', 'Enter a time.');
  else if (!isClockTime(getTimePart(end))) addError('endTime', 'Enter a time.');
  else if (periodError) addError(startDay === endDay ? 'endTime' : 'endDay', periodError);
  return { type, allDay, start, end };
}

export const commitmentTimingSchema = timingInputs.transform(resolveTiming);

export const commitmentFormSchema = timingInputs
  .extend({
    title: createTextInput(shape.title),
    notes: createTextInput(shape.notes),
    seriesId: z.string().nullable(),
    repeat: z.custom<RepeatRule>(),
  })
  .transform(({ title, notes, seriesId, repeat, ...timing }, context) => ({
    fields: { ...resolveTiming(timing, context), title, notes, seriesId },
    repeat,
  }));

export type CommitmentFormValues = z.input<typeof commitmentFormSchema>;
export type CommitmentForm = SchemaForm<
  CommitmentFormValues,
  z.output<typeof commitmentFormSchema>
>;

/** A new commitment is a rest day, which can be saved without typing. */
export function createCommitmentDraft(day: Day): CommitmentFields {
  return {
    type: 'rest',
    title: '',
    allDay: true,
    start: getStartOfDay(day),
    end: getEndOfDay(day),
    notes: '',
    seriesId: null,
  };
}

export function toCommitmentFormValues({
  type,
  title,
  allDay,
  start,
  end,
  notes,
  seriesId,
}: CommitmentFields): CommitmentFormValues {
  return {
    type,
    title,
    allDay,
    notes,
    seriesId,
    startDay: getDayPart(start),
    startTime: allDay ? '09:00' : getTimePart(start),
    endDay: getDayPart(end),
    endTime: allDay ? '10:00' : getTimePart(end),
    repeat: createRepeatRule(getDayPart(start)),
  };
}
