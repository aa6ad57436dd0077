import type { AppDriver } from '@test/e2e/support/launchApp';
import { openPackPreview } from '@test/e2e/support/openPackScreens';
import { FIVE_WRAPPERS, HUNDRED_WRAPPERS, TEN_WRAPPERS } from '@test/fixtures/weekWrappers';

import { defineStates } from './support/defineStates';

const now = '2027-01-17T20:00';
const journal = { wrappers: TEN_WRAPPERS };
const ANIMATION_FRAMES_MS = [400, 1300, 1700, 2500];

function confirmPack({ page }: AppDriver) {
  return page.getByRole('button', { name: /Tie$/ }).click();
}

/** Stops the page's clock, so that the frame does not depend on the machine's speed. */
async function showFrame(app: AppDriver, elapsedMs: number) {
  await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + 1000);
  await confirmPack(app);
  await app.page.getByText('All tied up').waitFor({ state: 'attached' });
  await app.page.clock.runFor(elapsedMs);
}

defineStates([
  { name: 'pack-preview', journal, now, steps: openPackPreview },
  { name: 'pack-preview-empty', journal: {}, now, steps: openPackPreview },
  {
    name: 'pack-preview-busy-week',
    journal: { wrappers: HUNDRED_WRAPPERS },
    now,
    steps: openPackPreview,
  },
  {
    name: 'pack-preview-short-pack',
    journal: {
      settings: { clearingDay: 3, icing: 'lilac' },
      packs: [{ weekStart: '2027-01-04' }],
      wrappers: FIVE_WRAPPERS,
    },
    steps: openPackPreview,
  },
  {
    name: 'pack-preview-save-failed',
    journal,
    now,
    async steps(app) {
      await openPackPreview(app);
      await app.debug.updateSettings({ shouldFailWrites: true });
      await confirmPack(app);
    },
  },
  {
    name: 'pack-animation-reduced-motion',
    journal,
    now,
    async steps(app) {
      await app.page.emulateMedia({ reducedMotion: 'reduce' });
      await openPackPreview(app);
      await showFrame(app, 600);
    },
  },
  ...ANIMATION_FRAMES_MS.map(elapsedMs => ({
    name: `pack-animation-${elapsedMs}ms`,
    journal,
    now,
    async steps(app: AppDriver) {
      await openPackPreview(app);
      await showFrame(app, elapsedMs);
    },
  })),
]);
