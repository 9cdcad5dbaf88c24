import { resetRequestSchema } from '@guidetally/domain/auth';
import { useState } from 'react';
import { ActionButton } from '../../../shared/components/ActionButton';
import { AppText } from '../../../shared/components/AppText';
import { Callout } from '../../../shared/components/Callout';
import { useSchemaForm, useSubmit } from '../../../shared/components/form/useSchemaForm';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section } from '../../../shared/components/layout/Section';
import { useServices } from '../../../shared/hooks/useServices';
import { EmailField } from '../components/credentialFields';
import { ResetCodeForm } from '../components/ResetCodeForm';

export function ForgotPasswordScreen() {
  const { publicBackend } = useServices();
  const [mailedAddress, setMailedAddress] = useState<string | null>(null);
  const form = useSchemaForm(resetRequestSchema, { email: '' });
  const { submitForm, isSubmitting, failure } = useSubmit(form, async ({ email }) => {
    await publicBackend.requestPasswordReset(email);
    setMailedAddress(email);
  });

  return (
    <Page title="Forgot password">
      <ScrollColumn>
        {mailedAddress === null ? (
          <>
            <AppText>We’ll mail you a code with which you can choose a new password.</AppText>
            <Section>
              <EmailField control={form.control} name="email" onSubmit={submitForm} />
            </Section>
            {failure !== undefined && <Callout tone="error" message={failure} />}
            <ActionButton label="Send code" onPress={submitForm} isBusy={isSubmitting} />
          </>
        ) : (
          <ResetCodeForm email={mailedAddress} onRestart={() => setMailedAddress(null)} />
        )}
      </ScrollColumn>
    </Page>
  );
}
