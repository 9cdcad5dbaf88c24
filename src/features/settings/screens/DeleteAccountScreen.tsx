import { z } from 'zod';
import { ConnectionError } from '../../../shared/api/backend';
import { ActionButton } from '../../../shared/components/ActionButton';
import { Callout } from '../../../shared/components/Callout';
import { TextField } from '../../../shared/components/form/TextField';
import { useSchemaForm, useSubmit } from '../../../shared/components/form/useSchemaForm';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section } from '../../../shared/components/layout/Section';
import { UserFacingError } from '../../../shared/format/describeFailure';
import { useAccount, useServices } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';

const formSchema = z.object({
  confirmation: z
    .string()
    .refine((text) => text.trim().toUpperCase() === 'DELETE', 'Type the word DELETE.'),
});

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { session } = useServices();
  const { email } = useAccount();
  const form = useSchemaForm(formSchema, { confirmation: '' });
  const { submitForm, isSubmitting, failure } = useSubmit(form, () =>
    session.deleteAccount().catch((error: unknown) => {
      throw error instanceof ConnectionError
        ? new UserFacingError(
            'Deleting your account needs a connection. Nothing was removed from this device.',
          )
        : error;
    }),
  );

  return (
    <Page title="Delete account">
      <ScrollColumn>
        <Callout
          tone="error"
          message={`This deletes every tour, payment, review and photo of ${email}, from the server and all your devices. It can’t be undone.`}
        />
        <Section>
          <TextField
            control={form.control}
            name="confirmation"
            label="Type DELETE to confirm"
            icon="keyboard-outline"
            input={{ autoCapitalize: 'characters', autoCorrect: false }}
          />
        </Section>
        <ActionButton
          label="Export your data first"
          variant="text"
          onPress={() => navigation.navigate('Export')}
        />
      </ScrollColumn>
      <BottomBar
        label="Delete account"
        variant="danger"
        onPress={submitForm}
        isBusy={isSubmitting}
        failure={failure}
        onCancel={() => navigation.goBack()}
      />
    </Page>
  );
}
