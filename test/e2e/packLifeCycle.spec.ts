import { PNG, type PNGWithMetadata } from 'pngjs';

import { FIVE_WRAPPERS, TEN_WRAPPERS } from '@test/fixtures/weekWrappers';

import { expect, test } from './support/fixtures';
import type { AppDriver } from './support/launchApp';
import { openPackDetail, openPackPreview } from './support/openPackScreens';

const CHERRY_RGBA = 0xd7263dff;
const PACKED_WEEK = {
  journal: { packs: [{ weekStart: '2027-01-11', wrappers: TEN_WRAPPERS }] },
  now: '2027-01-20T10:00',
};

async function shareImage({ page, debug }: AppDriver) {
  await page.getByRole('button', { name: 'Share as picture' }).click();
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toBeVisible();
  const [, base64 = ''] = (await debug.getSharedImage())?.dataUri.split(',') ?? [];
  await page.getByRole('button', { name: 'Close share sheet' }).click();
  return PNG.sync.read(Buffer.from(base64, 'base64'));
}

/** Returns the distinct colours as 32-bit RGBA values. */
function listColors({ data }: PNGWithMetadata) {
  const colors = new Set<number>();
  for (let offset = 0; offset < data.length; offset += 4) {
    colors.add(data.readUInt32BE(offset));
  }
  return [...colors];
}

test('acceptance check 7: pulling the drag handle and confirming moves 5 wrappers into one pack', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ journal: { wrappers: FIVE_WRAPPERS }, now: '2027-01-17T20:00' });

  await openPackPreview(app);
  await page.getByRole('button', { name: /Tie$/ }).tap();

  await expect(page.getByText('This week is tied and in your drawer.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'rainy bus' })).toHaveCount(0);
  await app.reload();
  await page.getByRole('button', { name: 'Drawer' }).tap();
  await expect(page.getByRole('button', { name: /^11 – 17 Jan.*5 wrappers/ })).toHaveCount(1);
});

test('acceptance check 9: unpacking returns the wrappers to the current week and removes the pack', async ({
  openApp,
  page,
}) => {
  await openPackDetail(await openApp(PACKED_WEEK));

  await page.getByRole('button', { name: 'Untie' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Untie' }).tap();

  await expect(page.getByRole('heading', { name: /^From 11 – 17 Jan/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'quiet library' })).toBeVisible();
  await page.getByRole('button', { name: 'Drawer' }).tap();
  await expect(page.getByText('Your drawer is empty.')).toBeVisible();
});

test('acceptance check 10: the share sheet opens with a PNG of the week', async ({ openApp }) => {
  const app = await openApp(PACKED_WEEK);
  await openPackDetail(app);

  const image = await shareImage(app);

  const colors = listColors(image);
  expect([image.width, image.height]).toEqual([1080, 1440]);
  expect(colors.length).toBeGreaterThan(1000);
  expect(colors).toContain(CHERRY_RGBA);
});

test('every pixel of the PNG is opaque', async ({ openApp }) => {
  const app = await openApp(PACKED_WEEK);
  await openPackDetail(app);

  const colors = listColors(await shareImage(app));

  expect(colors.filter(color => color % 256 !== 255)).toEqual([]);
});

test('the PNG does not depend on the tags while the switch is off', async ({ openApp }) => {
  const app = await openApp(PACKED_WEEK);
  await openPackDetail(app);
  const image = await shareImage(app);

  const wrappers = TEN_WRAPPERS.map(wrapper => ({ ...wrapper, tag: 'other words' }));
  const journal = { packs: [{ weekStart: '2027-01-11', wrappers }] };
  await openPackDetail(await openApp({ ...PACKED_WEEK, journal }));

  expect((await shareImage(app)).data.equals(image.data)).toBe(true);
});

test('the tag switch changes the PNG', async ({ openApp, page }) => {
  const app = await openApp(PACKED_WEEK);
  await openPackDetail(app);
  const image = await shareImage(app);

  await page.getByRole('switch').tap();

  expect((await shareImage(app)).data.equals(image.data)).toBe(false);
});

test('the PNG is the same on a small, dark screen with large text', async ({ openApp, page }) => {
  const app = await openApp(PACKED_WEEK);
  await openPackDetail(app);
  const image = await shareImage(app);

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openPackDetail(await openApp({ ...PACKED_WEEK, fontScale: 2 }));

  expect((await shareImage(app)).data.equals(image.data)).toBe(true);
});
