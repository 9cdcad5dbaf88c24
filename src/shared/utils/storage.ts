import type { KeyValueStore } from '../ports';

const ACCOUNT_KEY_NAMES = ['cursor', 'settings', 'reminderLeadMin'] as const;

export const SESSION_KEY = 'guidetally/session';

export function getAccountKey(userId: string, name: (typeof ACCOUNT_KEY_NAMES)[number]): string {
  return `guidetally/${userId}/${name}`;
}

export async function removeAccountKeys(store: KeyValueStore, userId: string): Promise<void> {
  for (const name of ACCOUNT_KEY_NAMES) await store.removeItem(getAccountKey(userId, name));
}

export async function readJson<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
  return JSON.parse((await store.getItem(key)) ?? 'null') as Value | null;
}

export function writeJson(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
