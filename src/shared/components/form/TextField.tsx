import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../../design/theme';
import { AppText } from '../AppText';
import { IconAction } from '../IconAction';
import { FieldRow } from './FieldRow';
import { useInputStyles } from './inputStyles';
import { useField, type FieldProps } from './useField';

export interface TextFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  string | null
> {
  input?: TextInputProps;
  /** The text to show while the field's value is null. */
  fallbackText?: string;
  unit?: string;
  isSecret?: boolean;
  /** Shown under the input. */
  children?: ReactNode;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { label, input, fallbackText, unit, isSecret } = props;
  const colors = useColors();
  const styles = useInputStyles();
  const { value, setValue, error, registerInput } = useField(props);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldRow {...props} error={error}>
      <View style={styles.line}>
        <TextInput
          ref={registerInput}
          aria-label={label}
          aria-invalid={error !== undefined}
          value={value ?? fallbackText}
          onChangeText={setValue}
          placeholderTextColor={colors.secondaryText}
          {...(isSecret && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          style={[styles.box, styles.text, input?.multiline && styles.multiline]}
        />
        {unit !== undefined && (
          <AppText variant="strong" isMuted>
            {unit}
          </AppText>
        )}
        {isSecret && (
          <IconAction
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {props.children}
    </FieldRow>
  );
}
