import type { AppDriver } from '@test/e2e/support/launchApp';

import { defineStates } from './support/defineStates';

const MINUTE_MS = 60_000;

function describeRunningPause(startedAt: string) {
  return { day: '2027-01-13', outcome: 'running', minutes: 5, startedAt } as const;
}

const runningJournal = { pauses: [describeRunningPause('2027-01-13T09:58:16.000Z')] };
const expiredJournal = { pauses: [describeRunningPause('2027-01-13T09:00:00.000Z')] };

function openPause({ page }: AppDriver) {
  return page.getByRole('button', { name: /Craving\?|Pause running/ }).click();
}

async function finishCountdown(app: AppDriver) {
  await openPause(app);
  await app.debug.advanceClock(5 * MINUTE_MS);
  await app.page.getByRole('button', { name: 'I held' }).waitFor();
}

async function holdPause(app: AppDriver) {
  await finishCountdown(app);
  await app.page.getByRole('button', { name: 'I held' }).click();
}

defineStates([
  { name: 'pause-choice', journal: {}, steps: openPause },
  {
    name: 'pause-running',
    journal: { ...runningJournal, settings: { icing: 'sky' } },
    steps: openPause,
  },
  { name: 'pause-finished', journal: runningJournal, steps: finishCountdown },
  { name: 'pause-held', journal: runningJournal, steps: holdPause },
  { name: 'pause-unconfirmed', journal: expiredJournal },
  {
    name: 'pause-finished-on-current-week',
    journal: runningJournal,
    async steps({ page, debug }) {
      await debug.advanceClock(5 * MINUTE_MS);
      await page.getByRole('button', { name: 'Check in, your pause is over' }).waitFor();
    },
  },
  {
    name: 'charm-notice',
    journal: runningJournal,
    async steps(app) {
      await holdPause(app);
      await app.page.getByRole('button', { name: 'Back to the table' }).click();
    },
  },
]);
