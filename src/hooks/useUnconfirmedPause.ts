import type { JournalStore } from '@store/journalStore';

import { useJournalStore } from './useJournalStore';

interface UnconfirmedPause extends Pick<
  JournalStore,
  'correctPauseOutcome' | 'dismissUnconfirmedPause'
> {
  hasUnconfirmedPause: boolean;
}

export function useUnconfirmedPause(): UnconfirmedPause {
  return {
    hasUnconfirmedPause: useJournalStore(state => state.unconfirmedPause !== null),
    correctPauseOutcome: useJournalStore(state => state.correctPauseOutcome),
    dismissUnconfirmedPause: useJournalStore(state => state.dismissUnconfirmedPause),
  };
}
