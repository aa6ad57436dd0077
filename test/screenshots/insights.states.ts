import { fewMonthsJournal } from '@dev/sampleJournals/sampleJournals';
import { CHARM_IDS } from '@schemas/charm';
import type { AppDriver } from '@test/e2e/support/launchApp';

import { defineStates } from './support/defineStates';

const LONGEST_VOW = 'Taste it slowly, by the big warm windows';

const fullJournal = {
  ...fewMonthsJournal('2027-01-13'),
  vows: [{ date: '2027-01-13', text: 'Taste it slowly, by the window' }],
  charmIds: [...CHARM_IDS],
};

function openInsights({ page }: AppDriver) {
  return page.getByRole('button', { name: /Oracle$/ }).click();
}

async function typeVow(app: AppDriver, text: string) {
  await openInsights(app);
  await app.page.getByRole('button', { name: /Today's vow/ }).click();
  await app.page.getByRole('textbox').fill(text);
}

defineStates([
  { name: 'insights-empty', journal: {}, isFullHeight: true, steps: openInsights },
  { name: 'insights-full', journal: fullJournal, isFullHeight: true, steps: openInsights },
  {
    name: 'insights-new-charm',
    journal: {
      settings: { icing: 'lilac' },
      wrappers: [{ day: '2027-01-13', shape: 'lolly', flavour: 'strawberry' }],
      pauses: [{ day: '2027-01-06', part: 'evening' }],
      vows: [{ date: '2027-01-13', text: LONGEST_VOW }],
      charmIds: ['firstWrapper'],
    },
    isFullHeight: true,
    steps: openInsights,
  },
  {
    name: 'insights-damaged',
    journal: fullJournal,
    storageEntries: { vows: '{', 'archivedPauses:2026': '{' },
    steps: openInsights,
  },
  {
    name: 'insights-vow-editing',
    journal: {},
    isKeyboardOpen: true,
    steps: app => typeVow(app, 'One is plenty'),
  },
  {
    name: 'insights-vow-too-long',
    journal: {},
    isKeyboardOpen: true,
    steps: app => typeVow(app, `${LONGEST_VOW} today`),
  },
]);
