import { z } from 'zod';

import type { KeyValueStorage } from '@services/keyValueStorage';

import { PENDING_TRANSACTION_KEY } from './storageKeys';

const changesSchema = z.record(z.string(), z.string().nullable());

/** New values by key. `null` removes the key. */
export type StorageChanges = z.infer<typeof changesSchema>;

/**
 * Atomic multi-key commits through a write-ahead record. The caller must not run two writing
 * methods at once.
 */
export interface TransactionalStorage {
  /** Reads the key list and any leftover record, and writes nothing. Call it before reading. */
  open(): Promise<void>;
  /** The keys that exist after the last successful commit. */
  getKeys(): ReadonlySet<string>;
  /** Resolves to `null` only if `key` does not exist. Rejects if it exists and is unreadable. */
  getItem(key: string): Promise<string | null>;
  /** Applies and removes a leftover record. After a failure, the next commit tries again. */
  tryApplyRecord(): Promise<void>;
  /** Resolves exactly when the record was written. A rejection means that nothing changed. */
  commit(changes: StorageChanges): Promise<void>;
  /** Removes every key, also if `open` failed. Resolves only when no key is left. */
  erase(): Promise<void>;
}

export function createTransactionalStorage(storage: KeyValueStorage): TransactionalStorage {
  let keys = new Set<string>();
  /** Changes that are committed and may not have reached their keys. */
  let record: StorageChanges | null = null;
  /** False after a failed `open`: storage may then hold a record that `record` does not. */
  let isRecordKnown = true;

  function adoptRecord(changes: StorageChanges): void {
    record = changes;
    isRecordKnown = true;
    for (const [key, value] of Object.entries(changes)) {
      if (value === null) keys.delete(key);
      else keys.add(key);
    }
  }

  async function readExistingItem(key: string): Promise<string> {
    const value = await storage.getItem(key);
    // iOS returns null for the read that follows a failed read.
    if (value === null) throw new Error(`getItem returned null for the existing key "${key}"`);
    return value;
  }

  async function writeRecord(changes: StorageChanges): Promise<void> {
    try {
      await storage.setItem(PENDING_TRANSACTION_KEY, JSON.stringify(changes));
    } catch (error) {
      // iOS caches a rejected write, so overwrite it. That write is cached too if it rejects.
      if (isRecordKnown) {
        const recordText = JSON.stringify(record ?? {});
        await storage.setItem(PENDING_TRANSACTION_KEY, recordText).catch(() => {});
      }
      throw error;
    }
    adoptRecord(changes);
  }

  async function applyRecord(): Promise<void> {
    if (!record) return;
    for (const [key, value] of Object.entries(record)) {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
    }
    await storage.removeItem(PENDING_TRANSACTION_KEY);
    record = null;
  }

  function tryApplyRecord(): Promise<void> {
    return applyRecord().catch(() => {});
  }

  return {
    async open() {
      isRecordKnown = false;
      keys = new Set(await storage.getAllKeys());
      if (keys.delete(PENDING_TRANSACTION_KEY)) {
        adoptRecord(
          changesSchema.parse(JSON.parse(await readExistingItem(PENDING_TRANSACTION_KEY)))
        );
      } else {
        record = null;
        isRecordKnown = true;
      }
    },

    getKeys: () => keys,

    async getItem(key) {
      if (!keys.has(key)) return null;
      return record?.[key] ?? readExistingItem(key);
    },

    tryApplyRecord,

    async commit(changes) {
      await applyRecord();
      await writeRecord(changes);
      await tryApplyRecord();
    },

    async erase() {
      const storedKeys = await storage.getAllKeys();
      const erasedKeys = [...storedKeys, ...keys].filter(key => key !== PENDING_TRANSACTION_KEY);
      await writeRecord(Object.fromEntries(erasedKeys.map(key => [key, null])));
      await applyRecord();
      const remainingKeys = await storage.getAllKeys();
      if (remainingKeys.length > 0) {
        throw new Error(`erase must remove every key, but left: ${remainingKeys.join(', ')}`);
      }
    },
  };
}
