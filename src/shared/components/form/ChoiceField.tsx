import type { FieldValues } from 'react-hook-form';
import { ChoicePills, type Choice } from '../ChoicePills';
import { FieldRow } from './FieldRow';
import { useField, type FieldProps } from './useField';

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<
  Values,
  NoInfer<Value>
> {
  choices: readonly Choice<Value>[];
}

export function ChoiceField<Values extends FieldValues, Value extends string | number | null>(
  props: ChoiceFieldProps<Values, Value>,
) {
  const { value, setValue, error } = useField<Values, Value>(props);
  return (
    <FieldRow {...props} error={error}>
      <ChoicePills
        label={props.label}
        choices={props.choices}
        selected={value}
        onSelect={setValue}
      />
    </FieldRow>
  );
}
