import type { ReactElement } from 'react';

import { BackupImportHost } from '@components/organisms/journalData/BackupImportHost';
import { ModalHost } from '@components/templates/ModalHost';
import { useSharedImageCleanup } from '@hooks/packs/useSharedImageCleanup';
import { ReminderStoreContext, useSynchronizedReminderStore } from '@hooks/settings/useReminder';
import { useClockRefresh } from '@hooks/startup/useClockRefresh';
import { useHistoryLoading } from '@hooks/startup/useHistoryLoading';
import { useVoiceActions } from '@hooks/voice/useVoiceActions';
import { useWeekCountPublishing } from '@hooks/voice/useWeekCountPublishing';

import { LockGate } from './LockGate';
import { RootNavigator } from './RootNavigator';

/** The screens, and the effects that run for as long as the journal is open. */
export function LoadedJournal(): ReactElement {
  useClockRefresh();
  useHistoryLoading();
  useSharedImageCleanup();
  useVoiceActions();
  useWeekCountPublishing();
  const reminderStore = useSynchronizedReminderStore();

  return (
    <ReminderStoreContext value={reminderStore}>
      <LockGate>
        <ModalHost>
          <BackupImportHost>
            <RootNavigator />
          </BackupImportHost>
        </ModalHost>
      </LockGate>
    </ReminderStoreContext>
  );
}
