import type { FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useColors } from '../../design/theme';
import { ChoicePills, type Choice } from '../ChoicePills';
import { IconAction } from '../IconAction';
import { FieldRow } from './FieldRow';
import { useInputStyles } from './inputStyles';
import { useField, type FieldProps } from './useField';

interface StepperFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  range: { min: number; max: number; step: number };
  /** Completes the buttons' names: "More people", "Fewer people". */
  noun: string;
  presets?: readonly Choice<string>[];
}

/** A typeable whole number between minus and plus buttons. */
export function StepperField<Values extends FieldValues>(props: StepperFieldProps<Values>) {
  const { label, range, noun, presets } = props;
  const { ink } = useColors().tones.success;
  const styles = useInputStyles();
  const { value, setValue, error } = useField(props);

  function stepValue(direction: -1 | 1) {
    const next = (Number.parseInt(value, 10) || 0) + direction * range.step;
    setValue(String(Math.min(range.max, Math.max(range.min, next))));
  }

  return (
    <FieldRow {...props} error={error}>
      <View style={styles.line}>
        <IconAction
          icon="minus"
          label={`Fewer ${noun}`}
          color={ink}
          style={styles.stepButton}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          value={value}
          onChangeText={setValue}
          inputMode="numeric"
          selectTextOnFocus
          style={[styles.box, styles.text, styles.centered]}
        />
        <IconAction
          icon="plus"
          label={`More ${noun}`}
          color={ink}
          style={styles.stepButton}
          onPress={() => stepValue(1)}
        />
      </View>
      {presets && (
        <ChoicePills label="Usual values" choices={presets} selected={value} onSelect={setValue} />
      )}
    </FieldRow>
  );
}
