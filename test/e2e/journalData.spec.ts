import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { fewMonthsJournal } from '@dev/sampleJournals/sampleJournals';
import { createBackupText } from '@test/setup/backupSamples';

import { expect, test } from './support/fixtures';
import { clickButtons, openSettings, pickBackupFile } from './support/journalData';

const LOCKED_JOURNAL = { settings: { lockOn: true }, wrappers: [{ day: '2027-01-13' }] };

async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await clickButtons(page, 'Choose a folder', 'Done');
  return readFile(await (await download).path(), 'utf8');
}

test('backup, erase and restore from onboarding return the same journal', async ({
  openApp,
  page,
}) => {
  const { reload } = await openApp({ journal: fewMonthsJournal });
  await openSettings(page);
  await clickButtons(page, /^Erase everything/, 'Save a backup first');
  const savedText = await downloadBackup(page);
  await clickButtons(page, 'Erase');
  await expect(page.getByText('Everything is erased')).toBeVisible();

  await pickBackupFile(page, savedText);
  await clickButtons(page, 'Restore', 'Done');
  await reload();

  await openSettings(page);
  await clickButtons(page, /^Save a backup/);
  expect(JSON.parse(await downloadBackup(page))).toEqual(JSON.parse(savedText));
});

test('a file that an editor saved again restores', async ({ openApp, page }) => {
  await openApp({ journal: {} });
  await openSettings(page);
  const indentedText = JSON.stringify(JSON.parse(createBackupText()), null, 4);

  await pickBackupFile(page, `\uFEFF${indentedText.replaceAll('\n', '\r\n')}`);
  await clickButtons(page, 'Restore');

  await expect(page.getByText('Backup restored')).toBeVisible();
});

test('a truncated file gets a message and changes nothing', async ({ openApp, page }) => {
  const { debug } = await openApp({ journal: {} });
  await openSettings(page);
  const expectedEntries = await debug.getStorageEntries();

  await pickBackupFile(page, createBackupText().slice(0, 500));

  await expect(page.getByText(/cut short/)).toBeVisible();
  expect(await debug.getStorageEntries()).toEqual(expectedEntries);
});

test('a lock that is turned on holds after a reload', async ({ openApp, page }) => {
  const { reload } = await openApp({ journal: {} });
  await openSettings(page);
  await page.getByRole('switch', { name: /^Lock the journal/ }).click();
  await clickButtons(page, 'Pass authentication');
  await expect(page.getByRole('switch', { name: /^Lock the journal/ })).toBeChecked();

  await reload();

  await expect(page.getByText('Your journal is locked')).toBeVisible();
});

test('a touch does not reach a button beneath the lock', async ({ openApp, page }) => {
  const { debug } = await openApp({ journal: LOCKED_JOURNAL });
  await clickButtons(page, 'Pass authentication');
  const createButton = page.getByRole('button', { name: 'Lay a wrapper' });
  const box = (await createButton.boundingBox())!;
  await debug.setLifecycleState('background');
  await debug.setLifecycleState('active');
  await clickButtons(page, 'Cancel authentication');

  await page.touchscreen.tap(box.x + box.width / 2, box.y + 4);
  await clickButtons(page, 'Unlock', 'Pass authentication');

  await expect(createButton).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('the lock hides an open dialog and every screen beneath it', async ({ openApp, page }) => {
  const { debug } = await openApp({ journal: LOCKED_JOURNAL });
  await clickButtons(page, 'Pass authentication');
  await clickButtons(page, /Light$/, /^Erase everything/);
  await debug.updateSettings({ authenticationOutcome: 'cancelled' });
  await debug.setLifecycleState('background');
  await debug.setLifecycleState('active');
  await expect(page.getByRole('button')).toHaveText([/Unlock$/]);
  const imageOverDialog = await page.screenshot();

  await debug.restartApp();

  await expect.poll(async () => imageOverDialog.equals(await page.screenshot())).toBe(true);
});
