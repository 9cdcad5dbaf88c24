import { derivePay } from '../pay';
import type { Instant, Tour, TourFields, TourStamps } from './types';

/** The groups of fields that merge independently, each under its own stamp. */
export const TOUR_PARTS: readonly {
  name: keyof TourStamps;
  fields: readonly (keyof TourFields | 'deleted')[];
}[] = [
  {
    name: 'details',
    fields: ['title', 'date', 'meetingTime', 'operatorId', 'meetingPoint', 'notes', 'seriesId'],
  },
  {
    name: 'pay',
    fields: [
      'payType',
      'payRate',
      'participants',
      'durationMin',
      'bookingStatus',
      'cancellationFee',
      'expenses',
    ],
  },
  { name: 'payment', fields: ['amountReceived', 'expensesRepaid', 'tips', 'lastPaidOn'] },
  { name: 'link', fields: ['color', 'templateId'] },
  { name: 'deleted', fields: ['deleted'] },
];

export function createUniformStamps(stamp: Instant): TourStamps {
  return { details: stamp, pay: stamp, payment: stamp, link: stamp, deleted: stamp };
}

export function getLatestStamp(stamps: TourStamps): Instant {
  return Object.values(stamps).reduce((latest, stamp) => (stamp > latest ? stamp : latest));
}

/**
 * Completes a tour with everything derived: its pay figures and `updatedAt`. The fixed key order
 * gives equal tours equal JSON, and keeps related values together, where they compress best.
 */
export function buildTour(
  fields: TourFields & { id: string; deleted: boolean },
  stamps: TourStamps,
): Tour {
  const { payAmount, amountCollected, paymentStatus } = derivePay(fields);
  return {
    id: fields.id,
    title: fields.title,
    templateId: fields.templateId,
    color: fields.color,
    seriesId: fields.seriesId,
    operatorId: fields.operatorId,
    meetingPoint: fields.meetingPoint,
    notes: fields.notes,
    meetingTime: fields.meetingTime,
    durationMin: fields.durationMin,
    participants: fields.participants,
    payType: fields.payType,
    payRate: fields.payRate,
    payAmount,
    amountCollected,
    amountReceived: fields.amountReceived,
    paymentStatus,
    bookingStatus: fields.bookingStatus,
    cancellationFee: fields.cancellationFee,
    expenses: fields.expenses,
    expensesRepaid: fields.expensesRepaid,
    tips: fields.tips,
    deleted: fields.deleted,
    date: fields.date,
    lastPaidOn: fields.lastPaidOn,
    updatedAt: getLatestStamp(stamps),
    stamps,
  };
}
