import type { FieldValues } from 'react-hook-form';
import { useSettings } from '../../hooks/useServices';
import { TextField, type TextFieldProps } from './TextField';

export function AmountField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { currency } = useSettings();
  return (
    <TextField
      {...props}
      unit={currency}
      input={{ inputMode: 'decimal', selectTextOnFocus: true }}
    />
  );
}
