import type { BookingStatus, PaymentStatus, PayType } from '@guidetally/domain/records/types';
import { foldText } from '@guidetally/domain/text';

function createWordParser<Value extends string>(patterns: Record<Value, RegExp>) {
  return (cell: string) =>
    (Object.keys(patterns) as Value[]).find((value) => patterns[value].test(foldText(cell))) ??
    null;
}

export const parsePaymentWord = createWordParser<PaymentStatus>({
  paid: /^(paid|yes|y|x|true|ok|✓|✔️?|✅|ja|bezahlt|wahr|si|pagat[oa]|vero|oui|payee?|vrai|pagad[oa])$/,
  unpaid:
    /^(unpaid|not paid|no|n|false|open|due|outstanding|pending|invoiced|nein|offen|falsch|falso|da pagare|non|faux|pendiente)$/,
  partial: /^(part|teil|parzial|parcial)/,
});

export const parseBookingWord = createWordParser<BookingStatus>({
  confirmed: /^(conf|booked|done|complete|bestatigt)/,
  tentative: /^(tentativ|option|opzion|provisional|unconfirmed|tbc)/,
  cancelled: /^(cancel|storn|abgesagt|annul|anulad)/,
});

export const parsePayTypeWord = createWordParser<PayType>({
  perParticipant: /participant|person|pax|head|\bpp\b/,
  hourly: /hour|stunde|orari|\bora\b|heure|horaire|\bhora\b|\/ ?h\b/,
  fixed: /fix|flat|pauschal|fiss|forfait|fij|per tour/,
});
