import type { Page } from '@playwright/test';

export async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

export function openSettings(page: Page) {
  return clickButtons(page, /Light$/);
}

/** Starts a restore from the current screen, with a file that holds `content`. */
export async function pickBackupFile(page: Page, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons(page, /^Restore a backup/);
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}
