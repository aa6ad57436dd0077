import { buildJournal } from '@dev/sampleJournals/journalBuilder';
import { getMatchingTags, searchPacks, suggestQueries } from '@domain/packSearch';
import { buildPackSearchIndex } from '@domain/packSearchIndex';

function describePack(id, weekStart, weekEnd, wrappers) {
  return {
    id,
    weekStart,
    weekEnd,
    wrappers: wrappers.map(fields => ({ day: weekStart, ...fields })),
  };
}

const journal = buildJournal({
  packs: [
    describePack('newYear', '2026-12-28', '2027-01-03', [
      { tag: 'rainy bus' },
      { tag: 'Café noir', shape: 'bear', flavour: 'lime' },
    ]),
    describePack('november', '2026-11-02', '2026-11-08', [{ tag: 'busy desk', flavour: 'orange' }]),
    describePack('october', '2026-10-05', '2026-10-11', [
      { tag: 'hot bun' },
      { tag: 'orange sky' },
    ]),
    describePack('september', '2026-09-07', '2026-09-13', [
      { tag: 'may pole' },
      { tag: 'Łódź Straße' },
    ]),
    describePack('august', '2026-08-03', '2026-08-09', [{ tag: 'тихий дом' }, { tag: '雨 バス' }]),
    describePack('may', '2026-05-04', '2026-05-10', [{ tag: 'गरम चाय', shape: 'bar' }]),
  ],
});
const index = buildPackSearchIndex(journal.packs, journal.archivedWrappers);

function findPackIds(query) {
  return searchPacks(index, query).packs.map(pack => pack.id);
}

describe('searchPacks', () => {
  test.each(['cafe', 'CAFÉ', 'cafe\u0301', '  café  ', 'ｃａｆｅ'])(
    'ignores case, accents and spacing in %j',
    query => {
      expect(findPackIds(query)).toEqual(['newYear']);
    }
  );

  test('folds letters that have no decomposition', () => {
    expect(findPackIds('lodz strasse')).toEqual(['september']);
  });

  test.each([
    ['ТИХИЙ', 'august'],
    ['バス', 'august'],
    ['चाय', 'may'],
  ])('finds the non-Latin word %s', (query, expectedId) => {
    expect(findPackIds(query)).toEqual([expectedId]);
  });

  test('matches a known word only to itself', () => {
    expect(findPackIds('bus')).toEqual(['newYear']);
  });

  test('matches an unknown word by prefix, newest pack first', () => {
    expect(findPackIds('bu')).toEqual(['newYear', 'november', 'october']);
  });

  test('does not match the middle of a word', () => {
    expect(findPackIds('ainy')).toEqual([]);
  });

  test('matches a shape', () => {
    expect(findPackIds('bar')).toEqual(['may']);
  });

  test('matches a flavour that is not the top flavour of its pack', () => {
    expect(findPackIds('lime cherry')).toEqual(['newYear']);
  });

  test('matches "orange" as a flavour and as a tag word', () => {
    expect(findPackIds('orange')).toEqual(['november', 'october']);
  });

  test('matches "may" as a month and as a tag word', () => {
    expect(findPackIds('may')).toEqual(['september', 'may']);
  });

  test.each(['december', 'january', 'jan'])('matches a pack across two months by %s', query => {
    expect(findPackIds(query)).toEqual(['newYear']);
  });

  test('matches the plural of a shape', () => {
    expect(findPackIds('bears')).toEqual(['newYear']);
  });

  test('matches a month with its year', () => {
    expect(findPackIds('nov 2026')).toEqual(['november']);
  });

  test('requires every query word to match', () => {
    expect(findPackIds('orange october')).toEqual(['october']);
  });

  test('never returns a fuzzy match', () => {
    expect(findPackIds('rainey')).toEqual([]);
  });

  test.each(['!bus', "'bus", 'bus$', '^bus', '=bus', '"rainy, bus"', 'rainy | bus'])(
    'does not treat the punctuation in %s as an operator',
    query => {
      expect(findPackIds(query)).toEqual(['newYear']);
    }
  );

  test('matches nothing for a query without a word', () => {
    expect(findPackIds('!?')).toEqual([]);
  });

  test('matches a pack without a loaded archive by its month', () => {
    const partialIndex = buildPackSearchIndex(journal.packs, {});
    expect(searchPacks(partialIndex, 'august').packs.map(pack => pack.id)).toEqual(['august']);
  });
});

describe('suggestQueries', () => {
  test('suggests the closest word first', () => {
    expect(suggestQueries(index, 'rainey')[0]).toBe('rainy');
  });

  test('keeps the words that already match', () => {
    expect(suggestQueries(index, 'lime rainey')).toEqual(['lime rainy']);
  });

  test('omits a correction that would have no result', () => {
    expect(suggestQueries(index, 'desk rainey')).toEqual([]);
  });

  test('suggests nothing for an unrelated word', () => {
    expect(suggestQueries(index, 'xylophone')).toEqual([]);
  });

  test('suggests nothing for a query without a word', () => {
    expect(suggestQueries(index, '!?')).toEqual([]);
  });
});

test('getMatchingTags returns only the tags that contain a matched word', () => {
  const { matchedWords } = searchPacks(index, 'cafe');
  expect(getMatchingTags(journal.archivedWrappers.newYear, matchedWords)).toEqual(['Café noir']);
});
