import type { AppDriver } from '@test/e2e/support/launchApp';
import { FIVE_WRAPPERS, HUNDRED_WRAPPERS, TEN_WRAPPERS } from '@test/fixtures/weekWrappers';

import { defineStates } from './support/defineStates';

const CLEARING_DAY_EVENING = '2027-01-17T20:00';

function openSummary({ page }: AppDriver) {
  return page.getByRole('button', { name: 'Platter' }).click();
}

defineStates([
  { name: 'week-summary-empty', journal: {}, steps: openSummary },
  {
    name: 'week-summary-mid-week',
    journal: { wrappers: FIVE_WRAPPERS },
    steps: openSummary,
    isFullHeight: true,
  },
  {
    name: 'week-summary-full-week',
    journal: { settings: { icing: 'honey' }, wrappers: TEN_WRAPPERS },
    now: CLEARING_DAY_EVENING,
    steps: openSummary,
  },
  {
    name: 'week-summary-busy-week',
    journal: { settings: { icing: 'sky' }, wrappers: HUNDRED_WRAPPERS },
    now: CLEARING_DAY_EVENING,
    steps: openSummary,
  },
]);
