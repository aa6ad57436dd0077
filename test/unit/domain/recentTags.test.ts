import { buildJournal } from '@dev/sampleJournals/journalBuilder';
import { getRecentTags } from '@domain/recentTags';

const { wrappers } = buildJournal({
  wrappers: ['rainy bus', 'Café noir', 'Rainy Bus', 'busy desk', 'late train'].map(tag => ({
    day: '2027-01-11',
    tag,
  })),
});

test('lists each tag once, in the order of the wrappers', () => {
  expect(getRecentTags(wrappers, '', 9)).toEqual([
    'rainy bus',
    'Café noir',
    'busy desk',
    'late train',
  ]);
});

test('stops at the limit', () => {
  expect(getRecentTags(wrappers, '', 2)).toEqual(['rainy bus', 'Café noir']);
});

test('matches the start of either word', () => {
  expect(getRecentTags(wrappers, 'bu', 9)).toEqual(['rainy bus', 'busy desk']);
});

test('does not match inside a word', () => {
  expect(getRecentTags(wrappers, 'rain', 9)).toEqual(['rainy bus']);
});

test('ignores case, accents and extra spaces in the typed text', () => {
  expect(getRecentTags(wrappers, ' CAFE  n', 9)).toEqual(['Café noir']);
});
