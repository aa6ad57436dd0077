import { type Browser, expect, type Page } from '@playwright/test';

import { findLayoutProblems } from '@test/e2e/support/findLayoutProblems';
import { type AppDriver, launchApp, type LaunchOptions } from '@test/e2e/support/launchApp';

import type { Variant } from './variants';

export interface ScreenState extends Omit<LaunchOptions, 'fontScale'> {
  /** The file name of the state's pictures, such as `wrapper-form-invalid`. */
  name: string;
  steps?(app: AppDriver): Promise<unknown>;
  /** Shortens the viewport by the keyboard's height after the steps. */
  isKeyboardOpen?: boolean;
  /** Lengthens the viewport after the steps until nothing scrolls vertically. */
  isFullHeight?: boolean;
  /** Captures right after the steps instead of waiting for motion to stop. */
  isAnimating?: boolean;
}

const MAX_FULL_HEIGHT = 4000;
const STABILITY_INTERVAL_MS = 250;
const MAX_STABILITY_CHECK_COUNT = 8;

async function setSafeAreaInsets(page: Page, insets: { top: number; bottom: number }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function openKeyboard(page: Page, { viewport, insets, keyboardHeight }: Variant) {
  await setSafeAreaInsets(page, { ...insets, bottom: 0 });
  await page.setViewportSize({ ...viewport, height: viewport.height - keyboardHeight });
  await page.waitForTimeout(STABILITY_INTERVAL_MS);
  await page.evaluate(() => document.activeElement?.scrollIntoView({ block: 'nearest' }));
}

async function expandToFullHeight(page: Page, { viewport }: Variant) {
  const overflowHeight = await page.evaluate(() =>
    [...document.querySelectorAll('div')]
      .filter(element => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .reduce((height, element) => Math.max(height, element.scrollHeight - element.clientHeight), 0)
  );
  const height = Math.min(viewport.height + overflowHeight, MAX_FULL_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
}

/** Gives up after a few checks, because a countdown never stops moving. */
async function takeStableScreenshot(page: Page) {
  let image = await page.screenshot();
  for (let checkCount = 0; checkCount < MAX_STABILITY_CHECK_COUNT; checkCount += 1) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

/** Returns the PNG of `state` in `variant`, from a browser context of its own. */
export async function captureState(
  browser: Browser,
  origin: string,
  state: ScreenState,
  variant: Variant
) {
  const { viewport, colorScheme, fontScale, insets } = variant;
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2 });
  await setSafeAreaInsets(page, insets);
  const app = await launchApp(page, origin, { ...state, fontScale });
  await state.steps?.(app);
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  if (state.isKeyboardOpen) {
    await openKeyboard(page, variant);
  }
  if (state.isFullHeight) {
    await expandToFullHeight(page, variant);
  }
  const image = state.isAnimating ? await page.screenshot() : await takeStableScreenshot(page);
  expect.soft(await findLayoutProblems(page), variant.name).toEqual([]);
  app.assertNoProblems();
  await page.close();
  return image;
}
