import { createSelector } from 'reselect';

import { getWeekRange } from '@domain/days';
import { getPauseInsights } from '@domain/insights';
import { getPackRange, getResultingPackRange } from '@domain/packRanges';
import { getEndedPauses } from '@domain/pauses';
import { getWeekCounts } from '@domain/weekCountSnapshot';
import { getWeekSections } from '@domain/weekSections';
import { computeWeekSummary, getFavourites } from '@domain/weekSummary';
import {
  countAllWrappers,
  getAllWrappers,
  getAllWrappersInRange,
  getRecentWrappers,
} from '@domain/wrapperHistory';
import type { Day, DayRange } from '@schemas/calendar';
import type { Pack } from '@schemas/pack';
import { getWrapperArchiveKey, parsePackId, parsePauseYear, VOWS_KEY } from '@storage/storageKeys';

import type { JournalState } from './journalState';

// A selector returns the identical value until its inputs change, as `useStore` requires.

function selectField<Field extends keyof JournalState>(
  field: Field
): (state: JournalState) => JournalState[Field] {
  return state => state[field];
}

const selectToday = (state: JournalState): Day => state.now.day;
const selectClearingDay = (state: JournalState): JournalState['settings']['clearingDay'] =>
  state.settings.clearingDay;

const selectWrapperHistory = createSelector(
  [selectField('wrappers'), selectField('packs'), selectField('archivedWrappers')],
  (wrappers, packs, archivedWrappers) => ({ wrappers, packs, archivedWrappers })
);

export const selectCurrentWeekRange = createSelector(
  [selectToday, selectClearingDay],
  getWeekRange
);

export const selectWeekSections = createSelector(
  [
    selectField('wrappers'),
    selectField('packs'),
    selectField('restoredRanges'),
    selectField('firstUseDay'),
    selectClearingDay,
    selectToday,
  ],
  (wrappers, packs, restoredRanges, firstUseDay, clearingDay, today) =>
    getWeekSections({ wrappers, packs, restoredRanges, firstUseDay, clearingDay, today })
);

export const selectRecentWrappers = createSelector(
  [selectWrapperHistory, (_state: JournalState, limit: number) => limit],
  getRecentWrappers
);

/** Includes the wrappers of the current week that are already packed. */
export const selectCurrentWeekSummary = createSelector(
  [selectWrapperHistory, selectCurrentWeekRange, selectField('firstUseDay'), selectToday],
  (history, range, firstUseDay, today) =>
    computeWeekSummary(getAllWrappersInRange(history, range), range, firstUseDay, today)
);

export const selectWeekCounts = createSelector(
  [selectWrapperHistory, selectCurrentWeekRange, selectClearingDay],
  getWeekCounts
);

/** The summary of the pack that `createPack(range)` resolves to. It can be shorter than `range`. */
export const selectPackPreview = createSelector(
  [
    selectWrapperHistory,
    selectField('firstUseDay'),
    (_state: JournalState, range: DayRange) => range.startDay,
    (_state: JournalState, range: DayRange) => range.endDay,
  ],
  (history, firstUseDay, startDay, endDay) => {
    const range = getResultingPackRange({ startDay, endDay }, history.packs);
    return computeWeekSummary(getAllWrappersInRange(history, range), range, firstUseDay);
  }
);

export function selectPack(state: JournalState, packId: string): Pack | undefined {
  return state.packs.find(pack => pack.id === packId);
}

/** `null` until the archive of the pack is loaded, and if it is damaged. */
export const selectPackWeekSummary = createSelector(
  [
    selectPack,
    (state: JournalState, packId: string) => state.archivedWrappers[packId],
    selectField('firstUseDay'),
  ],
  (pack, wrappers, firstUseDay) =>
    pack && wrappers ? computeWeekSummary(wrappers, getPackRange(pack), firstUseDay) : null
);

export function selectIsPackDamaged(state: JournalState, packId: string): boolean {
  return state.damagedKeys.includes(getWrapperArchiveKey(packId));
}

export const selectDamagedHistory = createSelector([selectField('damagedKeys')], keys => ({
  packIds: keys.flatMap(key => parsePackId(key) ?? []),
  pauseYears: keys.flatMap(key => parsePauseYear(key) ?? []),
  areVowsDamaged: keys.includes(VOWS_KEY),
}));

/** The packs of the automatic packing notice that still exist, newest first. */
export const selectAutoPackedPacks = createSelector(
  [selectField('packs'), selectField('autoPackedIds')],
  (packs, ids) => packs.filter(pack => ids.includes(pack.id))
);

/** Covers all data once `isHistoryLoaded` is true. */
export const selectAllTimeFavourites = createSelector(
  [selectField('wrappers'), selectField('archivedWrappers')],
  (wrappers, archivedWrappers) => getFavourites(getAllWrappers({ wrappers, archivedWrappers }))
);

/** Covers all data once `isHistoryLoaded` is true. */
export const selectWrapperCount = createSelector([selectWrapperHistory], countAllWrappers);

/** Covers all data once `isHistoryLoaded` is true. */
export const selectPauseInsights = createSelector(
  [
    selectField('archivedPauses'),
    selectField('unarchivedPauses'),
    selectCurrentWeekRange,
    selectToday,
  ],
  (archivedPauses, unarchivedPauses, currentWeek, today) =>
    getPauseInsights(getEndedPauses({ archivedPauses, unarchivedPauses }), currentWeek, today)
);

/** The text of the vow of today, or an empty string. */
export const selectTodayVow = createSelector(
  [selectField('vows'), selectToday],
  (vows, today) => vows?.find(vow => vow.date === today)?.text ?? ''
);
