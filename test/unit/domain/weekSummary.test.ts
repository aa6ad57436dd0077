import { buildJournal, type WrapperDescription } from '@dev/sampleJournals/journalBuilder';
import { computeWeekSummary } from '@domain/weekSummary';

const WEEK = { startDay: '2027-01-11', endDay: '2027-01-17' };

function summarizeWeek(wrappers: WrapperDescription[], today?: string, firstUseDay = '2027-01-01') {
  return computeWeekSummary(buildJournal({ wrappers }).wrappers, WEEK, firstUseDay, today);
}

function listEmptyDays(summary: ReturnType<typeof summarizeWeek>) {
  return summary.days.filter(day => day.isEmpty).map(({ day }) => day);
}

test('counts only the wrappers dated in the range', () => {
  const days = ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'];
  expect(summarizeWeek(days.map(day => ({ day }))).count).toBe(2);
});

test('counts wrappers by part of the day', () => {
  const parts = ['morning', 'evening', 'evening'] as const;
  expect(summarizeWeek(parts.map(part => ({ day: '2027-01-11', part }))).byPart).toEqual({
    morning: 1,
    noon: 0,
    evening: 2,
  });
});

test('orders the wrappers of a day by part, then by order', () => {
  const { days } = summarizeWeek([
    { id: 'third', day: '2027-01-11', part: 'evening' },
    { id: 'second', day: '2027-01-11', order: 1 },
    { id: 'first', day: '2027-01-11', order: 0 },
  ]);
  expect(days[0]?.wrappers.map(({ id }) => id)).toEqual(['first', 'second', 'third']);
});

describe('empty days', () => {
  test('exclude today and later days', () => {
    expect(listEmptyDays(summarizeWeek([{ day: '2027-01-12' }], '2027-01-14'))).toEqual([
      '2027-01-11',
      '2027-01-13',
    ]);
  });

  test('exclude days before firstUseDay', () => {
    expect(listEmptyDays(summarizeWeek([], '2027-01-14', '2027-01-13'))).toEqual(['2027-01-13']);
  });

  test('include the last day of a pack', () => {
    expect(summarizeWeek([{ day: '2027-01-16' }], undefined, '2027-01-16').bareDays).toBe(1);
  });
});

describe('favourites', () => {
  test('are the most frequent shape and flavour', () => {
    const summary = summarizeWeek([
      { day: '2027-01-11', shape: 'bear', flavour: 'lime' },
      { day: '2027-01-12', shape: 'bear', flavour: 'lime' },
      { day: '2027-01-13', shape: 'bar', flavour: 'milk' },
    ]);
    expect(summary).toMatchObject({ topShape: 'bear', topFlavour: 'lime' });
  });

  test('follow the latest laidAt, not the display order, when counts are equal', () => {
    const summary = summarizeWeek([
      { day: '2027-01-11', part: 'morning', shape: 'bar', laidAt: '2027-01-11T20:00:00.000Z' },
      { day: '2027-01-11', part: 'noon', shape: 'bear' },
      { day: '2027-01-11', part: 'noon', shape: 'bar' },
      { day: '2027-01-11', part: 'evening', shape: 'bear' },
    ]);
    expect(summary.topShape).toBe('bar');
  });

  test('are null in an empty week', () => {
    expect(summarizeWeek([])).toMatchObject({ topShape: null, topFlavour: null });
  });
});
