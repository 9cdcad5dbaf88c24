import { getDayPart } from '@guidetally/domain/calendar';
import { sumBy } from '@guidetally/domain/collections';
import { isScheduledTour } from '@guidetally/domain/earnings/payments';
import { getDebt } from '@guidetally/domain/pay';
import { daySchema } from '@guidetally/domain/records/fieldSchemas';
import type { Tour } from '@guidetally/domain/records/types';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AmountField } from '../../../shared/components/form/AmountField';
import { DateTimeField } from '../../../shared/components/form/DateTimeField';
import { EditorPage } from '../../../shared/components/form/EditorPage';
import { createAmountInput } from '../../../shared/components/form/inputSchemas';
import { fillFields, useSchemaForm } from '../../../shared/components/form/useSchemaForm';
import { Section } from '../../../shared/components/layout/Section';
import { useShowNotice } from '../../../shared/components/overlay/NoticeProvider';
import type { Reader } from '../../../shared/database/database';
import { findLiveRecord } from '../../../shared/database/record.repository';
import { formatCount, getOperatorName } from '../../../shared/format/phrases';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useNow } from '../../../shared/hooks/useNow';
import { useAccount, useFormatter, usePorts } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { AllocationSection, selectTickedTours } from '../components/AllocationSection';
import { findUnpaidTours } from '../services/earnings.repository';
import { recordPayment, type Payment } from '../services/payment.service';

interface PaymentEditorProps {
  operatorName: string;
  tours: Tour[];
}

function PaymentEditor({ operatorName, tours }: PaymentEditorProps) {
  const account = useAccount();
  const showNotice = useShowNotice();
  const { formatAmount, formatAmountInput } = useFormatter();
  const now = useNow();
  const sumDebts = (tourIds: string[]) => sumBy(selectTickedTours(tours, tourIds), getDebt);

  // Until the guide types an amount it is null, and stands for everything that is ticked.
  const amountInput = createAmountInput(usePorts().locale).nullable();
  const schema = z
    .object({ typedAmount: amountInput, paidOn: daySchema, tourIds: z.array(z.string()) })
    .transform(({ typedAmount, paidOn, tourIds }, context): Payment => {
      const tickedTotal = sumDebts(tourIds);
      const amount = typedAmount ?? tickedTotal;
      const addError = (message: string) =>
        context.addIssue({ code: 'custom', path: ['typedAmount'], message });
      if (amount === 0) addError('Enter an amount, and tick at least one tour.');
      if (amount > tickedTotal)
        addError(`That is more than the ${formatAmount(tickedTotal)} owed for the ticked tours.`);
      return { amount, paidOn, tourIds };
    });
  const form = useSchemaForm(schema, {
    typedAmount: null,
    paidOn: getDayPart(now),
    tourIds: tours.filter((tour) => !isScheduledTour(tour, now)).map(({ id }) => id),
  });
  const { control } = form;
  const [typedAmount, tickedIds] = useWatch({ control, name: ['typedAmount', 'tourIds'] });
  const tickedTotal = sumDebts(tickedIds);
  const previewAmount =
    typedAmount === null ? tickedTotal : (amountInput.safeParse(typedAmount).data ?? 0);

  function changeTicks(tourIds: string[]) {
    fillFields(form, { tourIds });
    form.clearErrors('typedAmount');
  }

  async function savePayment(payment: Payment) {
    showNotice(`${formatAmount(payment.amount)} recorded`, await recordPayment(account, payment));
  }

  return (
    <EditorPage title="Record payment" form={form} onSave={savePayment}>
      <Section label={`From ${operatorName}`}>
        <AmountField
          control={control}
          name="typedAmount"
          label="Amount"
          icon="bank-transfer-in"
          fallbackText={formatAmountInput(tickedTotal)}
          hint={`${formatAmount(tickedTotal)} settles the ${formatCount(tickedIds.length, 'ticked tour')}.`}
        />
        <DateTimeField control={control} name="paidOn" mode="date" label="Date" />
      </Section>
      <AllocationSection
        tours={tours}
        tickedIds={tickedIds}
        amount={previewAmount}
        onChange={changeTicks}
      />
    </EditorPage>
  );
}

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>) {
  const { operatorId } = route.params;
  const query = useCallback(
    (reader: Reader) =>
      Promise.all([
        findLiveRecord(reader, 'operators', operatorId),
        findUnpaidTours(reader, operatorId),
      ]),
    [operatorId],
  );
  const [operator, tours] = useLiveQuery([], query) ?? [];
  return tours && <PaymentEditor operatorName={getOperatorName(operator)} tours={tours} />;
}
