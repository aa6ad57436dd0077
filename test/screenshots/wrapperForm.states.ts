import { fewMonthsJournal } from '@dev/sampleJournals/sampleJournals';

import { defineStates } from './support/defineStates';

async function openForm(page, tag?) {
  await page.getByRole('button', { name: 'Lay a wrapper' }).click();
  if (tag) await page.getByRole('textbox').fill(tag);
}

const journal = fewMonthsJournal;

defineStates([
  {
    name: 'wrapper-form-valid',
    journal,
    async steps({ page }) {
      await openForm(page, 'rainy bus');
      await page.getByRole('radio', { name: 'Cherry' }).click();
    },
  },
  {
    name: 'wrapper-form-editing',
    journal: { wrappers: [{ day: '2027-01-13', shape: 'bear', flavour: 'lime' }] },
    async steps({ page }) {
      await page.getByRole('button', { name: /^Today, 1 wrapper/ }).click();
      await page.getByRole('button', { name: 'Edit rainy bus' }).click();
    },
  },
  {
    name: 'wrapper-form-discard-dialog',
    journal,
    async steps({ page }) {
      await openForm(page, 'rainy');
      await page.getByRole('button', { name: 'Close' }).click();
    },
  },
  { name: 'wrapper-form-untouched', journal, steps: ({ page }) => openForm(page) },
  {
    name: 'wrapper-form-longest-tag',
    journal,
    steps: ({ page }) => openForm(page, 'thunderstorm countryside'),
  },
  { name: 'wrapper-form-invalid', journal, steps: ({ page }) => openForm(page, 'just one word') },
  {
    name: 'wrapper-form-keyboard',
    journal,
    isKeyboardOpen: true,
    steps: ({ page }) => openForm(page, "mum's car"),
  },
  {
    name: 'wrapper-form-save-failed',
    journal,
    async steps({ page, debug }) {
      await openForm(page, 'rainy bus');
      await debug.updateSettings({ shouldFailWrites: true });
      await page.getByRole('button', { name: 'Lay', exact: true }).click();
    },
  },
]);
