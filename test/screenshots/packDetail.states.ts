import type { PackDescription } from '@dev/sampleJournals/journalBuilder';
import type { AppDriver } from '@test/e2e/support/launchApp';
import { openPackDetail } from '@test/e2e/support/openPackScreens';
import { describeVariedWrappers, TEN_WRAPPERS } from '@test/fixtures/weekWrappers';

import { defineStates } from './support/defineStates';

const PACK = { weekStart: '2027-01-11', wrappers: TEN_WRAPPERS };
const LONG_TAG_PACK = {
  weekStart: '2026-12-28',
  wrappers: describeVariedWrappers({ '2026-12-28': 3, '2026-12-31': 9, '2027-01-03': 5 }),
};
const ONE_DAY_PACK = {
  weekStart: '2027-01-13',
  weekEnd: '2027-01-13',
  wrappers: TEN_WRAPPERS.filter(({ day }) => day === '2027-01-13'),
};

function describeState(
  name: string,
  pack: PackDescription,
  steps?: (app: AppDriver) => Promise<void>
) {
  return {
    name: `pack-detail-${name}`,
    journal: { packs: [pack] },
    now: '2027-01-20T10:00',
    async steps(app: AppDriver) {
      await openPackDetail(app);
      await steps?.(app);
    },
  };
}

function pressButton(name: string) {
  return ({ page }: AppDriver) => page.getByRole('button', { name }).click();
}

async function showTags({ page }: AppDriver) {
  await page.getByRole('switch').click();
  await page.getByRole('img', { name: 'Tags on the picture' }).scrollIntoViewIfNeeded();
}

async function flipLongestTag({ page }: AppDriver) {
  const wrapper = page.getByRole('button', { name: 'grandmothers marshmallow' }).nth(1);
  await wrapper.click();
  await wrapper.evaluate(element => element.scrollIntoView({ block: 'center' }));
}

defineStates([
  describeState('card', PACK),
  describeState('card-with-tags', PACK, showTags),
  describeState('card-with-longest-tags', LONG_TAG_PACK, showTags),
  { ...describeState('full-height', PACK), isFullHeight: true },
  describeState('flipped-wrapper', LONG_TAG_PACK, flipLongestTag),
  describeState('one-day', ONE_DAY_PACK),
  describeState('empty', { weekStart: '2027-01-11' }),
  {
    ...describeState('damaged', PACK),
    storageEntries: { 'archivedWrappers:pack-2027-01-11': '{' },
  },
  describeState('restore-dialog', PACK, pressButton('Untie')),
  describeState('delete-dialog', PACK, pressButton('Delete pack')),
  {
    ...describeState('share-failed', PACK, pressButton('Share as picture')),
    debugSettings: { shouldFailSharing: true },
  },
]);
