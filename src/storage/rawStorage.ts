import type { KeyValueStorage } from '@services/keyValueStorage';

/** Stored text by key, without validation. The value of an unreadable key is `null`. */
export type RawEntries = Record<string, string | null>;

export async function readRawEntries(storage: KeyValueStorage): Promise<RawEntries> {
  const entries: RawEntries = {};
  for (const key of await storage.getAllKeys()) {
    entries[key] = await storage.getItem(key).catch(() => null);
  }
  return entries;
}
