import { expect, test } from './support/fixtures';

const DOUBLE_TAP_INTERVAL_MS = 150;

test.use({ viewport: { width: 360, height: 640 } });

for (const [rowName, confirmLabel] of [
  ['Erase everything', 'Erase'],
  ['Clear the table', 'Clear'],
]) {
  test(`a tap on "${confirmLabel}" right after its dialog opens deletes nothing`, async ({
    openApp,
    page,
  }) => {
    const { debug } = await openApp({ journal: { wrappers: [{ day: '2027-01-13' }] } });
    const expectedEntries = await debug.getStorageEntries();
    await page.getByRole('button', { name: 'Light' }).click();
    await page.clock.install();
    await page.getByRole('button', { name: rowName }).hover();
    await page.clock.pauseAt(Date.now() + 60_000);

    await page.getByRole('button', { name: rowName }).tap({ force: true });
    await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
    await page.getByRole('button', { name: confirmLabel, exact: true }).tap({ force: true });
    await page.clock.runFor(1000);

    expect(await debug.getStorageEntries()).toEqual(expectedEntries);
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}
