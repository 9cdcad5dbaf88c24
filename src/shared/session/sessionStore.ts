import { hasErrorCode } from '@guidetally/domain/apiErrors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Ports } from '../ports';
import { doNothing, reportError } from '../utils/async';
import { readJson, SESSION_KEY, writeJson } from '../utils/storage';
import {
  countUnsynced,
  openAccount,
  removeLocalCopy,
  type Account,
  type CachedSession,
} from './account';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; wasAccountDeleted: boolean }
  | { status: 'signedIn'; account: Account }
  | { status: 'failed'; error: unknown };

export interface SessionStore {
  state: StoreApi<SessionState>;
  /** Opens the cached session, if there is one. */
  restoreSession: () => Promise<void>;
  /** Takes the tokens of a sign-in. For the account that is already open, sync resumes. */
  startSession: (session: CachedSession) => Promise<void>;
  /** Ends the session. The local copy is removed unless it holds something unsynced. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

async function isFullySynced({ database }: Account): Promise<boolean> {
  const { changeCount, photoCount } = await database.read(countUnsynced);
  return changeCount + photoCount === 0;
}

export function createSessionStore(ports: Ports): SessionStore {
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const setState = (next: SessionState) => state.setState(next, true);

  function getAccount(): Account | undefined {
    const current = state.getState();
    return current.status === 'signedIn' ? current.account : undefined;
  }

  /** Shows the loading state during `transition`, then its result or its failure. */
  async function runTransition(transition: () => Promise<SessionState>) {
    setState({ status: 'loading' });
    setState(await transition().catch((error: unknown) => ({ status: 'failed', error })));
  }

  async function closeAccount({ wasAccountDeleted }: { wasAccountDeleted: boolean }) {
    const account = getAccount();
    if (!account) return;
    account.stop();
    await runTransition(async () => {
      const shouldRemoveData = wasAccountDeleted || (await isFullySynced(account));
      await account.database.close();
      await ports.notifications?.clearAll();
      // The session goes last, so an interrupted removal is finished after the next start.
      if (shouldRemoveData) await removeLocalCopy(ports, account.userId);
      await ports.keyValueStore.removeItem(SESSION_KEY);
      return { status: 'signedOut', wasAccountDeleted };
    });
  }

  async function restoreSession() {
    const handleAccountDeleted = () =>
      void closeAccount({ wasAccountDeleted: true }).catch(reportError);
    await runTransition(async () => {
      const session = await readJson<CachedSession>(ports.keyValueStore, SESSION_KEY);
      if (!session) return { status: 'signedOut', wasAccountDeleted: false };
      return {
        status: 'signedIn',
        account: await openAccount(ports, session, handleAccountDeleted),
      };
    });
    const account = getAccount();
    await account?.database.opened.catch((error: unknown) => {
      account.stop();
      setState({ status: 'failed', error });
    });
  }

  return {
    state,
    restoreSession,
    async startSession(session) {
      const account = getAccount();
      if (account?.userId === session.userId) {
        await account.saveTokens(session);
        void account.sync.syncNow();
        return;
      }
      await closeAccount({ wasAccountDeleted: false });
      await writeJson(ports.keyValueStore, SESSION_KEY, session);
      await restoreSession();
    },
    async signOut() {
      // Offline, the server's tokens simply expire: the device has already discarded them.
      getAccount()?.backend.signOut().catch(doNothing);
      await closeAccount({ wasAccountDeleted: false });
    },
    async deleteAccount() {
      try {
        await getAccount()?.backend.deleteAccount();
      } catch (error) {
        if (!hasErrorCode(error, 'account_deleted')) throw error;
      }
      await closeAccount({ wasAccountDeleted: true });
    },
  };
}
