import { fewMonthsJournal, fiveYearJournal } from '@dev/sampleJournals/sampleJournals';

import { defineStates } from './support/defineStates';

async function openPackList(page, query?) {
  await page.getByRole('button', { name: 'Drawer' }).click();
  if (query) await page.getByRole('searchbox').fill(query);
}

const journal = fewMonthsJournal;

defineStates([
  { name: 'pack-list-empty', journal: {}, steps: ({ page }) => openPackList(page) },
  { name: 'pack-list', journal, steps: ({ page }) => openPackList(page) },
  { name: 'pack-list-results', journal, steps: ({ page }) => openPackList(page, 'bus') },
  { name: 'pack-list-no-result', journal, steps: ({ page }) => openPackList(page, 'xylophone') },
  {
    name: 'pack-list-suggestions',
    journal,
    isKeyboardOpen: true,
    steps: ({ page }) => openPackList(page, 'rainey'),
  },
  {
    name: 'pack-list-hundreds',
    journal: fiveYearJournal,
    async steps({ page }) {
      await openPackList(page);
      await page.getByTestId('pack-list').hover();
      await page.mouse.wheel(0, 12_000);
    },
  },
]);
