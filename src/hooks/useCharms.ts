import type { JournalStore } from '@store/journalStore';

import { useJournalStore } from './useJournalStore';

export function useCharms(): Pick<JournalStore, 'charms' | 'newCharmIds' | 'dismissNewCharms'> {
  return {
    charms: useJournalStore(state => state.charms),
    newCharmIds: useJournalStore(state => state.newCharmIds),
    dismissNewCharms: useJournalStore(state => state.dismissNewCharms),
  };
}
