import { RESET_CODE_LIFETIME_MIN, resetPasswordSchema } from '@guidetally/domain/auth';
import { ActionButton } from '../../../shared/components/ActionButton';
import { Callout } from '../../../shared/components/Callout';
import { TextField } from '../../../shared/components/form/TextField';
import { useSchemaForm, useSubmit } from '../../../shared/components/form/useSchemaForm';
import { Section } from '../../../shared/components/layout/Section';
import { useServices } from '../../../shared/hooks/useServices';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { PasswordField } from './credentialFields';

interface ResetCodeFormProps {
  email: string;
  onRestart: () => void;
}

/** Takes the mailed code and a new password, and signs in. */
export function ResetCodeForm({ email, onRestart }: ResetCodeFormProps) {
  const navigation = useAppNavigation();
  const { session, publicBackend } = useServices();
  const form = useSchemaForm(resetPasswordSchema, { email, code: '', newPassword: '' });
  const { submitForm, isSubmitting, failure } = useSubmit(form, async (reset) => {
    const tokens = await publicBackend.resetPassword(reset);
    navigation.popToTop();
    await session.startSession({ ...tokens, email });
  });

  return (
    <>
      <Callout
        tone="info"
        message={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_LIFETIME_MIN} minutes.`}
      />
      <Section>
        <TextField
          control={form.control}
          name="code"
          label="Code"
          icon="numeric"
          input={{ inputMode: 'numeric', autoComplete: 'one-time-code' }}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          isNew
          onSubmit={submitForm}
        />
      </Section>
      {failure !== undefined && <Callout tone="error" message={failure} />}
      <ActionButton label="Set password and sign in" onPress={submitForm} isBusy={isSubmitting} />
      <ActionButton label="Start again" variant="text" onPress={onRestart} />
    </>
  );
}
