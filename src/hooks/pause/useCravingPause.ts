import { useJournalStore } from '@hooks/useJournalStore';
import type { JournalStore } from '@store/journalStore';

export function useCravingPause(): Pick<
  JournalStore,
  'runningPause' | 'startPause' | 'finishPause'
> {
  return {
    runningPause: useJournalStore(state => state.runningPause),
    startPause: useJournalStore(state => state.startPause),
    finishPause: useJournalStore(state => state.finishPause),
  };
}
