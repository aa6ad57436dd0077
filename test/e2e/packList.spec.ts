import { tenYearJournal } from '@dev/sampleJournals/sampleJournals';

import { expect, test } from './support/fixtures';

const PACK_ROW_NAME = /^\d+.* – \d+/;

test('acceptance check 8: searching "bus" lists only packs with that tag word', async ({
  openApp,
  page,
}) => {
  await openApp({
    journal: {
      packs: [
        { weekStart: '2027-01-04', wrappers: [{ day: '2027-01-05', tag: 'rainy bus' }] },
        { weekStart: '2026-08-03', wrappers: [{ day: '2026-08-04', tag: 'busy desk' }] },
      ],
    },
  });
  await page.getByRole('button', { name: 'Drawer' }).click();
  await page.getByRole('searchbox').pressSequentially('bus');

  await expect(page.getByRole('button', { name: PACK_ROW_NAME })).toHaveText([/rainy bus/]);
});

test('a list of 520 packs scrolls to its oldest month', async ({ openApp, page }) => {
  await openApp({ journal: tenYearJournal });
  await page.getByRole('button', { name: 'Drawer' }).click();
  await page.getByTestId('pack-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByRole('heading', { name: 'January 2017' })).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
});

test('the list keeps its rows and its position while a pack covers it', async ({
  openApp,
  page,
}) => {
  await openApp({ journal: tenYearJournal });
  await page.getByRole('button', { name: 'Drawer' }).click();
  const rows = page.getByRole('button', { name: PACK_ROW_NAME });
  const openedRow = page.getByRole('button', { name: /^2 – 8 Nov/ });
  await openedRow.click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(openedRow).toBeInViewport();
  expect(await rows.count()).toBeLessThan(50);
});
