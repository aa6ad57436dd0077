import { useJournalStore } from '@hooks/useJournalStore';
import type { Wrapper } from '@schemas/wrapper';
import type { JournalStore } from '@store/journalStore';

interface WrapperSaving extends Pick<JournalStore, 'createWrapper' | 'updateWrapper'> {
  editedWrapper: Wrapper | undefined;
}

export function useWrapperSaving(editedWrapperId: string | undefined): WrapperSaving {
  return {
    editedWrapper: useJournalStore(state =>
      state.wrappers.find(({ id }) => id === editedWrapperId)
    ),
    createWrapper: useJournalStore(state => state.createWrapper),
    updateWrapper: useJournalStore(state => state.updateWrapper),
  };
}
