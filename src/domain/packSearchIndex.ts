import Fuse from 'fuse.js';
import moment from 'moment';

import type { Day } from '@schemas/calendar';
import type { Journal } from '@schemas/journal';
import type { Pack } from '@schemas/pack';
import type { Shape } from '@schemas/wrapper';

import { getYear } from './days';
import { foldText } from './textFolding';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
/** About one wrong letter in three. */
const FUZZY_THRESHOLD = 0.4;

const SHAPE_WORDS: Record<Shape, string> = {
  lolly: 'lolly lollies',
  drop: 'drop drops',
  bear: 'bear bears',
  bar: 'bar bars',
};

export interface PackSearchIndex {
  packs: readonly Pack[];
  /** The keys are folded words: tag words, flavours, shapes, month names and years. */
  packsByWord: Map<string, Set<Pack>>;
  /** Holds the distinct words, so a search does not slow down as packs repeat them. */
  wordFinder: Fuse<string>;
}

/** Punctuation only separates words, so no fuse.js operator survives. */
export function splitIntoFoldedWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

function getMonthWords(day: Day): string {
  return `${moment.months(Number(day.slice(5, 7)) - 1)} ${getYear(day)}`;
}

/** A pack whose archive is absent is indexed by its months alone. */
export function buildPackSearchIndex(
  packs: Journal['packs'],
  archivedWrappers: Journal['archivedWrappers']
): PackSearchIndex {
  const packsByWord = new Map<string, Set<Pack>>();
  const packSetsByText = new Map<string, Set<Pack>[]>();

  function getPackSet(word: string): Set<Pack> {
    const packSet = packsByWord.get(word) ?? new Set();
    packsByWord.set(word, packSet);
    return packSet;
  }

  function indexText(text: string, pack: Pack): void {
    let packSets = packSetsByText.get(text);
    if (!packSets) {
      packSets = splitIntoFoldedWords(text).map(getPackSet);
      packSetsByText.set(text, packSets);
    }
    for (const packSet of packSets) packSet.add(pack);
  }

  for (const pack of packs) {
    const texts = new Set([getMonthWords(pack.weekStart), getMonthWords(pack.weekEnd)]);
    for (const { tag, flavour, shape } of archivedWrappers[pack.id] ?? []) {
      texts.add(tag).add(flavour).add(SHAPE_WORDS[shape]);
    }
    for (const text of texts) indexText(text, pack);
  }

  const wordFinder = new Fuse([...packsByWord.keys()], {
    useExtendedSearch: true,
    threshold: FUZZY_THRESHOLD,
    includeScore: true,
    shouldSort: false,
  });
  return { packs, packsByWord, wordFinder };
}
