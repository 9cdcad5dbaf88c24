import { isClockTime, type Day } from '@guidetally/domain/calendar';
import {
  DEFAULT_TOUR_FIELDS,
  getOperatorPay,
  getTemplateTourFields,
  NO_PAYMENT,
} from '@guidetally/domain/records/defaults';
import type { Operator, Template, Tour, TourFields } from '@guidetally/domain/records/types';
import type { Reader } from '../../../shared/database/database';
import { findOperators } from '../../../shared/database/operator.repository';
import { findLiveRecord, selectRecords } from '../../../shared/database/record.repository';

/** The fields with which the editor opens. */
export interface TourDraft {
  fields: TourFields;
  /** True while neither a template nor typing has set the pay, so an operator's default may. */
  followsOperatorPay: boolean;
}

export interface DraftSource {
  stored: Tour | undefined;
  day: Day;
  time: string | undefined;
  templateId: string | undefined;
  duplicateOf: string | undefined;
}

function hasOperatorPay(tour: Tour, operator: Operator | undefined): boolean {
  const isUntouched = tour.templateId === null && tour.amountReceived === 0;
  return (
    isUntouched &&
    tour.payType === operator?.defaultPayType &&
    tour.payRate === operator.defaultPayRate
  );
}

/** Returns the meeting time most recently entered among a template's latest tours. */
async function findLastUsedTime(reader: Reader, template: Template) {
  const [tour] = await selectRecords(
    reader,
    'tours',
    `WHERE rowid IN (
       SELECT rowid FROM tours INDEXED BY tours_by_template WHERE deleted = 0 AND templateId = ? ORDER BY start DESC LIMIT 100
     ) ORDER BY body ->> '$.stamps.details' DESC, start DESC LIMIT 1`,
    [template.id],
  );
  return tour?.meetingTime;
}

export async function loadTourDraft(reader: Reader, source: DraftSource): Promise<TourDraft> {
  const { stored, day, time } = source;
  const operators = await findOperators(reader);
  const findOperator = (id: string | null) => operators.find((operator) => operator.id === id);
  if (stored)
    return {
      fields: stored,
      followsOperatorPay: hasOperatorPay(stored, findOperator(stored.operatorId)),
    };

  const duplicated = await findLiveRecord(reader, 'tours', source.duplicateOf);
  if (duplicated) {
    const { bookingStatus, cancellationFee, expenses, seriesId } = DEFAULT_TOUR_FIELDS;
    const fields = {
      ...duplicated,
      ...NO_PAYMENT,
      bookingStatus,
      cancellationFee,
      expenses,
      seriesId,
      date: day,
    };
    return { fields, followsOperatorPay: false };
  }

  const onlyOperator = operators.length === 1 ? operators[0] : undefined;
  const fields = { ...DEFAULT_TOUR_FIELDS, date: day, operatorId: onlyOperator?.id ?? '' };
  if (time && isClockTime(time)) fields.meetingTime = time;

  const template = await findLiveRecord(reader, 'templates', source.templateId);
  if (template) {
    const operatorId = findOperator(template.operatorId)?.id ?? fields.operatorId;
    const meetingTime = (await findLastUsedTime(reader, template)) ?? fields.meetingTime;
    return {
      fields: { ...fields, ...getTemplateTourFields(template), operatorId, meetingTime },
      followsOperatorPay: false,
    };
  }
  const defaultPay = onlyOperator && getOperatorPay(onlyOperator);
  return { fields: { ...fields, ...defaultPay }, followsOperatorPay: true };
}
