import {
  buildWallClock,
  countMinutesBetween,
  getDayPart,
  getTimePart,
  shiftMinutes,
} from '@guidetally/domain/calendar';
import { wallClockSchema } from '@guidetally/domain/records/fieldSchemas';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CheckRow } from '../../../shared/components/form/CheckRow';
import { DateTimeField } from '../../../shared/components/form/DateTimeField';
import { FieldPair } from '../../../shared/components/form/FieldPair';
import { fillFields } from '../../../shared/components/form/useSchemaForm';
import { Section } from '../../../shared/components/layout/Section';
import type { CommitmentForm } from '../services/commitmentFormSchema';

interface PeriodSectionProps {
  form: CommitmentForm;
}

function readWallClock(form: CommitmentForm, edge: 'start' | 'end') {
  return wallClockSchema.safeParse(
    buildWallClock(form.getValues(`${edge}Day`), form.getValues(`${edge}Time`)),
  ).data;
}

export function PeriodSection({ form }: PeriodSectionProps) {
  const { control } = form;
  const allDay = useWatch({ control, name: 'allDay' });
  const [previousStart, setPreviousStart] = useState(() => readWallClock(form, 'start'));

  /** Moving the start moves the end with it, so that the length stays the same. */
  function moveEndWithStart() {
    const start = readWallClock(form, 'start');
    const end = readWallClock(form, 'end');
    if (!start) return;
    setPreviousStart(start);
    if (!end || !previousStart || end < previousStart) return;
    const movedEnd = shiftMinutes(start, countMinutesBetween(previousStart, end));
    fillFields(form, { endDay: getDayPart(movedEnd), endTime: getTimePart(movedEnd) });
  }

  const clearEndErrors = () => form.clearErrors(['endDay', 'endTime']);

  return (
    <Section label="When">
      <CheckRow
        role="switch"
        label="All day"
        isChecked={allDay}
        onChange={(isChecked) => fillFields(form, { allDay: isChecked })}
      />
      <FieldPair>
        <DateTimeField
          control={control}
          name="startDay"
          mode="date"
          label="Start date"
          onEdit={moveEndWithStart}
        />
        {!allDay && (
          <DateTimeField
            control={control}
            name="startTime"
            mode="time"
            label="Start time"
            onEdit={moveEndWithStart}
          />
        )}
      </FieldPair>
      <FieldPair>
        <DateTimeField
          control={control}
          name="endDay"
          mode="date"
          label="End date"
          onEdit={clearEndErrors}
        />
        {!allDay && (
          <DateTimeField
            control={control}
            name="endTime"
            mode="time"
            label="End time"
            onEdit={clearEndErrors}
          />
        )}
      </FieldPair>
    </Section>
  );
}
