import { settingsSchema } from '@guidetally/domain/records/schemas';
import { z } from 'zod';
import { EditorPage } from '../../../shared/components/form/EditorPage';
import { createTextInput } from '../../../shared/components/form/inputSchemas';
import { TextField } from '../../../shared/components/form/TextField';
import { useSchemaForm } from '../../../shared/components/form/useSchemaForm';
import { Section } from '../../../shared/components/layout/Section';
import { useAccount, useSettings } from '../../../shared/hooks/useServices';
import { saveSettings } from '../services/settings.service';

const formSchema = z.object({
  guideName: createTextInput(settingsSchema.shape.guideName),
  paymentDetails: createTextInput(settingsSchema.shape.paymentDetails),
});

export function StatementDetailsScreen() {
  const account = useAccount();
  const form = useSchemaForm(formSchema, useSettings());
  return (
    <EditorPage
      title="Name and payment details"
      form={form}
      onSave={(details) => saveSettings(account, details)}
    >
      <Section>
        <TextField
          control={form.control}
          name="guideName"
          label="Your name"
          icon="account-outline"
          input={{ autoComplete: 'name', autoCapitalize: 'words' }}
        />
        <TextField
          control={form.control}
          name="paymentDetails"
          label="Payment details"
          icon="bank-outline"
          hint="Bank account, tax number, terms. Operators see this on each statement."
          input={{ multiline: true }}
        />
      </Section>
    </EditorPage>
  );
}
