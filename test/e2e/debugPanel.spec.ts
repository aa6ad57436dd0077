import { expect, test } from './support/fixtures';

test('the debug panel is closed by default', async ({ openApp, page }) => {
  await openApp({ isDebugPanelVisible: true });

  await expect(page.getByRole('button', { name: 'Debug panel', expanded: false })).toBeVisible();
});

test('the open debug panel covers no part of the app', async ({ openApp, page }) => {
  await openApp({ isDebugPanelVisible: true });

  await page.getByRole('button', { name: 'Debug panel' }).click();

  const panelBox = await page.getByRole('button', { name: 'Close debug panel' }).boundingBox();
  const appBox = await page.getByTestId('app-container').boundingBox();
  expect(appBox!.y + appBox!.height).toBeLessThanOrEqual(panelBox!.y);
});

test('the debug panel loads the largest sample journal', async ({ openApp, page }) => {
  const { debug } = await openApp({ isDebugPanelVisible: true });
  await page.getByRole('button', { name: 'Debug panel' }).click();

  await page.getByRole('button', { name: 'Ten years' }).click();

  await expect(page.getByRole('button', { name: 'Lay a wrapper' })).toBeVisible();
  const { packs = '' } = await debug.getStorageEntries();
  expect(JSON.parse(packs)).toHaveLength(520);
});

test('the clock offset survives a reload', async ({ openApp, page }) => {
  const { reload } = await openApp({ now: '2027-01-13T10:00', isDebugPanelVisible: true });
  await page.getByRole('button', { name: 'Debug panel' }).click();
  await page.getByRole('button', { name: '+1 week' }).click();
  await expect(page.getByText('Wed Jan 20 2027')).toBeVisible();

  await reload();

  await page.getByRole('button', { name: 'Debug panel' }).click();
  await expect(page.getByText('Wed Jan 20 2027')).toBeVisible();
});

test('the debug panel advances the clock to the stored clearing day', async ({ openApp, page }) => {
  await openApp({ journal: { settings: { clearingDay: 5 } }, isDebugPanelVisible: true });
  await page.getByRole('button', { name: 'Debug panel' }).click();

  await page.getByRole('button', { name: 'Go to the clearing day' }).click();

  await expect(page.getByText('Fri Jan 15 2027')).toBeVisible();
});

test('the debug panel makes writes fail', async ({ openApp, page }) => {
  await openApp({ isDebugPanelVisible: true });
  await page.getByRole('button', { name: 'Debug panel' }).click();
  await page.getByRole('checkbox', { name: 'Fail writes' }).click();

  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();

  await expect(page.getByText("Couldn't save; try again")).toBeVisible();
});
