import { getWrapperPlacements } from '@components/molecules/weekSummary/chartLayout';
import { buildJournal } from '@dev/sampleJournals/journalBuilder';
import { addDays } from '@domain/days';
import { computeWeekSummary } from '@domain/weekSummary';
import { describeVariedWrappers } from '@test/fixtures/weekWrappers';

const START_DAY = '2027-01-11';

function getFirstDayPositions(wrapperCount: number, dayCount: number) {
  const description = { wrappers: describeVariedWrappers({ [START_DAY]: wrapperCount }) };
  const range = { startDay: START_DAY, endDay: addDays(START_DAY, dayCount - 1) };
  const { days } = computeWeekSummary(buildJournal(description).wrappers, range, START_DAY);
  return getWrapperPlacements(days);
}

test.each([2, 3, 4, 5, 6, 7])(
  'wrappers stay in the sector of their day among %i days',
  dayCount => {
    const angles = getFirstDayPositions(100, dayCount).map(({ x, y }) => Math.atan2(x, -y));

    expect(Math.max(...angles.map(Math.abs))).toBeLessThan(Math.PI / dayCount);
  }
);

test('a day of a full week draws at most 7 wrappers', () => {
  expect(getFirstDayPositions(100, 7)).toHaveLength(7);
});

test('a shorter range draws more wrappers per day', () => {
  expect(getFirstDayPositions(20, 2)).toHaveLength(20);
});
