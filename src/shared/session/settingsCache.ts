import { DEFAULT_SETTINGS } from '@guidetally/domain/records/defaults';
import { SETTINGS_ID } from '@guidetally/domain/records/schemas';
import type { SettingsFields } from '@guidetally/domain/records/types';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { findLiveRecord } from '../database/record.repository';
import type { SyncContext } from '../sync/syncEngine';
import { doNothing, reportError } from '../utils/async';
import { getAccountKey, readJson, writeJson } from '../utils/storage';

/**
 * Keeps the account's settings ready for rendering. Until the database has the record, the copy in
 * the key-value store or the defaults apply; neither is ever synced unless the guide edits it.
 */
export async function openSettingsCache({
  database,
  keyValueStore,
  userId,
  signal,
}: SyncContext): Promise<StoreApi<SettingsFields>> {
  const key = getAccountKey(userId, 'settings');
  const cached = await readJson<SettingsFields>(keyValueStore, key);
  const store = createStore(() => cached ?? DEFAULT_SETTINGS);

  async function refreshSettings() {
    const record = await database.read((reader) => findLiveRecord(reader, 'settings', SETTINGS_ID));
    if (!record || signal.aborted) return;
    const { currency, weekStart, guideName, paymentDetails } = record;
    const settings = { currency, weekStart, guideName, paymentDetails };
    if (shallow(settings, store.getState())) return;
    store.setState(settings);
    writeJson(keyValueStore, key, store.getState()).catch(reportError);
  }

  const requestRefresh = () => void refreshSettings().catch(reportError);
  database.opened.then(requestRefresh, doNothing);
  database.subscribe(['settings'], requestRefresh);
  return store;
}
