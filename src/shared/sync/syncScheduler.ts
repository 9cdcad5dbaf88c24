import { ApiError, hasErrorCode } from '@guidetally/domain/apiErrors';
import type { Instant } from '@guidetally/domain/records/types';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ConnectionError } from '../api/backend';
import { countSendableChanges } from '../database/queue.repository';
import type { Ports, Unsubscribe } from '../ports';
import { coalesceRuns, reportError } from '../utils/async';
import { synchronizeDevice, type SyncContext } from './syncEngine';

const WRITE_DEBOUNCE_MS = 1000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Why changes are not reaching the server. `device` is a failure of the device's own storage. */
export type SyncProblem = 'offline' | 'expired' | 'device';

export interface SyncStatus {
  isSyncing: boolean;
  problem: SyncProblem | null;
  lastSyncAt: Instant | null;
  /** The number of records received since the app started. */
  receivedCount: number;
}

export interface SyncScheduler {
  status: StoreApi<SyncStatus>;
  /** Runs a sync after any that is under way, and resolves to whether it succeeded. */
  syncNow: () => Promise<boolean>;
  subscribeToSuccess: (listener: () => void) => Unsubscribe;
}

interface SchedulerOptions extends Pick<Ports, 'connectivity' | 'subscribeToForeground'> {
  lastSyncAt: Instant | null;
  onAccountDeleted: () => void;
}

function classifyFailure(error: unknown): SyncProblem {
  if (error instanceof ApiError) return error.status === 401 ? 'expired' : 'offline';
  return error instanceof ConnectionError ? 'offline' : 'device';
}

/** Doubles with each failure. The jitter spreads out devices that lost the same server. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 + Math.random() / 4);
}

/** Syncs on start, foreground, reconnect and after writes, until `context.signal` is aborted. */
export function startSyncScheduler(context: SyncContext, options: SchedulerOptions): SyncScheduler {
  const { database, signal } = context;
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    problem: null,
    lastSyncAt: options.lastSyncAt,
    receivedCount: 0,
  }));
  let failureCount = 0;
  let wasOnline: boolean | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFailure(error: unknown) {
    const problem = classifyFailure(error);
    status.setState({ isSyncing: false, problem });
    if (hasErrorCode(error, 'account_deleted')) options.onAccountDeleted();
    if (problem === 'device') reportError(error);
    if (problem === 'expired') return;
    failureCount += 1;
    retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
  }

  const syncNow = coalesceRuns(async () => {
    if (signal.aborted) return false;
    clearTimeout(retryTimer);
    status.setState({ isSyncing: true });
    try {
      await synchronizeDevice(context, {
        failureCount,
        onReceived: (count) =>
          status.setState(({ receivedCount }) => ({ receivedCount: receivedCount + count })),
      });
    } catch (error) {
      if (!signal.aborted) handleFailure(error);
      return false;
    }
    failureCount = 0;
    status.setState({
      isSyncing: false,
      problem: null,
      lastSyncAt: context.getNow().toISOString(),
    });
    return true;
  });

  function requestSync() {
    void syncNow();
  }

  async function pushPendingWrites() {
    const hasWrites = (await database.read(countSendableChanges)) > 0;
    if (hasWrites && status.getState().problem !== 'expired') requestSync();
  }

  const subscriptions = [
    options.subscribeToForeground(requestSync),
    // The system's report only triggers a sync: it can say offline while the server is in reach.
    options.connectivity.subscribe((isOnline) => {
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      failureCount = 0;
      if (!isOnline) status.setState(({ problem }) => ({ problem: problem ?? 'offline' }));
      requestSync();
    }),
    database.subscribe(['sync_queue'], () => {
      clearTimeout(writeTimer);
      writeTimer = setTimeout(() => void pushPendingWrites().catch(reportError), WRITE_DEBOUNCE_MS);
    }),
  ];
  signal.addEventListener('abort', () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retryTimer);
    clearTimeout(writeTimer);
  });

  const subscribeToSuccess = (listener: () => void) =>
    status.subscribe((current, previous) => {
      if (previous.isSyncing && !current.isSyncing && !current.problem) listener();
    });

  return { status, syncNow, subscribeToSuccess };
}
