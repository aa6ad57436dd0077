import { buildJournal } from '@dev/sampleJournals/journalBuilder';
import { getPeakDayPart, getTopTagWrappers } from '@domain/weekHighlights';

/** `tags` are created in the given order. */
function getTopTags(tags: string[], limit: number) {
  const { wrappers } = buildJournal({ wrappers: tags.map(tag => ({ day: '2027-01-11', tag })) });
  return getTopTagWrappers(wrappers, limit).map(({ tag }) => tag);
}

test('getPeakDayPart returns the part with the highest count', () => {
  expect(getPeakDayPart({ morning: 1, noon: 0, evening: 2 })).toBe('evening');
});

test('getPeakDayPart returns null when two parts share the highest count', () => {
  expect(getPeakDayPart({ morning: 2, noon: 0, evening: 2 })).toBeNull();
});

test('getTopTagWrappers orders tags by frequency', () => {
  expect(getTopTags(['a b', 'a b', 'c d'], 3)).toEqual(['a b', 'c d']);
});

test('getTopTagWrappers keeps the most recent of equally frequent tags', () => {
  expect(getTopTags(['a b', 'c d', 'e f'], 2)).toEqual(['e f', 'c d']);
});

test('getTopTagWrappers counts tags that differ in case as one', () => {
  expect(getTopTags(['Rainy bus', 'rainy bus', 'late film'], 3)).toEqual([
    'Rainy bus',
    'late film',
  ]);
});
