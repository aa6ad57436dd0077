import { createContext } from 'react';
import { useStore } from 'zustand';

import type { JournalStore, JournalStoreApi } from '@store/journalStore';

import { useRequiredContext } from './useRequiredContext';

export const JournalStoreContext = createContext<JournalStoreApi | null>(null);

/** For reading or subscribing outside a render. */
export function useJournalStoreApi(): JournalStoreApi {
  return useRequiredContext(JournalStoreContext, 'JournalStoreContext');
}

/** `selector` must return a stable reference: derive new objects from its result instead. */
export function useJournalStore<Selection>(
  selector: (state: JournalStore) => Selection
): Selection {
  return useStore(useJournalStoreApi(), selector);
}
