import { MINUTES_PER_DAY } from '@guidetally/domain/calendar';
import { useEffect, useState } from 'react';
import { ActionButton } from '../../../shared/components/ActionButton';
import { Callout } from '../../../shared/components/Callout';
import { ChoicePills, type Choice } from '../../../shared/components/ChoicePills';
import { FieldRow } from '../../../shared/components/form/FieldRow';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section } from '../../../shared/components/layout/Section';
import { formatMinutes } from '../../../shared/format/phrases';
import { useAction } from '../../../shared/hooks/useAction';
import { useAccount, usePorts } from '../../../shared/hooks/useServices';
import { reportError } from '../../../shared/utils/async';
import { loadLeadMin, refreshReminders, saveLeadMin } from '../services/reminder.service';

const LEAD_CHOICES: Choice<number | null>[] = [
  { value: null, label: 'Off' },
  ...[15, 30, 60, 120].map((value) => ({ value, label: formatMinutes(value) })),
  { value: MINUTES_PER_DAY, label: '1 day' },
];

export function RemindersScreen() {
  const account = useAccount();
  const ports = usePorts();
  const { runAction } = useAction();
  const [state, setState] = useState<{ leadMin: number | null; isAllowed?: boolean }>();

  useEffect(() => {
    const loadState = () =>
      void Promise.all([loadLeadMin(account), ports.notifications?.hasPermission()]).then(
        ([leadMin, isAllowed]) => setState({ leadMin, isAllowed }),
        reportError,
      );
    loadState();
    return ports.subscribeToForeground(loadState);
  }, [account, ports]);

  async function selectLead(leadMin: number | null) {
    await saveLeadMin(account, leadMin);
    setState({
      leadMin,
      isAllowed: leadMin !== null && (await ports.notifications?.requestPermission()),
    });
    await refreshReminders(account, ports);
  }

  return (
    <Page title="Reminders">
      <ScrollColumn>
        <Section>
          <FieldRow
            label="Remind me before each tour"
            icon="bell-outline"
            hint="Reminders are set on this phone alone, and work without signal."
          >
            <ChoicePills
              label="Lead time"
              choices={LEAD_CHOICES}
              selected={state?.leadMin}
              onSelect={(leadMin) => runAction(() => selectLead(leadMin))}
            />
          </FieldRow>
        </Section>
        {state && state.leadMin !== null && !state.isAllowed && (
          <Callout
            tone="warning"
            message="Notifications are off for Guidetally, so no reminder can appear. Allow them in your phone’s settings."
          >
            <ActionButton
              label="Open settings"
              variant="outlined"
              onPress={() => void ports.openSystemSettings?.()}
            />
          </Callout>
        )}
      </ScrollColumn>
    </Page>
  );
}
