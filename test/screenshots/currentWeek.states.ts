import { expect, type Page } from '@playwright/test';

import type { JournalDescription } from '@dev/sampleJournals/journalBuilder';
import { THEME_NAMES } from '@schemas/settings';
import { FLAVOURS, SHAPES } from '@schemas/wrapper';
import { getButton } from '@test/e2e/support/getButton';
import { openPackDetail } from '@test/e2e/support/openPackScreens';

import { defineStates } from './support/defineStates';

type Wrappers = NonNullable<JournalDescription['wrappers']>;

const LONGEST_TAG = 'grandparents marshmallow';
const FRIDAY = '2027-01-15';
const FRIDAY_NOON = `${FRIDAY}T13:30`;
const SUNDAY_EVENING = '2027-01-17T18:30';

const WEEK: Wrappers = [
  { day: '2027-01-11', shape: 'drop', flavour: 'lemon', tag: 'office desk' },
  { day: '2027-01-11', shape: 'bar', flavour: 'milk', tag: 'late film', part: 'evening' },
  { day: '2027-01-13', shape: 'bear', flavour: 'lime', tag: 'school gate' },
  { day: '2027-01-13', shape: 'drop', flavour: 'cherry', tag: 'long drive', part: 'noon' },
  { day: '2027-01-13', shape: 'lolly', flavour: 'grape', tag: LONGEST_TAG, part: 'evening' },
  { day: '2027-01-14', shape: 'bar', flavour: 'white', tag: 'quiet library' },
  { day: FRIDAY, shape: 'bar', flavour: 'grape', tag: 'first train' },
  { day: FRIDAY, shape: 'bear', flavour: 'lime', tag: 'park bench', part: 'noon' },
  { day: FRIDAY, shape: 'lolly', flavour: 'cherry', tag: 'rainy bus', part: 'noon' },
  { day: FRIDAY, shape: 'drop', flavour: 'lemon', tag: LONGEST_TAG, part: 'noon' },
];

const FORTY_WRAPPERS: Wrappers = Array.from({ length: 40 }, (_, index) => ({
  day: FRIDAY,
  part: 'noon',
  shape: SHAPES[(index + Math.floor(index / 5)) % SHAPES.length],
  flavour: FLAVOURS[(index * 3) % FLAVOURS.length],
}));

const EARLIER_WEEKS: Wrappers = [
  { day: '2026-12-29', shape: 'bar', flavour: 'milk' },
  { day: '2027-01-05', shape: 'bear', flavour: 'orange' },
  ...SHAPES.map(shape => ({ day: '2027-01-07', shape, flavour: 'orange' as const })),
  { day: '2027-01-10', shape: 'drop', flavour: 'lime' },
];

const friday = { now: FRIDAY_NOON, journal: { wrappers: WEEK } };
const sunday = {
  now: SUNDAY_EVENING,
  journal: {
    wrappers: [...WEEK, { day: '2027-01-17', shape: 'drop', flavour: 'strawberry', part: 'noon' }],
  },
} satisfies { now: string; journal: JournalDescription };

function expandToday(page: Page) {
  return getButton(page, /^Today, /).click();
}

defineStates([
  { name: 'current-week-empty', journal: { firstUseDay: '2027-01-13' } },
  { name: 'current-week', ...friday },
  ...THEME_NAMES.map(icing => ({
    name: `current-week-${icing}`,
    now: FRIDAY_NOON,
    journal: { wrappers: WEEK, settings: { icing } },
  })),
  {
    name: 'current-week-first-day',
    now: '2027-01-11T08:30',
    journal: { wrappers: WEEK.slice(0, 1) },
  },
  {
    name: 'current-week-forty-wrappers',
    now: FRIDAY_NOON,
    journal: { wrappers: FORTY_WRAPPERS },
    isFullHeight: true,
  },
  {
    name: 'current-week-flipped',
    ...friday,
    isFullHeight: true,
    async steps({ page }) {
      await getButton(page, `Lemon drop, ${LONGEST_TAG}`).click();
      await getButton(page, 'Cherry lolly, rainy bus').click();
      await getButton(page, `Grape lolly, ${LONGEST_TAG}`).click();
    },
  },
  {
    name: 'current-week-dragging',
    ...friday,
    async steps({ page, touch }) {
      const finger = await touch.press(getButton(page, 'Grape bar, first train'));
      await finger.moveTo(getButton(page, 'Lime bear, park bench'));
      await finger.moveBy({ x: 52, y: -6 });
    },
  },
  {
    name: 'current-week-read-only-toast',
    ...friday,
    async steps({ page, touch }) {
      const wrapper = getButton(page, 'White bar, quiet library');
      await wrapper.scrollIntoViewIfNeeded();
      await touch.swipe(wrapper, { y: -80 });
    },
  },
  {
    name: 'current-week-expanded-today',
    ...friday,
    steps: ({ page }) => expandToday(page),
  },
  {
    name: 'current-week-expanded-options',
    ...friday,
    async steps({ page }) {
      await expandToday(page);
      await getButton(page, 'Move or delete first train').click();
    },
  },
  {
    name: 'current-week-expanded-swiping',
    ...friday,
    async steps({ page, touch }) {
      await expandToday(page);
      const finger = await touch.press(page.getByText('first train'));
      await finger.moveBy({ x: -125 });
    },
  },
  {
    name: 'current-week-expanded-read-only',
    ...friday,
    steps: ({ page }) => page.getByText('Wed · 3').click(),
  },
  {
    name: 'current-week-undo',
    ...friday,
    async steps({ page }) {
      await expandToday(page);
      await getButton(page, `Move or delete ${LONGEST_TAG}`).click();
      await getButton(page, /^Delete /).click();
    },
  },
  { name: 'current-week-pack-handle', ...sunday },
  {
    name: 'current-week-pack-handle-wednesday',
    journal: { wrappers: WEEK.slice(0, 5), settings: { clearingDay: 3 } },
  },
  {
    name: 'current-week-pack-handle-pulled',
    ...sunday,
    async steps({ page, touch }) {
      const finger = await touch.press(getButton(page, 'Pull to tie'));
      await finger.moveBy({ y: 150 });
    },
  },
  {
    name: 'current-week-other-sections',
    now: FRIDAY_NOON,
    journal: {
      wrappers: [...EARLIER_WEEKS, ...WEEK, { day: '2027-01-16' }, { day: '2027-01-20' }],
    },
    isFullHeight: true,
  },
  {
    name: 'current-week-expanded-future',
    now: FRIDAY_NOON,
    journal: { wrappers: [{ day: '2027-01-16', tag: LONGEST_TAG }] },
    steps: ({ page }) => page.getByText('Sat · 1').click(),
  },
  {
    name: 'current-week-packed',
    now: SUNDAY_EVENING,
    journal: { packs: [{ weekStart: '2027-01-11', wrappers: WEEK }] },
  },
  {
    name: 'current-week-packed-then-created',
    now: SUNDAY_EVENING,
    journal: {
      packs: [{ weekStart: '2027-01-11', wrappers: WEEK }],
      wrappers: [{ day: '2027-01-17', part: 'evening' }],
    },
  },
  {
    name: 'current-week-partly-packed',
    now: FRIDAY_NOON,
    journal: { packs: [{ weekStart: '2027-01-07', wrappers: WEEK.slice(0, 5) }] },
  },
  {
    name: 'current-week-restored',
    now: '2027-01-20T10:00',
    journal: { packs: [{ weekStart: '2027-01-11', wrappers: WEEK }] },
    async steps(app) {
      const { page } = app;
      await openPackDetail(app);
      await page.getByRole('button', { name: 'Untie' }).click();
      await page.getByRole('dialog').getByRole('button', { name: 'Untie' }).click();
      await expect(page.getByRole('heading', { name: /^From / })).toBeInViewport({ ratio: 1 });
    },
  },
  {
    name: 'current-week-read-only-flavours',
    now: FRIDAY_NOON,
    journal: {
      wrappers: FORTY_WRAPPERS.slice(0, 12).map((wrapper, index) => ({
        ...wrapper,
        day: `2027-01-${11 + (index % 4)}`,
      })),
    },
    isFullHeight: true,
  },
  {
    name: 'current-week-expanded-dismissing',
    ...friday,
    async steps({ page, touch }) {
      await expandToday(page);
      const finger = await touch.press(page.getByTestId('day-sheet-header'));
      await finger.moveBy({ y: 120 });
    },
  },
  {
    name: 'current-week-pause-running',
    now: FRIDAY_NOON,
    journal: {
      wrappers: WEEK,
      pauses: [
        { day: FRIDAY, outcome: 'running', minutes: 10, startedAt: `${FRIDAY}T13:29:00.000Z` },
      ],
    },
  },
  {
    name: 'current-week-particles',
    ...friday,
    isAnimating: true,
    async steps({ page, debug }) {
      await debug.simulateShake();
      await page.getByTestId('particle-animation').waitFor();
      await page.waitForTimeout(700);
    },
  },
]);
