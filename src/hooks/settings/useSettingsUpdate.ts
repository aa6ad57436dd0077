import { useJournalStore } from '@hooks/useJournalStore';
import { useToast } from '@hooks/useToast';
import type { Settings } from '@schemas/settings';
import type { JournalStore } from '@store/journalStore';

interface SettingsUpdate extends Pick<JournalStore, 'updateSettings'> {
  /** Like `updateSettings`, but reports a failure with a toast. */
  applySettings: (changes: Partial<Settings>) => void;
}

export function useSettingsUpdate(): SettingsUpdate {
  const { showFailure } = useToast();
  const updateSettings = useJournalStore(state => state.updateSettings);

  return {
    updateSettings,
    applySettings: changes => {
      void updateSettings(changes).then(result => {
        if (!result.ok) {
          showFailure(result.reason);
        }
      });
    },
  };
}
