import type { PayType } from '@guidetally/domain/records/types';
import type { FieldValues } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { listChoices, PAY_TYPE_DISPLAY } from '../../design/enumDisplay';
import { AmountField } from './AmountField';
import { ChoiceField } from './ChoiceField';
import type { FieldBinding } from './useField';

interface RateFieldsProps<Values extends FieldValues> {
  control: FieldBinding<Values, unknown>['control'];
  typeName: FieldBinding<Values, PayType>['name'];
  rateName: FieldBinding<Values, string | null>['name'];
  onEdit?: () => void;
}

/** A pay type and its rate, as operators, templates and tours have them. */
export function RateFields<Values extends FieldValues>({
  typeName,
  rateName,
  ...binding
}: RateFieldsProps<Values>) {
  return (
    <>
      <ChoiceField
        {...binding}
        name={typeName}
        label="Pay type"
        icon="calculator-variant-outline"
        choices={listChoices(PAY_TYPE_DISPLAY)}
      />
      <Divider />
      <AmountField {...binding} name={rateName} label="Pay rate" icon="cash" />
    </>
  );
}
