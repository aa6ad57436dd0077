import { useJournalStore } from '@hooks/useJournalStore';
import type { JournalStore } from '@store/journalStore';
import { selectWeekSections } from '@store/selectors';

interface CurrentWeekDeletion extends Pick<JournalStore, 'deleteCurrentWeekWrappers'> {
  wrapperCount: number;
}

export function useCurrentWeekDeletion(): CurrentWeekDeletion {
  return {
    wrapperCount: useJournalStore(state => selectWeekSections(state).wrapperCount),
    deleteCurrentWeekWrappers: useJournalStore(state => state.deleteCurrentWeekWrappers),
  };
}
