import type { KeyValueStore } from '../src/shared/ports';

export function createMemoryKeyValueStore(items = new Map<string, string>()): KeyValueStore {
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
}
