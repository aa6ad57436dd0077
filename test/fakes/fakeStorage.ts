import type { KeyValueStorage } from '@services/keyValueStorage';

interface StorageCall {
  method: keyof KeyValueStorage;
  key?: string;
}

export interface FakeStorage extends KeyValueStorage {
  /** The durable content. A test may read and change it. */
  readonly entries: Map<string, string>;
  /** Every call so far, oldest first. */
  readonly calls: StorageCall[];
  /** Makes `setItem` and `removeItem` reject. */
  setRejectWrites(isEnabled: boolean): void;
  /** Makes `getItem` reject for `keys`, and for no other key. */
  setUnreadableKeys(keys: readonly string[]): void;
  /** Rejects one call. `callNumber` 1 is the next call. */
  failAtCall(callNumber: number): void;
  /** That call and all later ones have no effect and never settle. Resolves at that call. */
  endProcessAtCall(callNumber: number): Promise<void>;
  /** As on iOS, reads return a rejected write, and `null` after a failed read of the same key. */
  imitateIosCache(): void;
  /** Keeps `entries`, and drops the cache and every configured failure. */
  restartProcess(): void;
}

export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  const entries = new Map(Object.entries(initialEntries));
  const calls: StorageCall[] = [];
  const cache = new Map<string, string | null>();
  let isCacheEnabled = false;
  let rejectsWrites = false;
  let unreadableKeys: readonly string[] = [];
  let failingCallCount = Infinity;
  let processEnd: { callCount: number; notify: () => void } | null = null;

  /** `cachedValue` is what iOS caches for the key if the call fails. */
  function runCall<Result>(
    call: StorageCall,
    isRejected: boolean,
    cachedValue: string | null,
    operation: () => Result
  ): Promise<Result> {
    calls.push(call);
    if (processEnd && calls.length >= processEnd.callCount) {
      processEnd.notify();
      return new Promise(() => {});
    }
    if (!isRejected && calls.length !== failingCallCount) return Promise.resolve(operation());
    if (isCacheEnabled && call.key !== undefined) cache.set(call.key, cachedValue);
    return Promise.reject(new Error(`${call.method}(${call.key ?? ''}) is configured to fail`));
  }

  return {
    entries,
    calls,
    getItem: key =>
      runCall({ method: 'getItem', key }, unreadableKeys.includes(key), null, () =>
        cache.has(key) ? (cache.get(key) ?? null) : (entries.get(key) ?? null)
      ),
    setItem: (key, value) =>
      runCall({ method: 'setItem', key }, rejectsWrites, value, () => {
        cache.delete(key);
        entries.set(key, value);
      }),
    removeItem: key =>
      runCall({ method: 'removeItem', key }, rejectsWrites, null, () => {
        cache.delete(key);
        entries.delete(key);
      }),
    getAllKeys: () =>
      runCall({ method: 'getAllKeys' }, false, null, () => {
        const cachedKeys = [...cache.keys()].filter(key => cache.get(key) !== null);
        return [...new Set([...entries.keys(), ...cachedKeys])];
      }),
    setRejectWrites(isEnabled) {
      rejectsWrites = isEnabled;
    },
    setUnreadableKeys(keys) {
      unreadableKeys = keys;
    },
    failAtCall(callNumber) {
      failingCallCount = calls.length + callNumber;
    },
    endProcessAtCall: callNumber =>
      new Promise(notify => {
        processEnd = { callCount: calls.length + callNumber, notify };
      }),
    imitateIosCache() {
      isCacheEnabled = true;
    },
    restartProcess() {
      cache.clear();
      rejectsWrites = false;
      unreadableKeys = [];
      failingCallCount = Infinity;
      processEnd = null;
    },
  };
}
