import { createContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';

import { useJournalStoreApi } from '@hooks/useJournalStore';
import { useRequiredContext } from '@hooks/useRequiredContext';
import { useServices } from '@hooks/useServices';
import { useSetting } from '@hooks/useSetting';
import { createReminderStore, type ReminderStore } from '@store/reminderStore';

export const ReminderStoreContext = createContext<StoreApi<ReminderStore> | null>(null);

export function useReminder(): ReminderStore {
  return useStore(useRequiredContext(ReminderStoreContext, 'ReminderStoreContext'));
}

/**
 * Returns the value of `ReminderStoreContext`. It synchronizes the notification at launch, on
 * foreground, and when `reminderOn` changes, as it does when the journal is erased.
 */
export function useSynchronizedReminderStore(): StoreApi<ReminderStore> {
  const { t } = useTranslation();
  const { appLifecycle, reminders } = useServices();
  const journalStore = useJournalStoreApi();
  const isReminderOn = useSetting('reminderOn');
  const [reminderStore] = useState(() =>
    createReminderStore({
      journalStore,
      reminders,
      notificationText: t('settings.reminder.notificationText'),
    })
  );

  useEffect(() => {
    const { synchronizeReminder } = reminderStore.getState();
    void synchronizeReminder();
    return appLifecycle.subscribe(state => {
      if (state === 'active') {
        void synchronizeReminder();
      }
    });
  }, [appLifecycle, reminderStore, isReminderOn]);

  return reminderStore;
}
