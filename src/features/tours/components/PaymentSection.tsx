import { derivePay } from '@guidetally/domain/pay';
import type { PaymentStatus } from '@guidetally/domain/records/types';
import { useWatch } from 'react-hook-form';
import { ChoicePills } from '../../../shared/components/ChoicePills';
import { AmountField } from '../../../shared/components/form/AmountField';
import { FieldRow } from '../../../shared/components/form/FieldRow';
import { fillFields } from '../../../shared/components/form/useSchemaForm';
import { Section } from '../../../shared/components/layout/Section';
import { listChoices, PAYMENT_STATUS_DISPLAY } from '../../../shared/design/enumDisplay';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useLivePay, type TourSectionProps } from '../hooks/useTourEditor';
import { resolveAmountReceived } from '../services/tourFormSchema';

/** The payment status follows from the amount collected; choosing a status sets that amount. */
export function PaymentSection({ editor }: TourSectionProps) {
  const { form, inputs, original } = editor;
  const { formatAmount, formatAmountInput, formatDay } = useFormatter();
  const pay = useLivePay(editor) ?? { ...original, ...derivePay(original) };
  const typedText = useWatch({ control: form.control, name: 'typedCollected' });
  const typedCollected = inputs.shape.typedCollected.safeParse(typedText).data ?? null;
  const amountReceived = resolveAmountReceived(original, typedCollected, pay.payAmount);
  const { payAmount, amountCollected, paymentStatus } = derivePay({ ...pay, amountReceived });

  function selectStatus(status: PaymentStatus) {
    if (status === 'partial') form.setFocus('typedCollected');
    else if (status !== paymentStatus)
      fillFields(form, { typedCollected: formatAmountInput(status === 'paid' ? payAmount : 0) });
  }

  function describeBalance(): string | undefined {
    if ((typedCollected ?? 0) > payAmount) return `Capped at the pay, ${formatAmount(payAmount)}.`;
    if (amountReceived > payAmount)
      return `${formatAmount(amountReceived - payAmount)} overpaid: ${formatAmount(amountReceived)} was received.`;
    if (payAmount === 0) return 'Nothing due';
    return paymentStatus === 'partial'
      ? `${formatAmount(payAmount - amountCollected)} outstanding`
      : undefined;
  }

  return (
    <Section label="Payment">
      <FieldRow
        label="Payment status"
        icon="check-circle-outline"
        hint={original.lastPaidOn ? `Last payment on ${formatDay(original.lastPaidOn)}` : undefined}
      >
        <ChoicePills
          label="Payment status"
          choices={listChoices(PAYMENT_STATUS_DISPLAY)}
          selected={paymentStatus}
          onSelect={selectStatus}
        />
      </FieldRow>
      <AmountField
        control={form.control}
        name="typedCollected"
        label="Amount collected"
        icon="hand-coin-outline"
        fallbackText={formatAmountInput(amountCollected)}
        hint={describeBalance()}
      />
    </Section>
  );
}
