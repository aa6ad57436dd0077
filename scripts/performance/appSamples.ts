import assert from 'node:assert/strict';

import { getDistinctTags, getMatchingTags, searchPacks, suggestQueries } from '@domain/packSearch';
import { buildPackSearchIndex } from '@domain/packSearchIndex';
import type { Journal } from '@schemas/journal';
import type { Pack } from '@schemas/pack';
import type { Wrapper, WrapperInput } from '@schemas/wrapper';
import type { KeyValueStorage } from '@services/keyValueStorage';
import { createJournalStore, type JournalStoreApi } from '@store/journalStore';
import {
  selectAllTimeFavourites,
  selectCurrentWeekRange,
  selectCurrentWeekSummary,
  selectPackWeekSummary,
  selectPauseInsights,
  selectTodayVow,
  selectWeekSections,
} from '@store/selectors';
import { createFakeClock } from '@test/fakes/fakeClock';
import { createFakeIdGenerator } from '@test/fakes/fakeIdGenerator';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import { measureMean, measureMilliseconds, type Sample } from './timing';
import { LOCAL_TIME, MISSPELLED_QUERIES, SAVED_WRAPPERS, TYPED_QUERIES } from './workload';

export type ScreenName = 'weekSummary' | 'packList' | 'packDetail' | 'insights';

export interface AppSizes {
  saveBytes: number;
  largestValueBytes: number;
}

/** The rows that the pack list renders at once. Each shows tags. */
const VISIBLE_ROW_COUNT = 12;

function getVisibleArchives(journal: Journal, packs: readonly Pack[]): Wrapper[][] {
  return packs.slice(0, VISIBLE_ROW_COUNT).map(pack => journal.archivedWrappers[pack.id] ?? []);
}

function createStore(storage: KeyValueStorage): JournalStoreApi {
  const clock = createFakeClock(LOCAL_TIME);
  return createJournalStore({ storage, clock, idGenerator: createFakeIdGenerator() });
}

async function saveWrapper(store: JournalStoreApi, input: WrapperInput): Promise<void> {
  const result = await store.getState().createWrapper(input);
  assert(result.ok, 'createWrapper must succeed');
}

/** Each sample uses a new store, so no selector has a cached result for its data. */
export async function sampleAppStorage(
  entries: Record<string, string>
): Promise<Sample<'launch' | 'history' | 'save' | ScreenName>> {
  const store = createStore(createFakeStorage(entries));
  const { getState } = store;

  const launch = await measureMilliseconds(async () => {
    await getState().loadJournal();
    selectWeekSections(getState());
  });
  assert.equal(getState().status, 'ready');

  const oldestPackId = getState().packs.at(-1)?.id ?? '';
  const packDetail = await measureMilliseconds(async () => {
    await getState().loadPackWrappers(oldestPackId);
    assert(selectPackWeekSummary(getState(), oldestPackId), 'the oldest pack must load');
  });
  const weekSummary = await measureMilliseconds(() => selectCurrentWeekSummary(getState()));

  const history = await measureMilliseconds(() => getState().loadHistory());
  assert.deepEqual(getState().damagedKeys, []);

  const packList = await measureMilliseconds(() =>
    getVisibleArchives(getState(), getState().packs).map(getDistinctTags)
  );
  const insights = await measureMilliseconds(() => [
    selectAllTimeFavourites(getState()),
    selectPauseInsights(getState()),
    selectTodayVow(getState()),
  ]);
  const save = await measureMean(SAVED_WRAPPERS, input => saveWrapper(store, input));
  return { launch, history, save, weekSummary, packList, packDetail, insights };
}

export async function sampleAppSearch(
  journal: Journal
): Promise<Sample<'keystroke' | 'suggestion'>> {
  const index = buildPackSearchIndex(journal.packs, journal.archivedWrappers);
  return {
    keystroke: await measureMean(TYPED_QUERIES, query => {
      const { packs, matchedWords } = searchPacks(index, query);
      assert(packs.length > 0, `query "${query}" must have results`);
      return getVisibleArchives(journal, packs).map(wrappers =>
        getMatchingTags(wrappers, matchedWords)
      );
    }),
    suggestion: await measureMean(MISSPELLED_QUERIES, query => {
      searchPacks(index, query);
      assert(suggestQueries(index, query).length > 0, `query "${query}" must have suggestions`);
    }),
  };
}

/** Runs the actions that write the largest values, and counts UTF-8 bytes. */
export async function measureAppSizes(entries: Record<string, string>): Promise<AppSizes> {
  const storage = createFakeStorage(entries);
  const writtenSizes: number[] = [];
  const store = createStore({
    ...storage,
    setItem(key, value) {
      writtenSizes.push(Buffer.byteLength(value));
      return storage.setItem(key, value);
    },
  });
  const { getState } = store;
  await getState().loadJournal();
  await saveWrapper(store, { shape: 'bear', flavour: 'lime', tag: 'park walk' });
  const saveBytes = writtenSizes.reduce((sum, size) => sum + size, 0);

  const results = [
    await getState().saveVow('Savour it slowly'),
    await getState().startPause(3),
    await getState().finishPause('gaveIn'),
    await getState().createPack(selectCurrentWeekRange(getState())),
    await getState().restorePackWrappers(getState().packs.at(-1)?.id ?? ''),
  ];
  assert(
    results.every(result => result.ok),
    'every action must succeed'
  );
  const storedSizes = Object.values(entries).map(value => Buffer.byteLength(value));
  return { saveBytes, largestValueBytes: Math.max(...storedSizes, ...writtenSizes) };
}
