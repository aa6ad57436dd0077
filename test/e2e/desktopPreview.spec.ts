import type { FrameLocator, Locator, Page } from '@playwright/test';

import { DEFAULT_NOW } from '@test/setup/initialState';

import { collectPageProblems } from './support/collectPageProblems';
import { createDebugClient } from './support/createDebugClient';
import { expect, test as baseTest } from './support/fixtures';

const WINDOW_SIZE = { width: 1280, height: 800 };
const RAINY_BUS = 'Cherry lolly, rainy bus';

const test = baseTest.extend<{ app: FrameLocator }>({
  async app({ page, previewOrigin }, provide) {
    const problems = collectPageProblems(page, previewOrigin);
    await page.goto(previewOrigin);
    await getButton(page, 'Debug panel').waitFor();
    await createDebugClient(page).setClock(DEFAULT_NOW);
    await provide(page.getByTitle('Crinkle').contentFrame());
    expect(problems).toEqual([]);
  },
});

test.use({ viewport: WINDOW_SIZE, deviceScaleFactor: 1, isMobile: false, hasTouch: false });

function getButton(scope: Page | FrameLocator | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

async function getCentre(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragWithMouse(source: Locator, destination: { x: number; y: number }) {
  const { mouse } = source.page();
  await source.hover();
  await mouse.down();
  await mouse.move(destination.x, destination.y, { steps: 16 });
  await mouse.up();
}

test('the app has the width of a phone and is centred in the window', async ({ app }) => {
  const container = app.getByTestId('app-container');

  expect(await container.evaluate(() => innerWidth)).toBe(390);
  expect((await getCentre(container)).x).toBe(WINDOW_SIZE.width / 2);
});

test('the debug panel opens beside the app', async ({ app, page }) => {
  await getButton(page, 'Debug panel').click();

  const panelBox = await getButton(page, 'Close debug panel').boundingBox();
  const appBox = await app.getByTestId('app-container').boundingBox();
  expect(appBox!.x + appBox!.width).toBeLessThanOrEqual(panelBox!.x);
});

test('the debug panel controls the app in the iframe', async ({ app, page }) => {
  await getButton(page, 'Debug panel').click();

  await getButton(page, 'One week').click();

  await expect(getButton(app, 'Lay a wrapper')).toBeVisible();
});

test('a mouse drag shows the next onboarding panel', async ({ app }) => {
  const heading = app.getByRole('heading', { name: 'Every sweet leaves a wrapper' });
  const { x, y } = await getCentre(heading);

  await dragWithMouse(heading, { x: x - 100, y });

  await expect(app.getByRole('heading', { name: 'Each day is sealed at midnight' })).toBeInViewport(
    { ratio: 1 }
  );
});

test('a mouse creates, flips and moves a wrapper, which survives a reload', async ({
  app,
  page,
}) => {
  const eveningRow = app.getByTestId('day-part-evening');
  for (const name of ['Next', 'Next', 'Start', 'Lay a wrapper']) {
    await getButton(app, name).click();
  }
  await app.getByRole('textbox').fill('rainy bus');
  await getButton(app, 'Lay').click();
  await getButton(app, RAINY_BUS).click();
  await expect(getButton(app, RAINY_BUS)).toHaveText('rainy bus');
  await dragWithMouse(getButton(app, RAINY_BUS), await getCentre(eveningRow));
  await expect(getButton(eveningRow, RAINY_BUS)).toBeVisible();

  await page.reload();

  await expect(getButton(eveningRow, RAINY_BUS)).toBeVisible();
});
