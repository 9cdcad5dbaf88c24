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

/** Completes a tour with everything derived: its pay figures and `updatedAt`. */
export function buildTour(
  fields: TourFields & { id: string; deleted: boolean },
  stamps: TourStamps,
): Tour {
  return { ...fields, ...derivePay(fields), stamps, updatedAt: getLatestStamp(stamps) };
}
