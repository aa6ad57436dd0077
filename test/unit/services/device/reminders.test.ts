import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminders } from '@services/device/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const TEXT = 'Your table is waiting.';
const library = jest.mocked(Notifications);
const reminders = createDeviceReminders();

function stubPermission(status: string, granted = status === 'granted') {
  const response = { status, granted } as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(response);
  library.requestPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  { dayName: 'Sunday', weekday: 0, time: '18:00', expected: { weekday: 1, hour: 18, minute: 0 } },
  { dayName: 'Monday', weekday: 1, time: '00:05', expected: { weekday: 2, hour: 0, minute: 5 } },
  { dayName: 'Saturday', weekday: 6, time: '09:59', expected: { weekday: 7, hour: 9, minute: 59 } },
] as const)('$dayName at $time is one weekly request', async ({ weekday, time, expected }) => {
  await reminders.schedule(weekday, time, TEXT);

  expect(library.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: 'weekly-reminder',
        content: { body: TEXT, sound: true },
        trigger: { type: 'weekly', channelId: 'weekly-reminder', ...expected },
      },
    ],
  ]);
});

test('cancel removes the request by its identifier', async () => {
  await reminders.cancel();

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('weekly-reminder');
});

test('a scheduling error reaches the caller', async () => {
  library.scheduleNotificationAsync.mockRejectedValue(new Error('alarm limit'));

  await expect(reminders.schedule(0, '18:00', TEXT)).rejects.toThrow('alarm limit');
});

test("scheduling on Android creates the trigger's channel", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await reminders.schedule(0, '18:00', TEXT);

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('weekly-reminder', {
    name: 'Weekly reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
});

test('the Android channel is created before the permission prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  stubPermission('granted');

  await reminders.requestPermission();

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0]!
  );
});

test('the iOS prompt asks for alerts and sound, and no badge', async () => {
  stubPermission('granted');

  await reminders.requestPermission();

  expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['undetermined', 'denied'],
])('the status %s is reported as %s', async (status, expected) => {
  stubPermission(status);

  expect(await reminders.requestPermission()).toBe(expected);
});

test('notifications switched off in Android settings are denied although granted is true', async () => {
  stubPermission('denied', true);

  expect(await reminders.getPermission()).toBe('denied');
});

test('getPermission shows no prompt', async () => {
  stubPermission('undetermined');

  await reminders.getPermission();

  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});
