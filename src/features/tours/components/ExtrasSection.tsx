import { FEE_PERCENTS } from '@guidetally/domain/pay';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AppIcon } from '../../../shared/components/AppIcon';
import type { Choice } from '../../../shared/components/ChoicePills';
import { AmountField } from '../../../shared/components/form/AmountField';
import { ChoiceField } from '../../../shared/components/form/ChoiceField';
import { Section } from '../../../shared/components/layout/Section';
import { ListRow } from '../../../shared/components/ListRow';
import { BOOKING_STATUS_DISPLAY, listChoices } from '../../../shared/design/enumDisplay';
import type { TourSectionProps } from '../hooks/useTourEditor';

const FEE_CHOICES: Choice<number | null>[] = [
  ...FEE_PERCENTS.map((percent) => ({
    value: percent,
    label: percent === 0 ? 'None' : `${percent}%`,
  })),
  { value: null, label: 'Other' },
];

/** Booking status, tips and expenses, folded away until the tour uses one of them. */
export function ExtrasSection({
  editor: {
    form: { control },
    inputs,
    original,
  },
}: TourSectionProps) {
  const isInUse =
    original.bookingStatus !== 'confirmed' ||
    original.tips + original.expenses + original.expensesRepaid > 0;
  const [isOpen, setIsOpen] = useState(isInUse);
  const [bookingStatus, feePercent, typedFee] = useWatch({
    control,
    name: ['bookingStatus', 'feePercent', 'typedFee'],
  });

  if (!isOpen) {
    return (
      <Section>
        <ListRow
          icon="tune-variant"
          title="Booking status, tips and expenses"
          trailing={<AppIcon name="chevron-down" />}
          onPress={() => setIsOpen(true)}
        />
      </Section>
    );
  }

  const isCancelled = bookingStatus === 'cancelled';
  // An invalid fee stays visible, since it would otherwise block Save from out of sight.
  const showsTypedFee =
    (isCancelled && feePercent === null) || !inputs.shape.typedFee.safeParse(typedFee).success;
  return (
    <Section label="Booking status, tips and expenses">
      <ChoiceField
        control={control}
        name="bookingStatus"
        label="Booking status"
        icon="calendar-question"
        choices={listChoices(BOOKING_STATUS_DISPLAY)}
      />
      {isCancelled && (
        <ChoiceField
          control={control}
          name="feePercent"
          label="Cancellation fee"
          icon="cancel"
          choices={FEE_CHOICES}
        />
      )}
      {showsTypedFee && (
        <AmountField control={control} name="typedFee" label="Fee amount" icon="cash" />
      )}
      <AmountField
        control={control}
        name="tips"
        label="Tips"
        icon="hand-heart-outline"
        hint="Yours alone: never on a statement."
      />
      <AmountField
        control={control}
        name="expenses"
        label="Expenses"
        icon="ticket-outline"
        hint="Tickets or taxis that you paid for the operator."
      />
      <AmountField
        control={control}
        name="expensesRepaid"
        label="Expenses repaid"
        icon="cash-refund"
      />
    </Section>
  );
}
