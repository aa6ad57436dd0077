import {
  selectAllTimeFavourites,
  selectCurrentWeekSummary,
  selectPackPreview,
  selectPackWeekSummary,
  selectPauseInsights,
  selectRecentWrappers,
  selectWeekCounts,
  selectWeekSections,
} from '@store/selectors';

import { createRange, launchJournal } from './storeHarness';

const PREVIOUS_WEEK = createRange('2027-01-04', '2027-01-10');
const DESCRIPTION = {
  wrappers: [{ id: 'unpacked', day: '2027-01-11' }],
  packs: [
    {
      id: 'newer',
      weekStart: '2027-01-04',
      wrappers: [
        { id: 'tuesday', day: '2027-01-05', shape: 'bear' as const },
        { id: 'friday', day: '2027-01-08', shape: 'bear' as const },
      ],
    },
    { id: 'older', weekStart: '2026-12-28', wrappers: [{ id: 'december', day: '2026-12-29' }] },
  ],
  pauses: [{ day: '2026-12-29' }, { day: '2027-01-11' }],
};

async function loadWholeJournal() {
  const harness = await launchJournal(DESCRIPTION);
  await harness.state.loadHistory();
  return harness;
}

test.each([
  [2, ['unpacked', 'friday']],
  [9, ['unpacked', 'friday', 'tuesday', 'december']],
])('selectRecentWrappers with limit %i returns %j', async (limit, expectedIds) => {
  const { state } = await loadWholeJournal();
  expect(selectRecentWrappers(state, limit).map(({ id }) => id)).toEqual(expectedIds);
});

test('selectRecentWrappers returns the unpacked wrappers before the history has loaded', async () => {
  const { state } = await launchJournal(DESCRIPTION);
  expect(selectRecentWrappers(state, 9).map(({ id }) => id)).toEqual(['unpacked']);
});

describe('the count of the current week', () => {
  test('includes packed wrappers right after the launch', async () => {
    const { state } = await launchJournal(DESCRIPTION, '2027-01-10T20:00');
    expect(selectCurrentWeekSummary(state).count).toBe(2);
  });

  test('includes the part of a pack that a new clearing day brings into the week', async () => {
    const harness = await launchJournal(DESCRIPTION);
    await harness.state.updateSettings({ clearingDay: 3 });
    expect(selectWeekCounts(harness.state)).toEqual([
      { ...createRange('2027-01-07', '2027-01-13'), count: 2 },
    ]);
  });
});

test('selectWeekCounts lists the current week and each later week that has wrappers', async () => {
  const { state } = await launchJournal(
    { ...DESCRIPTION, packs: [{ weekStart: '2027-01-04' }, ...DESCRIPTION.packs.slice(1)] },
    '2026-12-22T09:30'
  );
  expect(selectWeekCounts(state).map(({ startDay, count }) => [startDay, count])).toEqual([
    ['2026-12-21', 0],
    ['2026-12-28', 1],
    ['2027-01-11', 1],
  ]);
});

describe('selectPackWeekSummary', () => {
  test('is null before the archive has loaded', async () => {
    const { state } = await launchJournal(DESCRIPTION);
    expect(selectPackWeekSummary(state, 'newer')).toBeNull();
  });

  test('agrees with the stored summary', async () => {
    const { state } = await loadWholeJournal();
    expect(selectPackWeekSummary(state, 'newer')).toMatchObject({
      ...state.packs[0]?.summary,
      range: PREVIOUS_WEEK,
    });
  });
});

test('selectPackPreview shows the whole pack once one covers the range', async () => {
  const { state } = await loadWholeJournal();
  const preview = selectPackPreview(state, createRange('2027-01-07', '2027-01-10'));
  expect(preview).toMatchObject({ range: PREVIOUS_WEEK, count: 2 });
});

test('selectAllTimeFavourites includes packed wrappers', async () => {
  const harness = await loadWholeJournal();
  await harness.state.deleteWrapper('unpacked');
  expect(selectAllTimeFavourites(harness.state).topShape).toBe('bear');
});

test('selectPauseInsights includes every year', async () => {
  const { state } = await loadWholeJournal();
  expect(selectPauseInsights(state)).toMatchObject({
    currentWeek: { totalCount: 1 },
    allTime: { totalCount: 2 },
  });
});

test('selectWeekSections keeps its identity while only the time of day changes', async () => {
  const harness = await loadWholeJournal();
  const sections = selectWeekSections(harness.state);
  await harness.advanceTo('2027-01-11T17:00');
  expect(selectWeekSections(harness.state)).toBe(sections);
});

test('a selector keeps its identity when it is also called with another argument', async () => {
  const { state } = await loadWholeJournal();
  const preview = selectPackPreview(state, { ...PREVIOUS_WEEK });
  selectPackPreview(state, createRange('2026-12-28', '2027-01-03'));
  expect(selectPackPreview(state, { ...PREVIOUS_WEEK })).toBe(preview);
});
