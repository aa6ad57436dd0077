import type { Weekday } from '@schemas/calendar';

export type PermissionStatus = 'granted' | 'denied';

export interface Reminders {
  /** Schedules the weekly notification at `time` (`HH:mm`) and replaces any earlier one. */
  schedule(weekday: Weekday, time: string, text: string): Promise<void>;
  cancel(): Promise<void>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reads the permission without showing a prompt. */
  getPermission(): Promise<PermissionStatus>;
}
