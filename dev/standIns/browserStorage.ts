import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@services/keyValueStorage';

/** Uses IndexedDB, because the largest sample journal exceeds the quota of localStorage. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('crinkle', 'values');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}
