import type { RepeatRule } from '@guidetally/domain/agenda/series';
import type { Day } from '@guidetally/domain/calendar';
import { calculateCancellationFee, calculatePay, findFeePercent } from '@guidetally/domain/pay';
import { tourSchema } from '@guidetally/domain/records/schemas';
import type { TourFields } from '@guidetally/domain/records/types';
import { z } from 'zod';
import {
  createAmountInput,
  createIntegerInput,
  createTextInput,
} from '../../../shared/components/form/inputSchemas';
import type { SchemaForm } from '../../../shared/components/form/useSchemaForm';
import { createRepeatRule } from '../../../shared/entries/series.service';
import type { Formatter } from '../../../shared/format/formatter';
import type { DeviceLocale } from '../../../shared/ports';
import type { TourDraft } from './tourDraft.service';

const { shape } = tourSchema;

/** One schema for each field of the form, from typed text to its value. */
export function createTourInputs(locale: DeviceLocale) {
  const optionalAmount = createAmountInput(locale, { isOptional: true });
  return z.object({
    title: createTextInput(shape.title),
    operatorId: z.string().min(1, 'Choose an operator.'),
    templateId: z.string().nullable(),
    color: z.string(),
    date: shape.date,
    meetingTime: shape.meetingTime,
    durationMin: createIntegerInput(shape.durationMin),
    meetingPoint: createTextInput(shape.meetingPoint),
    participants: createIntegerInput(shape.participants),
    notes: createTextInput(shape.notes),
    payType: shape.payType,
    payRate: createAmountInput(locale),
    followsOperatorPay: z.boolean(),
    /** Null until the guide types an amount, so what was received stays as it is. */
    typedCollected: optionalAmount.nullable(),
    bookingStatus: shape.bookingStatus.unwrap(),
    /** Null for a typed fee. */
    feePercent: z.number().nullable(),
    typedFee: optionalAmount,
    tips: optionalAmount,
    expenses: optionalAmount,
    expensesRepaid: optionalAmount,
    repeat: z.custom<RepeatRule>(),
  });
}

export type TourInputs = ReturnType<typeof createTourInputs>;
export type TourFormValues = z.input<TourInputs>;
export type TourForm = SchemaForm<TourFormValues, { fields: TourFields; repeat: RepeatRule }>;

export const PAY_INPUT_NAMES = {
  payType: true,
  payRate: true,
  participants: true,
  durationMin: true,
  bookingStatus: true,
  feePercent: true,
  typedFee: true,
} as const;

type PayInputs = Pick<z.output<TourInputs>, keyof typeof PAY_INPUT_NAMES>;

/** Completes the form's pay fields with the cancellation fee and the pay that follow from them. */
export function resolvePay({ feePercent, typedFee, ...rate }: PayInputs) {
  const chosenFee = feePercent === null ? typedFee : calculateCancellationFee(rate, feePercent);
  const cancellationFee = rate.bookingStatus === 'cancelled' ? chosenFee : 0;
  return { cancellationFee, payAmount: calculatePay({ ...rate, cancellationFee }) };
}

/** A typed amount is capped at the pay. An untouched one is kept, even above the pay. */
export function resolveAmountReceived(
  original: TourFields,
  typedCollected: number | null,
  payAmount: number,
) {
  return typedCollected === null ? original.amountReceived : Math.min(typedCollected, payAmount);
}

function resolveLastPaidOn(original: TourFields, totalReceived: number, today: Day): Day | null {
  if (totalReceived > original.amountReceived + original.expensesRepaid) return today;
  return totalReceived === 0 ? null : original.lastPaidOn;
}

/** Extends the inputs with the rules that span fields, and yields the tour's fields. */
export function createTourFormSchema(inputs: TourInputs, original: TourFields, today: Day) {
  return inputs.transform((values, context) => {
    const { followsOperatorPay, typedCollected, feePercent, typedFee, repeat, ...typedFields } =
      values;
    const { cancellationFee, payAmount } = resolvePay(values);
    const amountReceived = resolveAmountReceived(original, typedCollected, payAmount);
    const addError = (field: keyof TourFormValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    const isRepaymentRaised = values.expensesRepaid > original.expensesRepaid;
    if (
      values.bookingStatus === 'tentative' &&
      (amountReceived > original.amountReceived || isRepaymentRaised)
    ) {
      addError(
        isRepaymentRaised ? 'expensesRepaid' : 'typedCollected',
        'A tentative tour takes no payment. Confirm it first.',
      );
    } else if (isRepaymentRaised && values.expensesRepaid > values.expenses) {
      addError('expensesRepaid', 'Enter at most the amount of the expenses.');
    }

    const lastPaidOn = resolveLastPaidOn(original, amountReceived + values.expensesRepaid, today);
    const fields: TourFields = {
      ...typedFields,
      cancellationFee,
      amountReceived,
      lastPaidOn,
      seriesId: original.seriesId,
    };
    return { fields, repeat };
  });
}

export function toTourFormValues(
  { fields, followsOperatorPay }: TourDraft,
  { formatAmountInput }: Formatter,
): TourFormValues {
  const formatOptional = (amount: number) => (amount === 0 ? '' : formatAmountInput(amount));
  return {
    ...fields,
    durationMin: String(fields.durationMin),
    participants: String(fields.participants),
    payRate: formatAmountInput(fields.payRate),
    followsOperatorPay,
    typedCollected: null,
    feePercent: findFeePercent(fields) ?? null,
    typedFee: formatOptional(fields.cancellationFee),
    tips: formatOptional(fields.tips),
    expenses: formatOptional(fields.expenses),
    expensesRepaid: formatOptional(fields.expensesRepaid),
    repeat: createRepeatRule(fields.date),
  };
}
