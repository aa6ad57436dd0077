import { buildJournal, type JournalDescription } from '@dev/sampleJournals/journalBuilder';
import { getEarnedCharmIds } from '@domain/charms';
import { addDays } from '@domain/days';
import type { CharmId } from '@schemas/charm';
import { FLAVOURS } from '@schemas/wrapper';

const day = '2027-01-04';
const describePauses = (count: number) => Array.from({ length: count }, () => ({ day }));
const describePacks = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ weekStart: addDays(day, 7 * index) }));
const describeFilledDays = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ day: addDays(day, index) }));
const sevenFlavourPack = {
  weekStart: day,
  wrappers: FLAVOURS.slice(0, 7).map(flavour => ({ day, flavour })),
};

const getCharmIds = (description: JournalDescription) =>
  getEarnedCharmIds(buildJournal({ ...description, charmIds: [] }));

describe.each<[CharmId, JournalDescription, JournalDescription]>([
  ['firstWrapper', { packs: describePacks(1) }, { wrappers: [{ day }] }],
  ['firstHeldPause', { pauses: [{ day, outcome: 'gaveIn' }] }, { pauses: describePauses(1) }],
  ['fiveHeldPauses', { pauses: describePauses(4) }, { pauses: describePauses(5) }],
  [
    'twoEmptyDays',
    { packs: [{ weekStart: day, wrappers: describeFilledDays(6) }] },
    { packs: [{ weekStart: day, wrappers: describeFilledDays(5) }] },
  ],
  ['fourPacks', { packs: describePacks(3) }, { packs: describePacks(4) }],
  [
    'allFlavours',
    { packs: [sevenFlavourPack] },
    { packs: [sevenFlavourPack], wrappers: [{ day: '2027-01-11', flavour: 'white' }] },
  ],
])('%s', (charmId, belowThreshold, atThreshold) => {
  test('is not earned below its threshold', () => {
    expect(getCharmIds(belowThreshold)).not.toContain(charmId);
  });

  test('is earned at its threshold', () => {
    expect(getCharmIds(atThreshold)).toContain(charmId);
  });
});

test('a charm that the journal has is not earned again', () => {
  const journal = buildJournal({ wrappers: [{ day }], charmIds: ['firstWrapper'] });
  expect(getEarnedCharmIds(journal)).toEqual([]);
});
