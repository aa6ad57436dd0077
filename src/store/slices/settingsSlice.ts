import type { Weekday } from '@schemas/calendar';
import type { Journal } from '@schemas/journal';
import { type Settings, settingsSchema } from '@schemas/settings';

import { type ActionResult, createFailure, createSuccess } from '../actionResult';
import { commitJournal, hasStoredJournal } from '../commitJournal';
import { loadCurrentWeekArchives } from '../historyKeys';
import { runAction } from '../runAction';
import type { StoreContext } from '../storeContext';

export interface SettingsSlice {
  /** The first call also sets the reminder's weekday. A replay changes only `clearingDay`. */
  completeOnboarding: (clearingDay: Weekday) => Promise<ActionResult>;
  updateSettings: (changes: Partial<Settings>) => Promise<ActionResult>;
}

export function createSettingsSlice(context: StoreContext): SettingsSlice {
  async function commitSettings(changes: Partial<Settings>): Promise<ActionResult> {
    const { settings, now } = context.getState();
    const parsed = settingsSchema.safeParse({ ...settings, ...changes });
    if (!parsed.success) return createFailure('invalidInput');
    if (parsed.data.clearingDay !== settings.clearingDay) {
      await loadCurrentWeekArchives(context, parsed.data.clearingDay);
    }
    const firstUse: Partial<Journal> = hasStoredJournal(context) ? {} : { firstUseDay: now.day };
    await commitJournal(context, { settings: parsed.data, ...firstUse });
    return createSuccess();
  }

  return {
    completeOnboarding: clearingDay =>
      runAction(context, ['completeOnboarding', clearingDay], () =>
        commitSettings(
          context.getState().settings.onboarded
            ? { clearingDay }
            : { onboarded: true, clearingDay, reminderWeekday: clearingDay }
        )
      ),

    updateSettings: changes =>
      runAction(context, ['updateSettings', changes], () => commitSettings(changes)),
  };
}
