import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const MINUTE_MS = 60_000;
const SINGLE_LINE_BUTTON_HEIGHT = 54;

async function startPause(page: Page) {
  await page.getByRole('button', { name: 'Craving?' }).tap();
  await page.getByRole('button', { name: 'Wait 3 minutes' }).tap();
  await expect(page.getByRole('timer')).toBeVisible();
}

function getMarkerDegrees(page: Page) {
  return page.getByTestId('countdown-marker').evaluate(element => {
    const { a, b } = new DOMMatrix(getComputedStyle(element).transform);
    return ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
  });
}

test('acceptance check 6: a pause held after 4 minutes in the background counts in the insights', async ({
  openApp,
  page,
}) => {
  const { debug } = await openApp({ journal: {} });
  await startPause(page);
  await debug.setLifecycleState('background');
  await debug.advanceClock(4 * MINUTE_MS);
  await debug.setLifecycleState('active');
  await page.getByRole('button', { name: 'I held' }).tap();
  await page.getByRole('button', { name: 'Back to the table' }).tap();
  await page.getByRole('button', { name: /Oracle$/ }).tap();
  await expect(page.getByText('1 of 1 in all')).toBeVisible();
});

test('the ring follows a clock change', async ({ openApp, page }) => {
  const { debug } = await openApp({ journal: {} });
  await startPause(page);
  await debug.advanceClock(1.5 * MINUTE_MS);
  await expect.poll(() => getMarkerDegrees(page)).toBeLessThan(180);
  expect(await getMarkerDegrees(page)).toBeGreaterThan(90);
});

test('a reload after endsAt asks for the outcome', async ({ openApp, page }) => {
  const { debug, reload } = await openApp({ journal: {} });
  await startPause(page);
  await debug.advanceClock(4 * MINUTE_MS);
  await reload();
  await expect(page.getByRole('dialog', { name: 'How did it go?' })).toBeVisible();
});

for (const width of [320, 360, 375]) {
  test(`the pause button and the main button fit one line at ${width} dp`, async ({
    openApp,
    page,
  }) => {
    await page.setViewportSize({ width, height: 640 });
    await openApp({ journal: {} });
    const pauseBox = await page.getByRole('button', { name: 'Craving?' }).boundingBox();
    const mainBox = await page.getByRole('button', { name: 'Lay a wrapper' }).boundingBox();
    expect(pauseBox?.y).toBe(mainBox?.y);
    expect(mainBox?.height).toBe(SINGLE_LINE_BUTTON_HEIGHT);
  });
}
