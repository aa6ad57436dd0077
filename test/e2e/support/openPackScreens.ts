import type { AppDriver } from './launchApp';

const PULL_DESTINATION = { x: 260, y: 340 };

export async function openPackPreview({ page, touch }: AppDriver) {
  await touch.drag(page.getByRole('button', { name: 'Pull to tie' }), PULL_DESTINATION);
  await page.getByRole('heading', { name: 'Tie the week' }).waitFor();
}

/** Opens the newest pack. */
export async function openPackDetail({ page }: AppDriver) {
  await page.getByRole('button', { name: 'Drawer' }).click();
  await page
    .getByRole('button', { name: /^\d+( \w+)? (– \d+ )?\w{3}/ })
    .first()
    .click();
}
