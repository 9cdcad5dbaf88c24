import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { Portal } from 'react-native-paper';
import { FailureScreen } from '../shared/components/FailureScreen';
import { DialogProvider } from '../shared/components/overlay/DialogProvider';
import { NoticeProvider } from '../shared/components/overlay/NoticeProvider';
import { buildNavigationTheme } from '../shared/design/libraryThemes';
import { useColors } from '../shared/design/theme';
import { createFormatter } from '../shared/format/formatter';
import { ClockProvider } from '../shared/hooks/useNow';
import {
  AccountContext,
  FormatterContext,
  usePorts,
  useServices,
  useSettings,
} from '../shared/hooks/useServices';
import type { RouteParams } from '../shared/navigation/routes';
import { DatabaseLockedError } from '../shared/ports';
import type { SessionState } from '../shared/session/sessionStore';
import { AgendaStoreContext, createAgendaStore } from '../shared/store/agendaStore';
import { SIGNED_IN_LINKING, SIGNED_OUT_LINKING } from './linking';
import { SignedInStack, SignedOutStack } from './stacks';

const DOCUMENT_TITLE = { formatter: () => 'Guidetally' };

function NavigationRoot({
  linking,
  children,
}: PropsWithChildren<{ linking: LinkingOptions<RouteParams> }>) {
  const colors = useColors();
  const theme = useMemo(() => buildNavigationTheme(colors), [colors]);
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}

/** The portal host sits inside the providers, so that sheets can use them. */
function SignedInRoot() {
  const { locale } = usePorts();
  const { currency } = useSettings();
  const formatter = useMemo(() => createFormatter(locale, currency), [locale, currency]);
  const [agendaStore] = useState(createAgendaStore);
  return (
    <FormatterContext value={formatter}>
      <AgendaStoreContext value={agendaStore}>
        <ClockProvider>
          <Portal.Host>
            <NoticeProvider>
              <NavigationRoot linking={SIGNED_IN_LINKING}>
                <DialogProvider>
                  <SignedInStack />
                </DialogProvider>
              </NavigationRoot>
            </NoticeProvider>
          </Portal.Host>
        </ClockProvider>
      </AgendaStoreContext>
    </FormatterContext>
  );
}

interface SessionRootProps {
  session: Exclude<SessionState, { status: 'loading' }>;
}

/** Shows the screens that belong to the state of the session. */
export function SessionRoot({ session }: SessionRootProps) {
  const { restoreSession } = useServices().session;
  const retryOpening = () => void restoreSession();
  switch (session.status) {
    case 'signedOut':
      return (
        <NavigationRoot linking={SIGNED_OUT_LINKING}>
          <SignedOutStack />
        </NavigationRoot>
      );
    case 'signedIn':
      return (
        <AccountContext key={session.account.userId} value={session.account}>
          <SignedInRoot />
        </AccountContext>
      );
    case 'failed':
      return session.error instanceof DatabaseLockedError ? (
        <FailureScreen
          message="Guidetally is open in another tab"
          hint="Use that tab, or close it and try again here."
          onRetry={retryOpening}
        />
      ) : (
        <FailureScreen
          message="Couldn’t open your data"
          hint="Check that this device has free space and the latest version of Guidetally."
          onRetry={retryOpening}
        />
      );
  }
}
