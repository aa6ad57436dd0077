import { expect, type Page } from '@playwright/test';

import type { DebugSettings } from '@dev/debug/debugSettings';
import { createInitialEntries, DEFAULT_NOW, type InitialState } from '@test/setup/initialState';

import { collectPageProblems } from './collectPageProblems';
import { createDebugClient } from './createDebugClient';
import { createTouchDriver } from './createTouchDriver';

export interface LaunchOptions extends InitialState {
  debugSettings?: Partial<DebugSettings>;
  fontScale?: number;
  isDebugPanelVisible?: boolean;
  /** Matches the console errors that the flow provokes on purpose. */
  expectedError?: RegExp;
}

export type AppDriver = Awaited<ReturnType<typeof launchApp>>;

async function waitUntilAppLoaded(page: Page) {
  await expect(page.getByTestId('app-container')).toHaveText(/\S/);
  // A browser downloads a font only when text first uses it, which may be after going offline.
  await page.evaluate(async () => {
    await Promise.all([...document.fonts].map(font => font.load()));
  });
}

function createPreviewUrl(origin: string, { fontScale = 1, isDebugPanelVisible }: LaunchOptions) {
  const url = new URL(origin);
  if (!isDebugPanelVisible) {
    url.searchParams.set('debugPanel', 'hidden');
  }
  if (fontScale !== 1) {
    url.searchParams.set('fontScale', String(fontScale));
  }
  return url.href;
}

/** Opens the preview on `options.journal`, then takes the browser offline. */
export async function launchApp(page: Page, origin: string, options: LaunchOptions = {}) {
  const problems = collectPageProblems(page, origin);
  const debug = createDebugClient(page);

  function assertNoProblems() {
    expect(problems.filter(problem => !options.expectedError?.test(problem))).toEqual([]);
  }

  async function loadPage() {
    await page.context().setOffline(false);
    await page.goto(createPreviewUrl(origin, options));
    await waitUntilAppLoaded(page).finally(assertNoProblems);
    await page.context().setOffline(true);
  }

  await loadPage();
  await debug.setClock(options.now ?? DEFAULT_NOW);
  await debug.updateSettings(options.debugSettings ?? {});
  await debug.loadStorageEntries(createInitialEntries(options));
  await waitUntilAppLoaded(page);

  return { page, debug, touch: await createTouchDriver(page), reload: loadPage, assertNoProblems };
}
