import { act, fireEvent, screen } from '@testing-library/react-native';

import { REPEAT_INTERVAL_MS } from '@components/molecules/settings/RepeatButton';

import { advanceTimers, settleApp } from './support/advanceTime';
import { pressButton, pressControl } from './support/pressControl';
import { renderApp } from './support/renderApp';

const SAVE_FAILED = "Couldn't save; try again";
const PERMISSION_HINT = /Notifications are off for Crinkle/;
const DEFAULT_REMINDER = { weekday: 0, time: '18:00', text: 'Your table is waiting.' };
const reminderJournal = { settings: { reminderOn: true } };

async function openSettings(options = {}) {
  const app = await renderApp({ journal: {}, ...options });
  await pressButton('Light');
  return app;
}

function getSwitch() {
  return screen.getByRole('switch', { name: /^Weekly reminder/ });
}

function pressSwitch() {
  return pressControl('switch', /^Weekly reminder/);
}

async function denyPermission() {
  const app = await openSettings();
  app.services.reminders.permission = 'denied';
  await pressSwitch();
  return app;
}

test('acceptance check 11: a denied permission reverts the reminder switch and shows the hint', async () => {
  const { services } = await denyPermission();
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(PERMISSION_HINT)).toBeOnTheScreen();
  expect(services.reminders.scheduledReminder).toBeNull();
});

test('the hint opens the system settings', async () => {
  const { services } = await denyPermission();
  await pressButton('Open system settings');
  expect(services.systemSettings.openCount).toBe(1);
});

test('the hint disappears once the permission is granted', async () => {
  const { services, passMinutesInBackground } = await denyPermission();
  services.reminders.permission = 'granted';
  await passMinutesInBackground(1);
  expect(screen.queryByText(PERMISSION_HINT)).not.toBeOnTheScreen();
});

describe('turning the reminder on', () => {
  test('schedules it for the clearing day at 18:00', async () => {
    const { services } = await openSettings();
    await pressSwitch();
    expect(services.reminders.scheduledReminder).toEqual(DEFAULT_REMINDER);
  });

  test('survives the foreground event that the permission prompt causes', async () => {
    const { services, sendToBackground, bringToForeground } = await openSettings();
    const prompt = Promise.withResolvers();
    services.reminders.permission = 'denied';
    services.reminders.requestPermission = () => prompt.promise;
    await pressSwitch();
    await sendToBackground();
    await bringToForeground();
    services.reminders.permission = 'granted';
    await act(() => prompt.resolve('granted'));
    await settleApp();
    expect(getSwitch()).toBeChecked();
    expect(services.reminders.scheduledReminder).toEqual(DEFAULT_REMINDER);
  });

  test.each([
    ['a scheduling error', ({ reminders }) => (reminders.shouldFailToSchedule = true)],
    ['a failed save', ({ storage }) => storage.setRejectWrites(true)],
  ])('is reverted by %s', async (_cause, configureFailure) => {
    const { services } = await openSettings();
    configureFailure(services);
    await pressSwitch();
    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(services.reminders.scheduledReminder).toBeNull();
  });
});

describe('turning the reminder off', () => {
  test('cancels it', async () => {
    const { services } = await openSettings({ journal: reminderJournal });
    await pressSwitch();
    expect(services.reminders.scheduledReminder).toBeNull();
  });

  test('keeps it scheduled after a failed save', async () => {
    const { services } = await openSettings({ journal: reminderJournal });
    services.storage.setRejectWrites(true);
    await pressSwitch();
    expect(getSwitch()).toBeChecked();
    expect(services.reminders.scheduledReminder).toEqual(DEFAULT_REMINDER);
  });
});

describe('changing the schedule', () => {
  async function saveWeekday(name) {
    await pressButton(/^Reminder day/);
    await pressControl('radio', name);
    await pressButton('Save');
  }

  test('a new weekday replaces the notification', async () => {
    const { services } = await openSettings({ journal: reminderJournal });
    await saveWeekday('Saturday');
    expect(services.reminders.scheduledReminder).toEqual({ ...DEFAULT_REMINDER, weekday: 6 });
  });

  test('a new time replaces the notification', async () => {
    const { services } = await openSettings({ journal: reminderJournal });
    await pressButton('Reminder time, 18:00');
    await pressButton('One hour later');
    await pressButton('Five minutes earlier');
    await pressButton('Save');
    expect(services.reminders.scheduledReminder).toEqual({ ...DEFAULT_REMINDER, time: '19:55' });
  });

  test('a long press on a stepper repeats its step until the release', async () => {
    await openSettings({ journal: reminderJournal });
    await pressButton('Reminder time, 18:00');
    const button = screen.getByRole('button', { name: 'Five minutes later' });
    await fireEvent(button, 'longPress');
    await advanceTimers(REPEAT_INTERVAL_MS);
    await advanceTimers(REPEAT_INTERVAL_MS);
    await fireEvent(button, 'pressOut');
    await settleApp();
    expect(screen.getByText('Every Sunday at 18:15')).toBeOnTheScreen();
  });

  test('a time chosen on a 12-hour device is stored as HH:mm', async () => {
    const { services } = await openSettings({
      journal: reminderJournal,
      configureServices: ({ clock }) => clock.set24HourFormat(false),
    });
    await pressButton('Reminder time, 6:00 pm');
    await pressControl('radio', 'am');
    await pressButton('Save');
    expect(JSON.parse(services.storage.entries.get('settings')).reminderTime).toBe('06:00');
  });

  test('the time follows a change of the hour format', async () => {
    const { services, passMinutesInBackground } = await openSettings({ journal: reminderJournal });
    services.clock.set24HourFormat(false);
    await passMinutesInBackground(1);
    expect(screen.getByText('6:00 pm')).toBeOnTheScreen();
  });

  test('a new weekday survives a restart', async () => {
    const { restartApp } = await openSettings({ journal: reminderJournal });
    await saveWeekday('Saturday');
    await restartApp();
    await pressButton('Light');
    expect(screen.getByRole('button', { name: 'Reminder day, Saturday' })).toBeOnTheScreen();
  });

  test('a failed save restores the earlier notification', async () => {
    const { services } = await openSettings({ journal: reminderJournal });
    services.storage.setRejectWrites(true);
    await saveWeekday('Saturday');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(services.reminders.scheduledReminder).toEqual(DEFAULT_REMINDER);
  });
});

describe('synchronization', () => {
  test('a launch schedules the reminder without a prompt', async () => {
    const { services } = await renderApp({ journal: reminderJournal });
    expect(services.reminders).toMatchObject({
      scheduledReminder: DEFAULT_REMINDER,
      permissionRequestCount: 0,
    });
  });

  test('a launch cancels a notification whose setting is off', async () => {
    const { services } = await renderApp({
      journal: {},
      configureServices: ({ reminders }) => void reminders.schedule(1, '09:00', 'stale'),
    });
    expect(services.reminders.scheduledReminder).toBeNull();
  });

  test('a foreground schedules the reminder again after an error at launch', async () => {
    const { services, passMinutesInBackground } = await renderApp({
      journal: reminderJournal,
      configureServices: ({ reminders }) => (reminders.shouldFailToSchedule = true),
    });
    services.reminders.shouldFailToSchedule = false;
    await passMinutesInBackground(1);
    expect(services.reminders.scheduledReminder).toEqual(DEFAULT_REMINDER);
  });

  test.each(['restartApp', 'passMinutesInBackground'])(
    'a revoked permission turns the reminder off on %s',
    async trigger => {
      const app = await renderApp({ journal: reminderJournal });
      app.services.reminders.permission = 'denied';
      await (trigger === 'restartApp' ? app.restartApp() : app.passMinutesInBackground(1));
      await pressButton('Light');
      expect(getSwitch()).not.toBeChecked();
      expect(screen.getByText(PERMISSION_HINT)).toBeOnTheScreen();
      expect(app.services.reminders).toMatchObject({
        scheduledReminder: null,
        permissionRequestCount: 0,
      });
    }
  );

  test('erasing the journal cancels the reminder', async () => {
    const { services } = await openSettings({ journal: reminderJournal });
    await pressButton(/^Erase everything/);
    await pressButton('Erase');
    expect(services.reminders.scheduledReminder).toBeNull();
  });
});
