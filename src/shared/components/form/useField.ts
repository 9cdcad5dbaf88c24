import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { FieldLabelProps } from './FieldRow';

/** Names a field of a form whose value has the type `Value`. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
  /** Called after the guide changes the value. */
  onEdit?: (value: Value) => void;
}

export type FieldProps<Values extends FieldValues, Value> = FieldBinding<Values, Value> &
  FieldLabelProps;

export function useField<Values extends FieldValues, Value>({
  control,
  name,
  onEdit,
}: FieldBinding<Values, Value>) {
  const { field, fieldState } = useController({ control, name });
  function setValue(value: Value) {
    field.onChange(value);
    onEdit?.(value);
  }
  return {
    value: field.value as Value,
    setValue,
    error: fieldState.error?.message,
    registerInput: field.ref,
  };
}
