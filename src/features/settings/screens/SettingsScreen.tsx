import type { WeekStart } from '@guidetally/domain/calendar';
import Constants from 'expo-constants';
import { AppText } from '../../../shared/components/AppText';
import { ChoicePills, type Choice } from '../../../shared/components/ChoicePills';
import { FieldRow } from '../../../shared/components/form/FieldRow';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section } from '../../../shared/components/layout/Section';
import { ListRow } from '../../../shared/components/ListRow';
import { useAction } from '../../../shared/hooks/useAction';
import { useAccount, usePorts, useSettings } from '../../../shared/hooks/useServices';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { SignOutRow } from '../components/SignOutRow';
import { SyncSection } from '../components/SyncSection';
import { saveSettings } from '../services/settings.service';

const WEEK_START_CHOICES: Choice<WeekStart>[] = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
];

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const account = useAccount();
  const settings = useSettings();
  const { notifications } = usePorts();
  const { runAction } = useAction();

  return (
    <Page title="Settings">
      <ScrollColumn>
        <SyncSection />
        <Section label="Your work">
          <ListRow
            icon="content-copy"
            title="Templates"
            onPress={() => navigation.navigate('Templates')}
          />
          <ListRow
            icon="office-building-outline"
            title="Operators"
            onPress={() => navigation.navigate('Operators')}
          />
          <ListRow
            icon="bank-outline"
            title="Name and payment details"
            subtitle="Shown on statements"
            onPress={() => navigation.navigate('StatementDetails')}
          />
        </Section>
        <Section label="Preferences">
          <ListRow
            icon="cash-multiple"
            title="Currency"
            subtitle={settings.currency}
            onPress={() => navigation.navigate('Currency')}
          />
          <FieldRow label="Week starts on" icon="calendar-week-begin-outline">
            <ChoicePills
              label="Week starts on"
              choices={WEEK_START_CHOICES}
              selected={settings.weekStart}
              onSelect={(weekStart) => runAction(() => saveSettings(account, { weekStart }))}
            />
          </FieldRow>
          {notifications && (
            <ListRow
              icon="bell-outline"
              title="Reminders"
              onPress={() => navigation.navigate('Reminders')}
            />
          )}
        </Section>
        <Section label="Your data">
          <ListRow
            icon="tray-arrow-down"
            title="Import"
            onPress={() => navigation.navigate('Import')}
          />
          <ListRow
            icon="tray-arrow-up"
            title="Export"
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon="delete-restore"
            title="Recently deleted"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </Section>
        <Section label="Account">
          <ListRow icon="account-outline" title={account.email} />
          <ListRow
            icon="lock-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SignOutRow />
        </Section>
        <Section>
          <ListRow
            icon="account-remove-outline"
            title="Delete account"
            isDanger
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Section>
        <AppText isMuted isCentered>
          Guidetally {Constants.expoConfig?.version}
        </AppText>
      </ScrollColumn>
    </Page>
  );
}
