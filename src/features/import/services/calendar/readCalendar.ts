import { getDayPart, getTimePart, shiftMinutes } from '@guidetally/domain/calendar';
import { LIMITS } from '@guidetally/domain/limits';
import {
  DEFAULT_TOUR_FIELDS,
  getOperatorPay,
  getTemplateTourFields,
} from '@guidetally/domain/records/defaults';
import type {
  CommitmentFields,
  CommitmentType,
  Operator,
  Template,
  TourFields,
} from '@guidetally/domain/records/types';
import { normalizeName } from '@guidetally/domain/text';
import { formatMinutes } from '../../../../shared/format/phrases';
import { mapInSlices } from '../../../../shared/utils/async';
import type { FileReading, ImportContext } from '../importTypes';
import type { EventOccurrence } from './expandEvents';
import type { CalendarSource } from './parseCalendar';
import type { CalendarEvent } from './parseEvent';

export function findTemplateByTitle(templates: Template[], title: string): Template | undefined {
  return templates.find(({ name }) => normalizeName(name) === normalizeName(title));
}

const hasTourLength = ({ start, durationMin }: CalendarEvent) =>
  !start.isDate && durationMin >= LIMITS.minDurationMin;

function toTourFields(
  { event, start, seriesId }: EventOccurrence,
  template: Template | undefined,
  operator: Operator | undefined,
): TourFields {
  const defaults = {
    ...DEFAULT_TOUR_FIELDS,
    ...(operator && getOperatorPay(operator)),
    ...(template && getTemplateTourFields(template)),
  };
  return {
    ...defaults,
    seriesId,
    title: event.title,
    date: getDayPart(start),
    meetingTime: event.start.isDate ? defaults.meetingTime : getTimePart(start),
    durationMin: hasTourLength(event) ? event.durationMin : defaults.durationMin,
    operatorId: operator?.id ?? '',
    meetingPoint: event.location || defaults.meetingPoint,
    notes: event.description || defaults.notes,
    bookingStatus: event.bookingStatus,
  };
}

function toCommitmentFields(
  { event, start, end, seriesId }: EventOccurrence,
  type: CommitmentType,
): CommitmentFields {
  const allDay = event.start.isDate;
  const notes = [event.location, event.description].filter(Boolean).join('\n');
  return {
    type,
    title: event.title,
    allDay,
    start,
    end: allDay ? shiftMinutes(end, -1) : end,
    notes,
    seriesId,
  };
}

/** Turns a calendar's occurrences into tours and commitments, as the guide chose for each group. */
export async function readCalendar(
  source: CalendarSource,
  { options, operators, templates }: ImportContext,
): Promise<FileReading> {
  const reading: FileReading = {
    candidates: [],
    problems: [...source.problems],
    newOperators: new Map(),
    ambiguities: [],
    notes: [],
  };
  const notes = new Set<string>();
  if (source.hasEndlessRepeat) notes.add('Repeats without an end stop one year from today.');
  const findOperator = (id: string | null | undefined) =>
    operators.find((operator) => operator.id === id);

  const chosenOccurrences = source.groups.flatMap(({ key, defaultChoice, occurrences }) => {
    const choice = options.groupChoices[key] ?? defaultChoice;
    return choice === 'skip' ? [] : occurrences.map((occurrence) => ({ occurrence, choice }));
  });

  await mapInSlices(chosenOccurrences, ({ occurrence, choice }) => {
    const { id, event } = occurrence;
    const rowNumber = event.lineNumber;
    const addProblem = (reason: string) =>
      reading.problems.push({ rowNumber, reason: `“${event.title}” ${reason}` });

    if (choice !== 'tour') {
      if (event.bookingStatus === 'cancelled')
        return addProblem('is cancelled, so it takes no time.');
      return reading.candidates.push({
        id,
        rowNumber,
        table: 'commitments',
        fields: toCommitmentFields(occurrence, choice),
      });
    }
    if (event.durationMin > LIMITS.maxDurationMin)
      return addProblem('lasts more than a day, which a tour can’t.');
    if (!hasTourLength(event)) {
      notes.add(
        `A tour with no time starts at ${DEFAULT_TOUR_FIELDS.meetingTime}. With no length, or under ${LIMITS.minDurationMin} min, it takes its template’s or ${formatMinutes(DEFAULT_TOUR_FIELDS.durationMin)}.`,
      );
    }
    const template =
      findTemplateByTitle(templates, event.title) ??
      templates.find((other) => other.id === options.templateId);
    const fields = toTourFields(
      occurrence,
      template,
      findOperator(template?.operatorId) ?? findOperator(options.operatorId),
    );
    return reading.candidates.push({
      id,
      rowNumber,
      table: 'tours',
      fields,
      hasPaymentData: false,
    });
  });
  return { ...reading, notes: [...notes] };
}
