import type { Pack } from '@schemas/pack';
import type { Wrapper } from '@schemas/wrapper';

import { splitIntoFoldedWords, type PackSearchIndex } from './packSearchIndex';

const MAX_SUGGESTION_COUNT = 3;

export interface PackSearchResult {
  /** In the order of the indexed packs. */
  packs: Pack[];
  /** The indexed words that the query matched. */
  matchedWords: ReadonlySet<string>;
}

/** A known word matches only itself. Any other word matches by prefix. */
function findMatchingWords(index: PackSearchIndex, queryWord: string): string[] {
  return index.packsByWord.has(queryWord)
    ? [queryWord]
    : index.wordFinder.search(`^${queryWord}`).map(({ item }) => item);
}

/** Closest first. Of two words with the same score, the one closer in length wins. */
function findSimilarWords(index: PackSearchIndex, queryWord: string): string[] {
  const getLengthDifference = (word: string): number => Math.abs(word.length - queryWord.length);
  return index.wordFinder
    .search(queryWord)
    .sort(
      (first, second) =>
        (first.score ?? 0) - (second.score ?? 0) ||
        getLengthDifference(first.item) - getLengthDifference(second.item)
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ item }) => item);
}

/** Finds the packs that match every word of `query`. A query without a word matches none. */
export function searchPacks(index: PackSearchIndex, query: string): PackSearchResult {
  const queryWords = splitIntoFoldedWords(query);
  const matchedWords = new Set<string>();
  let packs = queryWords.length > 0 ? [...index.packs] : [];

  for (const queryWord of queryWords) {
    const words = findMatchingWords(index, queryWord);
    const packSets = words.flatMap(word => index.packsByWord.get(word) ?? []);
    packs = packs.filter(pack => packSets.some(packSet => packSet.has(pack)));
    for (const word of words) matchedWords.add(word);
  }
  return { packs, matchedWords };
}

/** Returns variants of `query` that have results, with each unmatched word corrected. */
export function suggestQueries(index: PackSearchIndex, query: string): string[] {
  let candidates: string[][] = [[]];
  for (const queryWord of splitIntoFoldedWords(query)) {
    const isMatched = findMatchingWords(index, queryWord).length > 0;
    const options = isMatched ? [queryWord] : findSimilarWords(index, queryWord);
    candidates = candidates
      .flatMap(words => options.map(option => [...words, option]))
      .filter(words => searchPacks(index, words.join(' ')).packs.length > 0)
      .slice(0, MAX_SUGGESTION_COUNT);
  }
  return candidates.map(words => words.join(' ')).filter(suggestion => suggestion !== '');
}

export function getDistinctTags(wrappers: readonly Wrapper[]): string[] {
  return [...new Set(wrappers.map(wrapper => wrapper.tag))];
}

export function getMatchingTags(
  wrappers: readonly Wrapper[],
  matchedWords: ReadonlySet<string>
): string[] {
  return getDistinctTags(wrappers).filter(tag =>
    splitIntoFoldedWords(tag).some(word => matchedWords.has(word))
  );
}
