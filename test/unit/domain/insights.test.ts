import { buildJournal, type PauseDescription } from '@dev/sampleJournals/journalBuilder';
import { getPauseInsights } from '@domain/insights';
import { getEndedPauses } from '@domain/pauses';

function getInsights(pauses: PauseDescription[]) {
  const currentWeek = { startDay: '2027-01-11', endDay: '2027-01-17' };
  return getPauseInsights(getEndedPauses(buildJournal({ pauses })), currentWeek, '2027-01-12');
}

describe('pause totals', () => {
  const insights = getInsights([
    { day: '2026-06-01', outcome: 'held' },
    { day: '2027-01-10', outcome: 'gaveIn' },
    { day: '2027-01-11', outcome: 'held' },
    { day: '2027-01-12', outcome: 'abandoned' },
    { day: '2027-01-12', outcome: 'running' },
  ]);

  test('count every ended pause', () => {
    expect(insights.allTime).toEqual({ heldCount: 2, totalCount: 4 });
  });

  test('count the current week by the stored day', () => {
    expect(insights.currentWeek).toEqual({ heldCount: 1, totalCount: 2 });
  });
});

describe('the peak pause part', () => {
  test('covers the last 28 dates, today included', () => {
    const { recentPauses } = getInsights([
      { day: '2026-12-15', part: 'evening' },
      { day: '2026-12-16', part: 'morning' },
      { day: '2027-01-12', part: 'noon' },
      { day: '2027-01-13', part: 'evening' },
    ]);
    expect(recentPauses.byPart).toEqual({ morning: 1, noon: 1, evening: 0 });
  });

  test('names the part with the most pauses', () => {
    const { recentPauses } = getInsights([
      { day: '2027-01-01', part: 'noon' },
      { day: '2027-01-02', part: 'noon' },
      { day: '2027-01-03', part: 'evening' },
    ]);
    expect(recentPauses.peakPart).toBe('noon');
  });

  test('names the part of the most recent pause when counts are equal', () => {
    const { recentPauses } = getInsights([
      { day: '2027-01-01', part: 'morning' },
      { day: '2027-01-03', part: 'noon' },
      { day: '2027-01-02', part: 'evening' },
    ]);
    expect(recentPauses.peakPart).toBe('noon');
  });

  test('has no part without a recent pause', () => {
    expect(getInsights([{ day: '2026-06-01' }]).recentPauses.peakPart).toBeNull();
  });
});
