import { expect, test } from './support/fixtures';

test('a wrapper created through the voice action is in the spoken count', async ({
  openApp,
  page,
}) => {
  const { debug } = await openApp({ journal: { wrappers: [{ day: '2027-01-11' }] } });

  await debug.requestLayWrapper();
  const tagField = page.getByLabel('Two words about where you are');
  await tagField.fill('sunny porch');
  await page.getByRole('button', { name: 'Lay', exact: true }).tap();
  await expect(tagField).toBeHidden();

  expect(await debug.requestWeekCount()).toEqual({
    count: 2,
    spokenLine: "You've laid 2 wrappers this week.",
  });
});
