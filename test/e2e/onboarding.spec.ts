import { expect, test } from './support/fixtures';

test('acceptance check 1: a fresh install shows onboarding, and Start shows the empty current week', async ({
  openApp,
  page,
}) => {
  await openApp();
  await expect(page.getByRole('heading', { name: 'Every sweet leaves a wrapper' })).toBeVisible();

  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Start' }).click();

  await expect(page.getByText('No wrappers yet this week.')).toBeVisible();
});

test('the first panel fills the space above the footer', async ({ openApp, page }) => {
  await openApp();
  const heading = await page.getByRole('heading').boundingBox();
  expect(heading?.y).toBeGreaterThan(400);
});

test('a swipe shows the next panel', async ({ openApp, page }) => {
  const { touch } = await openApp();
  await touch.swipe({ x: 340, y: 300 }, { x: -280 });
  await expect(
    page.getByRole('heading', { name: 'Each day is sealed at midnight' })
  ).toBeInViewport();
});
