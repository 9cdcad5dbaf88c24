import { LIMITS } from '@guidetally/domain/limits';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../../../shared/components/form/TextField';
import type { FieldBinding } from '../../../shared/components/form/useField';

interface CredentialFieldProps<Values extends FieldValues> extends FieldBinding<
  Values,
  string | null
> {
  /** Called by the keyboard's return key. */
  onSubmit?: () => void;
}

interface PasswordFieldProps<Values extends FieldValues> extends CredentialFieldProps<Values> {
  label: string;
  isNew: boolean;
}

export function EmailField<Values extends FieldValues>({
  onSubmit,
  ...binding
}: CredentialFieldProps<Values>) {
  return (
    <TextField
      {...binding}
      label="E-mail"
      icon="email-outline"
      input={{
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
        onSubmitEditing: onSubmit,
      }}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  onSubmit,
  ...field
}: PasswordFieldProps<Values>) {
  return (
    <TextField
      {...field}
      icon="lock-outline"
      isSecret
      hint={isNew ? `${LIMITS.minPasswordLength} characters or more` : undefined}
      input={{
        autoComplete: isNew ? 'new-password' : 'current-password',
        onSubmitEditing: onSubmit,
      }}
    />
  );
}
