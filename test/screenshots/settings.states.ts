import type { AppDriver } from '@test/e2e/support/launchApp';

import { defineStates } from './support/defineStates';

const journal = { wrappers: [{ day: '2027-01-12' }, { day: '2027-01-13' }] };

function openSettings({ page }: AppDriver) {
  return page.getByRole('button', { name: /Light$/ }).click();
}

async function switchReminder(app: AppDriver) {
  await openSettings(app);
  await app.page.getByRole('switch', { name: /Weekly reminder/ }).click();
}

async function turnReminderOn(app: AppDriver) {
  await switchReminder(app);
  await app.page.getByRole('button', { name: /Reminder time/ }).waitFor();
}

function openDialog(rowName: RegExp) {
  return async (app: AppDriver) => {
    await turnReminderOn(app);
    await app.page.getByRole('button', { name: rowName }).click();
  };
}

defineStates([
  { name: 'settings', journal, isFullHeight: true, steps: turnReminderOn },
  { name: 'settings-clearing-day', journal, steps: openDialog(/The table clears on/) },
  {
    name: 'settings-clearing-day-changed',
    journal,
    async steps(app) {
      await openDialog(/The table clears on/)(app);
      await app.page.getByRole('radio', { name: 'Tuesday' }).click();
    },
  },
  { name: 'settings-reminder-weekday', journal, steps: openDialog(/Reminder day/) },
  { name: 'settings-reminder-time', journal, steps: openDialog(/Reminder time/) },
  { name: 'settings-delete-current-week', journal, steps: openDialog(/Clear the table/) },
  {
    name: 'settings-permission-denied',
    journal: { settings: { icing: 'honey' } },
    debugSettings: { isNotificationPermissionDenied: true },
    async steps(app) {
      await switchReminder(app);
      await app.page.getByRole('button', { name: 'Open system settings' }).scrollIntoViewIfNeeded();
    },
  },
]);
