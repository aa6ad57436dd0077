import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { MINUTES_PER_HOUR, parseTimeOfDay } from '@schemas/calendar';

import type { PermissionStatus, Reminders } from '../reminders';

/** Scheduling under the same identifier replaces the earlier request. */
const NOTIFICATION_ID = 'weekly-reminder';
const CHANNEL_ID = 'weekly-reminder';
/** Shown in Android's notification settings. */
const CHANNEL_NAME = 'Weekly reminder';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: CHANNEL_NAME,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** Reads `status`, because Android's `granted` stays true when notifications are switched off. */
function toPermissionStatus({
  status,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

export function createDeviceReminders(): Reminders {
  return {
    async schedule(weekday, time, text) {
      const minuteOfDay = parseTimeOfDay(time);
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { body: text, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          // expo-notifications numbers weekdays from 1 (Sunday) to 7 (Saturday).
          weekday: weekday + 1,
          hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
          minute: minuteOfDay % MINUTES_PER_HOUR,
        },
      });
    },
    cancel: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),
    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await createAndroidChannel();
      return toPermissionStatus(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      );
    },
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  };
}
