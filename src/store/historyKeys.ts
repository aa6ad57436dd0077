import { getWeekRange } from '@domain/days';
import { getOverlappingPacks } from '@domain/packRanges';
import type { Weekday } from '@schemas/calendar';
import type { Pack } from '@schemas/pack';
import { type HistoryValues, readHistoryKey } from '@storage/journalReader';
import { getWrapperArchiveKey, parsePackId, parsePauseYear, VOWS_KEY } from '@storage/storageKeys';

import type { JournalState } from './journalState';
import type { StoreContext } from './storeContext';

export interface HistoryRead {
  key: string;
  /** `null` if the key is damaged. */
  values: HistoryValues | null;
}

function isKeyLoaded(state: JournalState, key: string): boolean {
  const packId = parsePackId(key);
  if (packId !== null) return packId in state.archivedWrappers;
  const year = parsePauseYear(key);
  return year === null ? state.vows !== null : year in state.archivedPauses;
}

/** Lists the history keys that are neither loaded nor damaged, newest first within each kind. */
export function getUnreadHistoryKeys({ getState, transactionalStorage }: StoreContext): string[] {
  const state = getState();
  const pauseKeys = [...transactionalStorage.getKeys()].filter(key => parsePauseYear(key) !== null);
  return [
    VOWS_KEY,
    ...pauseKeys.sort().reverse(),
    ...state.packs.map(pack => getWrapperArchiveKey(pack.id)),
  ].filter(key => !isKeyLoaded(state, key) && !state.damagedKeys.includes(key));
}

/** True if `values` hold an archive whose length differs from the count of its pack. */
function hasCountMismatch({ packs }: JournalState, values: HistoryValues): boolean {
  return Object.entries(values.archivedWrappers ?? {}).some(
    ([packId, wrappers]) => packs.find(({ id }) => id === packId)?.summary.count !== wrappers.length
  );
}

export async function readHistory(context: StoreContext, key: string): Promise<HistoryRead> {
  const values = await readHistoryKey(context.transactionalStorage, key).catch(() => null);
  return { key, values: values && !hasCountMismatch(context.getState(), values) ? values : null };
}

function mergeArchives<Archives extends object>(
  current: Archives,
  added: (Archives | undefined)[]
): Archives {
  return added.some(Boolean) ? (Object.assign({}, current, ...added) as Archives) : current;
}

/** Puts `reads` in the state with one notification. An unaffected field keeps its identity. */
export function applyHistoryReads(context: StoreContext, reads: readonly HistoryRead[]): void {
  if (reads.length === 0) return;
  const state = context.getState();
  const values = reads.flatMap(read => read.values ?? []);
  context.setState({
    vows: values.find(value => value.vows)?.vows ?? state.vows,
    archivedWrappers: mergeArchives(
      state.archivedWrappers,
      values.map(value => value.archivedWrappers)
    ),
    archivedPauses: mergeArchives(
      state.archivedPauses,
      values.map(value => value.archivedPauses)
    ),
    damagedKeys: [
      ...state.damagedKeys.filter(key => !reads.some(read => read.key === key)),
      ...reads.filter(read => !read.values).map(read => read.key),
    ],
  });
}

/**
 * Loads those `keys` that are not in the state, and tries damaged ones again. It never rejects: a
 * damaged key stays absent from the state. Call it from a task of the queue.
 */
export async function loadHistoryKeys(
  context: StoreContext,
  keys: readonly string[]
): Promise<void> {
  const reads: HistoryRead[] = [];
  for (const key of new Set(keys)) {
    if (!isKeyLoaded(context.getState(), key)) reads.push(await readHistory(context, key));
  }
  applyHistoryReads(context, reads);
}

export function loadPackArchives(context: StoreContext, packs: readonly Pack[]): Promise<void> {
  return loadHistoryKeys(
    context,
    packs.map(pack => getWrapperArchiveKey(pack.id))
  );
}

/** The count and the summary of the current week include its packed wrappers. */
export function loadCurrentWeekArchives(
  context: StoreContext,
  clearingDay: Weekday
): Promise<void> {
  const { packs, now } = context.getState();
  return loadPackArchives(context, getOverlappingPacks(packs, getWeekRange(now.day, clearingDay)));
}
