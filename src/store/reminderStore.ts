import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@schemas/settings';
import type { Reminders } from '@services/reminders';

import { createActionQueue } from './actionQueue';
import { type ActionResult, createFailure, createSuccess } from './actionResult';
import type { JournalStoreApi } from './journalStore';

type ReminderSettings = Pick<Settings, 'reminderOn' | 'reminderWeekday' | 'reminderTime'>;

export interface ReminderStore {
  /** True from a refused or revoked permission until the permission is granted. */
  isPermissionDenied: boolean;
  /**
   * Changes the scheduled notification, then saves `changes`. After a failure both are as before.
   * A refused permission changes nothing but `isPermissionDenied`, and is not a failure.
   */
  updateReminder: (changes: Partial<ReminderSettings>) => Promise<ActionResult>;
  /** Makes the scheduled notification match the settings, without a prompt. It never rejects. */
  synchronizeReminder: () => Promise<void>;
}

interface ReminderStoreDependencies {
  journalStore: JournalStoreApi;
  reminders: Reminders;
  notificationText: string;
}

export function createReminderStore({
  journalStore,
  reminders,
  notificationText,
}: ReminderStoreDependencies): StoreApi<ReminderStore> {
  // Closing the permission prompt foregrounds the app. The queue keeps the resulting
  // synchronization from cancelling a notification whose setting is not saved yet.
  const queue = createActionQueue();
  const { updateSettings } = journalStore.getState();
  const getSettings = (): Settings => journalStore.getState().settings;

  function applySchedule(settings: ReminderSettings): Promise<void> {
    return settings.reminderOn
      ? reminders.schedule(settings.reminderWeekday, settings.reminderTime, notificationText)
      : reminders.cancel();
  }

  return createStore<ReminderStore>(setState => {
    async function scheduleAndSave(changes: Partial<ReminderSettings>): Promise<ActionResult> {
      if (changes.reminderOn) {
        const isPermissionDenied = (await reminders.requestPermission()) === 'denied';
        setState({ isPermissionDenied });
        if (isPermissionDenied) return createSuccess();
      }
      await applySchedule({ ...getSettings(), ...changes });
      return updateSettings(changes);
    }

    async function updateReminder(changes: Partial<ReminderSettings>): Promise<ActionResult> {
      const result = await scheduleAndSave(changes).catch(() => createFailure('saveFailed'));
      if (!result.ok) {
        // If the rollback fails too, the next synchronization repeats it.
        await applySchedule(getSettings()).catch(() => {});
      }
      return result;
    }

    async function synchronizeReminder(): Promise<void> {
      if ((await reminders.getPermission()) === 'granted') {
        setState({ isPermissionDenied: false });
      } else if (getSettings().reminderOn) {
        setState({ isPermissionDenied: true });
        await updateSettings({ reminderOn: false });
      }
      await applySchedule(getSettings());
    }

    return {
      isPermissionDenied: false,
      updateReminder: changes => queue.enqueue(() => updateReminder(changes)),
      // After a failure the earlier notification stays, and the next foreground tries again.
      synchronizeReminder: () => queue.enqueue(synchronizeReminder).catch(() => {}),
    };
  });
}
