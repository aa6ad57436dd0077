import type { Weekday } from '@schemas/calendar';
import type { PermissionStatus, Reminders } from '@services/reminders';

export interface FakeReminders extends Reminders {
  permission: PermissionStatus;
  shouldFailToSchedule: boolean;
  scheduledReminder: { weekday: Weekday; time: string; text: string } | null;
  permissionRequestCount: number;
}

export function createFakeReminders(): FakeReminders {
  const reminders: FakeReminders = {
    permission: 'granted',
    shouldFailToSchedule: false,
    scheduledReminder: null,
    permissionRequestCount: 0,
    async schedule(weekday, time, text) {
      if (reminders.shouldFailToSchedule) {
        throw new Error(`Simulated failure to schedule weekday ${weekday} at ${time}`);
      }
      reminders.scheduledReminder = { weekday, time, text };
    },
    async cancel() {
      reminders.scheduledReminder = null;
    },
    async requestPermission() {
      reminders.permissionRequestCount += 1;
      return reminders.permission;
    },
    getPermission: async () => reminders.permission,
  };
  return reminders;
}
