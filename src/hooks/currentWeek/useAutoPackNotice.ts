import { useJournalStore } from '@hooks/useJournalStore';
import type { Pack } from '@schemas/pack';
import { selectAutoPackedPacks } from '@store/selectors';

interface AutoPackNotice {
  packs: Pack[];
  dismissNotice: () => void;
}

export function useAutoPackNotice(): AutoPackNotice {
  return {
    packs: useJournalStore(selectAutoPackedPacks),
    dismissNotice: useJournalStore(state => state.dismissAutoPackNotice),
  };
}
