import type { JournalStore } from '@store/journalStore';

import { useJournalStore } from './useJournalStore';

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
