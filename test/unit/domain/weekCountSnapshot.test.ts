import { buildJournal } from '@dev/sampleJournals/journalBuilder';
import {
  areArchivesLoadedInRange,
  createWeekCountSnapshot,
  getWeekCountAnswer,
} from '@domain/weekCountSnapshot';

const CURRENT_WEEK = { startDay: '2027-01-11', endDay: '2027-01-17' };

function createSnapshot(isLocked: boolean) {
  return createWeekCountSnapshot({
    weekCounts: [
      { ...CURRENT_WEEK, count: 6 },
      { startDay: '2027-01-25', endDay: '2027-01-31', count: 2 },
    ],
    isLocked,
    lockedLine: 'locked',
    formatCountLine: count => `count ${count}`,
  });
}

test.each([
  ['the first day of the week', '2027-01-11', 6],
  ['the last day of the week', '2027-01-17', 6],
  ['the day after a rollover', '2027-01-18', 0],
  ['a later week that has wrappers', '2027-01-25', 2],
])('the answer on %s (%s) is %i', (_description, today, count) => {
  expect(getWeekCountAnswer(createSnapshot(false), today)).toEqual({
    count,
    spokenLine: `count ${count}`,
  });
});

test('a locked snapshot holds no week', () => {
  expect(createSnapshot(true)).toEqual({ isLocked: true, weeks: [], fallbackLine: 'locked' });
});

test('the answer from a locked snapshot has no count', () => {
  expect(getWeekCountAnswer(createSnapshot(true), '2027-01-11')).toEqual({
    count: null,
    spokenLine: 'locked',
  });
});

describe('areArchivesLoadedInRange', () => {
  const journal = buildJournal({
    packs: [{ weekStart: '2027-01-07', weekEnd: '2027-01-13', wrappers: [{ day: '2027-01-12' }] }],
  });
  const unloadedJournal = { ...journal, archivedWrappers: {} };

  test('is true when the overlapping archive is loaded', () => {
    expect(areArchivesLoadedInRange(journal, CURRENT_WEEK)).toBe(true);
  });

  test('is false when the overlapping archive is not loaded', () => {
    expect(areArchivesLoadedInRange(unloadedJournal, CURRENT_WEEK)).toBe(false);
  });

  test('ignores a pack outside the range', () => {
    const nextWeek = { startDay: '2027-01-18', endDay: '2027-01-24' };

    expect(areArchivesLoadedInRange(unloadedJournal, nextWeek)).toBe(true);
  });
});
