import { useJournalStore } from '@hooks/useJournalStore';
import type { JournalStore } from '@store/journalStore';

export function useCharms(): Pick<JournalStore, 'charms' | 'newCharmIds' | 'dismissNewCharms'> {
  return {
    charms: useJournalStore(state => state.charms),
    newCharmIds: useJournalStore(state => state.newCharmIds),
    dismissNewCharms: useJournalStore(state => state.dismissNewCharms),
  };
}
