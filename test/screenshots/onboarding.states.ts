import { defineStates } from './support/defineStates';

async function pressNext(page, pressCount) {
  for (let pageNumber = 2; pageNumber <= pressCount + 1; pageNumber += 1) {
    await page.getByRole('button', { name: 'Next' }).click();
    await page.waitForTimeout(700);
  }
}

defineStates([
  { name: 'onboarding-wrappers' },
  { name: 'onboarding-days', steps: ({ page }) => pressNext(page, 1) },
  { name: 'onboarding-packs', steps: ({ page }) => pressNext(page, 2) },
  {
    name: 'onboarding-replay',
    journal: { settings: { clearingDay: 3, icing: 'lilac' } },
    async steps({ page }) {
      await page.getByRole('button', { name: 'Light' }).click();
      await page.getByRole('button', { name: 'Replay welcome' }).click();
      await pressNext(page, 2);
    },
  },
]);
