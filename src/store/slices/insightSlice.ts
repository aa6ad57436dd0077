import { vowInputSchema } from '@schemas/vow';
import { VOWS_KEY } from '@storage/storageKeys';

import { type ActionResult, createFailure, createSuccess } from '../actionResult';
import { commitJournal } from '../commitJournal';
import { loadHistoryKeys } from '../historyKeys';
import { runAction } from '../runAction';
import type { StoreContext } from '../storeContext';

export interface InsightSlice {
  /** Sets the vow of today. Blank `text` removes it. */
  saveVow: (text: string) => Promise<ActionResult>;
  dismissNewCharms: () => void;
}

export function createInsightSlice(context: StoreContext): InsightSlice {
  return {
    saveVow: text =>
      runAction(context, ['saveVow', text], async () => {
        const parsed = vowInputSchema.safeParse(text);
        if (!parsed.success) return createFailure('invalidInput');
        await loadHistoryKeys(context, [VOWS_KEY]);
        const { vows, now } = context.getState();
        if (!vows) return createFailure('damagedData');
        const otherVows = vows.filter(vow => vow.date !== now.day);
        await commitJournal(context, {
          vows: parsed.data ? [...otherVows, { date: now.day, text: parsed.data }] : otherVows,
        });
        return createSuccess();
      }),

    dismissNewCharms: () => context.setState({ newCharmIds: [] }),
  };
}
