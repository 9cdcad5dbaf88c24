import { getTourStart } from '@guidetally/domain/agenda/entries';
import { getDebt, getOverpayment } from '@guidetally/domain/pay';
import type { Tour } from '@guidetally/domain/records/types';
import { BOOKING_STATUS_DISPLAY, PAYMENT_STATUS_DISPLAY } from '../design/enumDisplay';
import { useNow } from '../hooks/useNow';
import { useFormatter } from '../hooks/useServices';
import { WrapRow } from './layout/WrapRow';
import { StatusPill } from './StatusPill';

interface TourStatusPillsProps {
  tour: Tour;
}

function PaymentPill({ tour }: TourStatusPillsProps) {
  const { formatAmount } = useFormatter();
  const isFuture = getTourStart(tour) > useNow();
  const overpayment = getOverpayment(tour);
  if (overpayment > 0)
    return <StatusPill tone="warning" label={`${formatAmount(overpayment)} overpaid`} />;
  if (tour.paymentStatus === 'unpaid') {
    if (tour.bookingStatus === 'tentative') return null;
    if (getDebt(tour) === 0) return <StatusPill tone="neutral" label="Nothing due" />;
    if (isFuture && tour.bookingStatus === 'confirmed')
      return <StatusPill tone="info" label="Scheduled" />;
  }
  if (tour.paymentStatus === 'paid' && getDebt(tour) > 0)
    return <StatusPill tone="warning" label="Expenses due" />;
  return <StatusPill {...PAYMENT_STATUS_DISPLAY[tour.paymentStatus]} />;
}

/** A tour's booking status, unless it is confirmed, and the state of its payment. */
export function TourStatusPills({ tour }: TourStatusPillsProps) {
  return (
    <WrapRow>
      {tour.bookingStatus !== 'confirmed' && (
        <StatusPill {...BOOKING_STATUS_DISPLAY[tour.bookingStatus]} />
      )}
      <PaymentPill tour={tour} />
    </WrapRow>
  );
}
