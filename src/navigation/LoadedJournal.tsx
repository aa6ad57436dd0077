import type { ReactElement } from 'react';

import { BackupImportHost } from '@components/organisms/journalData/BackupImportHost';
import { ModalHost } from '@components/templates/ModalHost';
import { useClockRefresh } from '@hooks/useClockRefresh';
import { useHistoryLoading } from '@hooks/useHistoryLoading';
import { ReminderStoreContext, useSynchronizedReminderStore } from '@hooks/useReminder';
import { useSharedImageCleanup } from '@hooks/useSharedImageCleanup';
import { useVoiceActions } from '@hooks/useVoiceActions';
import { useWeekCountPublishing } from '@hooks/useWeekCountPublishing';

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
