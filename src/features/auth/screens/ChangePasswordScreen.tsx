import { changePasswordSchema, type PasswordChange } from '@guidetally/domain/auth';
import { AppText } from '../../../shared/components/AppText';
import { EditorPage } from '../../../shared/components/form/EditorPage';
import { useSchemaForm } from '../../../shared/components/form/useSchemaForm';
import { Section } from '../../../shared/components/layout/Section';
import { useShowNotice } from '../../../shared/components/overlay/NoticeProvider';
import { useAccount } from '../../../shared/hooks/useServices';
import { PasswordField } from '../components/credentialFields';

export function ChangePasswordScreen() {
  const { backend } = useAccount();
  const showNotice = useShowNotice();
  const form = useSchemaForm(changePasswordSchema, { currentPassword: '', newPassword: '' });

  async function changePassword(change: PasswordChange) {
    await backend.changePassword(change);
    showNotice('Password changed');
  }

  return (
    <EditorPage title="Change password" form={form} onSave={changePassword}>
      <Section>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          isNew={false}
        />
        <PasswordField control={form.control} name="newPassword" label="New password" isNew />
      </Section>
      <AppText isMuted>
        Your other devices will ask for the new password. They keep their entries.
      </AppText>
    </EditorPage>
  );
}
