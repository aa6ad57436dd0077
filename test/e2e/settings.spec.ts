import { expect, test } from './support/fixtures';

test('acceptance check 11: a denied permission reverts the reminder switch and shows the hint', async ({
  openApp,
  page,
}) => {
  await openApp({ journal: {}, debugSettings: { isNotificationPermissionDenied: true } });
  await page.getByRole('button', { name: /Light$/ }).tap();
  const reminderSwitch = page.getByRole('switch', { name: /Weekly reminder/ });
  await reminderSwitch.tap();
  await expect(page.getByText(/Notifications are off for Crinkle/)).toBeVisible();
  await expect(reminderSwitch).not.toBeChecked();
});

test('the colour scheme survives a reload', async ({ openApp, page }) => {
  const { reload } = await openApp({ journal: {} });
  await page.getByRole('button', { name: /Light$/ }).tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await reload();
  await page.getByRole('button', { name: /Light$/ }).tap();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
