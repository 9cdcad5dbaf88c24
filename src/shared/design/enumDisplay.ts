import type {
  BookingStatus,
  CommitmentType,
  PaymentStatus,
  PayType,
} from '@guidetally/domain/records/types';
import type { IconName } from '../components/AppIcon';
import type { Tone } from './tokens';

export const PAY_TYPE_DISPLAY: Record<PayType, { label: string; rateSuffix: string }> = {
  fixed: { label: 'Fixed', rateSuffix: 'fixed' },
  perParticipant: { label: 'Per participant', rateSuffix: 'per participant' },
  hourly: { label: 'Hourly', rateSuffix: 'per hour' },
};

export const PAYMENT_STATUS_DISPLAY: Record<PaymentStatus, { label: string; tone: Tone }> = {
  unpaid: { label: 'Unpaid', tone: 'neutral' },
  partial: { label: 'Partial', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
};

export const BOOKING_STATUS_DISPLAY: Record<BookingStatus, { label: string; tone: Tone }> = {
  confirmed: { label: 'Confirmed', tone: 'success' },
  tentative: { label: 'Tentative', tone: 'info' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const COMMITMENT_TYPE_DISPLAY: Record<CommitmentType, { label: string; icon: IconName }> = {
  rest: { label: 'Rest', icon: 'bed-outline' },
  travel: { label: 'Travel', icon: 'bag-suitcase-outline' },
  personal: { label: 'Personal', icon: 'account-heart-outline' },
};

/** Lists a display table's entries as choices, in the table's order. */
export function listChoices<Value extends string, Display>(
  table: Record<Value, Display>,
): (Display & { value: Value })[] {
  return (Object.keys(table) as Value[]).map((value) => ({ ...table[value], value }));
}
