import { getDayPart, toWallClock, type Day } from '@guidetally/domain/calendar';
import {
  allocatePayment,
  getPayableAmount,
  getPaymentChanges,
} from '@guidetally/domain/earnings/payments';
import type { Cents } from '@guidetally/domain/money';
import { findRecords } from '../../../shared/database/record.repository';
import {
  editRecords,
  writeRecords,
  type RecordStore,
  type Undo,
} from '../../../shared/database/recordWriter';
import { UserFacingError } from '../../../shared/format/describeFailure';

export interface Payment {
  tourIds: string[];
  amount: Cents;
  paidOn: Day;
}

/** Spreads one payment over tours, in one transaction. */
export function recordPayment(
  store: RecordStore,
  { tourIds, amount, paidOn }: Payment,
): Promise<Undo> {
  return writeRecords(store, async (writer) => {
    const { shares, unallocated } = allocatePayment(
      await findRecords(writer, 'tours', tourIds),
      amount,
    );
    if (unallocated > 0) {
      throw new UserFacingError(
        'These tours were changed on another device, and less is owed now. Go back and check the amount.',
      );
    }
    await editRecords(writer, 'tours', [...shares.keys()], (tour) =>
      getPaymentChanges(tour, shares.get(tour.id) ?? 0, paidOn),
    );
  });
}

/** Settles a tour's pay and expenses, dated today. */
export function markTourPaid(store: RecordStore, tourId: string): Promise<Undo> {
  const today = getDayPart(toWallClock(store.getNow()));
  return writeRecords(store, (writer) =>
    editRecords(writer, 'tours', [tourId], (tour) =>
      getPaymentChanges(tour, getPayableAmount(tour), today),
    ),
  );
}
