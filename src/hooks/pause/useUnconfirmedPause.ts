import { useJournalStore } from '@hooks/useJournalStore';
import type { JournalStore } from '@store/journalStore';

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
