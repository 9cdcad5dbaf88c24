import type { FieldValues } from 'react-hook-form';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { FieldRow } from './FieldRow';
import { useField, type FieldBinding } from './useField';

type DateTimeFieldProps<Values extends FieldValues> = FieldBinding<Values, string> &
  Pick<DateTimeInputProps, 'mode' | 'label'>;

export function DateTimeRow({ error, ...input }: DateTimeInputProps & { error?: string }) {
  return (
    <FieldRow
      label={input.label}
      icon={input.mode === 'date' ? 'calendar-outline' : 'clock-outline'}
      error={error}
    >
      <DateTimeInput {...input} />
    </FieldRow>
  );
}

export function DateTimeField<Values extends FieldValues>(props: DateTimeFieldProps<Values>) {
  const { value, setValue, error } = useField(props);
  return (
    <DateTimeRow
      mode={props.mode}
      label={props.label}
      value={value}
      onChange={setValue}
      error={error}
    />
  );
}
