import { expect, test } from './support/fixtures';

test.beforeEach(async ({ openApp, page }) => {
  await openApp({ journal: {} });
  await page.getByRole('button', { name: 'Lay a wrapper' }).click();
});

test('acceptance check 3: three words disable the submit button and show the hint', async ({
  page,
}) => {
  await page.getByRole('textbox').pressSequentially('just one word');
  await expect(page.getByRole('button', { name: 'Lay', exact: true })).toBeDisabled();
  await expect(page.getByText('Two words, please.')).toBeVisible();
});

test('the field, the hint and the submit button stay in view in the space above a keyboard', async ({
  page,
}) => {
  await page.getByRole('textbox').fill("mum's car");
  await page.setViewportSize({ width: 320, height: 300 });

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Letters and numbers only')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Lay', exact: true })).toBeInViewport({ ratio: 1 });
});
