import { fewMonthsJournal } from '@dev/sampleJournals/sampleJournals';

import { findLayoutProblems } from './support/findLayoutProblems';
import { expect, test } from './support/fixtures';

/** The buttons that lead from the current week to each screen, and a text on that screen. */
const ROUTES = {
  CurrentWeek: { buttonNames: [], text: 'Rest of the week' },
  WrapperForm: { buttonNames: ['Lay a wrapper'], text: 'Two words, please.' },
  CravingPause: { buttonNames: ['Craving?'], text: 'How long shall we wait?' },
  WeekSummary: { buttonNames: ['Platter'], text: 'Top flavour' },
  PackPreview: { buttonNames: ['Pull to tie'], text: 'Ready for the drawer' },
  PackList: { buttonNames: ['Drawer'], text: '14 packs' },
  PackDetail: { buttonNames: ['Drawer', /^4 – 10 Jan/], text: 'Day by day' },
  Insights: { buttonNames: ['Oracle'], text: 'Charm shelf' },
  Settings: { buttonNames: ['Light'], text: 'Table icing' },
  OnboardingReplay: { buttonNames: ['Light', 'Replay welcome', 'Next', 'Next'], text: 'Start' },
};

test.use({ viewport: { width: 320, height: 568 } });

for (const [routeName, { buttonNames, text }] of Object.entries(ROUTES)) {
  for (const fontScale of [1, 2]) {
    test(`${routeName} has 48 dp targets and no overflowing text at font scale ${fontScale}`, async ({
      openApp,
      page,
    }) => {
      await openApp({ journal: fewMonthsJournal, now: '2027-01-17T18:00', fontScale });
      for (const name of buttonNames) await page.getByRole('button', { name }).click();
      await page.getByText(text, { exact: true }).filter({ visible: true }).waitFor();

      expect(await findLayoutProblems(page)).toEqual([]);
    });
  }
}
