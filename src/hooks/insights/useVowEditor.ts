import { useState } from 'react';

import { useAsyncAction } from '@hooks/useAsyncAction';
import { useJournalStore } from '@hooks/useJournalStore';
import { useToast } from '@hooks/useToast';
import { MAX_VOW_LENGTH, vowInputSchema } from '@schemas/vow';
import { selectDamagedHistory, selectTodayVow } from '@store/selectors';

export interface VowEditor {
  status: 'loading' | 'damaged' | 'ready';
  savedText: string;
  /** `null` while the vow is not being edited. */
  draftText: string | null;
  /** The number of code points in the normalized draft. */
  draftLength: number;
  isDraftTooLong: boolean;
  hasUnsavedText: boolean;
  changeDraft: (text: string) => void;
  discardDraft: () => void;
  saveDraft: () => void;
}

export function useVowEditor(): VowEditor {
  const { showFailure } = useToast();
  const saveVow = useJournalStore(state => state.saveVow);
  const savedText = useJournalStore(selectTodayVow);
  const status = useJournalStore(state => {
    if (selectDamagedHistory(state).areVowsDamaged) {
      return 'damaged';
    }
    return state.vows ? 'ready' : 'loading';
  });
  const [draftText, setDraftText] = useState<string | null>(null);
  const normalizedText = vowInputSchema.in.parse(draftText ?? savedText);
  const draftLength = Array.from(normalizedText).length;
  const isDraftTooLong = draftLength > MAX_VOW_LENGTH;

  const { runAction: saveDraft } = useAsyncAction(async () => {
    if (isDraftTooLong) {
      return;
    }
    const result = await saveVow(normalizedText);
    if (result.ok) {
      setDraftText(null);
    } else {
      showFailure(result.reason);
    }
  });

  return {
    status,
    savedText,
    draftText,
    draftLength,
    isDraftTooLong,
    hasUnsavedText: normalizedText !== savedText,
    changeDraft: setDraftText,
    discardDraft: () => setDraftText(null),
    saveDraft,
  };
}
