import type { AuthTokens } from '@guidetally/domain/auth';
import type { SettingsFields } from '@guidetally/domain/records/types';
import type { StoreApi } from 'zustand/vanilla';
import { createBackend } from '../api/createBackend';
import type { Reader } from '../database/database';
import { getDatabaseFileName, openDatabase } from '../database/openDatabase';
import { countUnsentFiles } from '../database/photoFile.repository';
import { countQueuedChanges } from '../database/queue.repository';
import { getPhotoDirectory } from '../photos/photoPaths';
import { startPhotoTransfer, type PhotoContext } from '../photos/photoTransfer';
import type { Ports } from '../ports';
import { loadCursor, loadSavedCursor } from '../sync/cursor';
import { startSyncScheduler, type SyncScheduler } from '../sync/syncScheduler';
import { doNothing } from '../utils/async';
import { removeAccountKeys, SESSION_KEY, writeJson } from '../utils/storage';
import { openSettingsCache } from './settingsCache';

export interface CachedSession extends AuthTokens {
  email: string;
}

/** The signed-in guide's database, API client and background work. */
export interface Account extends PhotoContext {
  email: string;
  settings: StoreApi<SettingsFields>;
  sync: SyncScheduler;
  transferPhotos: () => Promise<void>;
  saveTokens: (tokens: AuthTokens) => Promise<void>;
  /** Ends the background work. Responses that arrive later are dropped. */
  stop: () => void;
}

export interface UnsyncedCounts {
  changeCount: number;
  photoCount: number;
}

export async function countUnsynced(reader: Reader): Promise<UnsyncedCounts> {
  return {
    changeCount: await countQueuedChanges(reader),
    photoCount: await countUnsentFiles(reader),
  };
}

/** Opens an account's local copy and starts syncing it, without waiting for the network. */
export async function openAccount(
  ports: Ports,
  session: CachedSession,
  onAccountDeleted: () => void,
): Promise<Account> {
  const { keyValueStore, photoFiles, getNow, createId } = ports;
  const { userId, email } = session;
  const lifetime = new AbortController();
  const { signal } = lifetime;

  let tokens: AuthTokens = session;
  async function saveTokens(newTokens: AuthTokens) {
    tokens = newTokens;
    if (!signal.aborted) await writeJson(keyValueStore, SESSION_KEY, { ...tokens, email });
  }

  const backend = createBackend(ports.transport, { getTokens: () => tokens, saveTokens });
  const database = openDatabase(ports, userId);
  const context = {
    userId,
    backend,
    database,
    keyValueStore,
    photoFiles,
    getNow,
    createId,
    signal,
  };
  const [settings, savedCursor] = await Promise.all([
    openSettingsCache(context),
    loadSavedCursor(context),
  ]);
  const sync = startSyncScheduler(context, {
    ...ports,
    lastSyncAt: savedCursor?.lastSyncAt ?? null,
    onAccountDeleted,
  });
  // A lost database turns the next sync into a first one, whatever the saved cursor says.
  loadCursor(context).then(({ lastSyncAt }) => sync.status.setState({ lastSyncAt }), doNothing);
  const transferPhotos = startPhotoTransfer(context, sync);
  return {
    ...context,
    email,
    settings,
    sync,
    transferPhotos,
    saveTokens,
    stop: () => lifetime.abort(),
  };
}

/** Removes everything that the device holds of an account whose database is closed. */
export async function removeLocalCopy(ports: Ports, userId: string): Promise<void> {
  await ports.photoFiles.removeDirectory(getPhotoDirectory(userId));
  await ports.databaseFiles.remove(getDatabaseFileName(userId));
  await removeAccountKeys(ports.keyValueStore, userId);
}
