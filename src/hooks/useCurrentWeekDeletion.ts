import type { JournalStore } from '@store/journalStore';
import { selectWeekSections } from '@store/selectors';

import { useJournalStore } from './useJournalStore';

interface CurrentWeekDeletion extends Pick<JournalStore, 'deleteCurrentWeekWrappers'> {
  wrapperCount: number;
}

export function useCurrentWeekDeletion(): CurrentWeekDeletion {
  return {
    wrapperCount: useJournalStore(state => selectWeekSections(state).wrapperCount),
    deleteCurrentWeekWrappers: useJournalStore(state => state.deleteCurrentWeekWrappers),
  };
}
