import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';

const TODAY = '2027-01-13';
const RAINY_BUS = 'Cherry lolly, rainy bus';
const TAGS = ['rainy bus', 'late film', 'park bench'];
const JOURNAL = { wrappers: TAGS.map(tag => ({ day: TODAY, tag })) };

test('a swipe deletes a row, and Undo restores it', async ({ openApp, page }) => {
  const { touch } = await openApp({ journal: JOURNAL });
  await touch.longPress(getButton(page, RAINY_BUS));
  const rowTag = page.getByRole('dialog').getByText('rainy bus', { exact: true });

  await touch.swipe(rowTag, { x: -160 });
  await expect(rowTag).toHaveCount(0);
  await getButton(page, 'Undo').tap();

  await expect(rowTag).toBeInViewport();
});

test("a double tap on a row's Delete activates no other control", async ({ openApp, page }) => {
  await openApp({ journal: JOURNAL });
  await getButton(page, /^Today, /).tap();
  await getButton(page, 'Move or delete late film').tap();
  const deleteButton = getButton(page, 'Delete late film');
  const { x, y } = await deleteButton.evaluate(element => element.getBoundingClientRect());
  const tapDeletePosition = () => page.touchscreen.tap(x + 30, y + 30);

  await tapDeletePosition();
  await deleteButton.waitFor({ state: 'detached' });
  await tapDeletePosition();

  await getButton(page, 'Undo').tap();
  await expect(getButton(page, /^Edit /)).toHaveCount(TAGS.length);
});

test('a downward swipe on the header closes the list', async ({ openApp, page }) => {
  const { touch } = await openApp({ journal: JOURNAL });
  await getButton(page, /^Today, /).tap();

  await touch.swipe(page.getByTestId('day-sheet-header'), { y: 160 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a list that was swiped down opens at its full height again', async ({ openApp, page }) => {
  const { touch } = await openApp({ journal: JOURNAL });
  await getButton(page, /^Today, /).tap();
  await touch.swipe(page.getByTestId('day-sheet-header'), { y: 160 });
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await getButton(page, /^Today, /).tap();

  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
});
