import { getWeekRange, isValidWeekRange } from '@domain/days';
import { findCoveringPack, getOverlappingPacks } from '@domain/packRanges';
import { packRange, removePack, unpackWrappers } from '@domain/packs';
import { getWrappersInRange } from '@domain/wrappers';
import { type Day, type DayRange, dayRangeSchema } from '@schemas/calendar';
import type { Pack } from '@schemas/pack';
import { getWrapperArchiveKey } from '@storage/storageKeys';

import { type ActionResult, createFailure, createSuccess } from '../actionResult';
import { commitJournal } from '../commitJournal';
import { loadPackArchives } from '../historyKeys';
import { getPackIdentityFactory } from '../reconcileJournal';
import { runAction } from '../runAction';
import { selectPack } from '../selectors';
import type { StoreContext } from '../storeContext';

export interface PackSlice {
  /** Packs the range of the current week or of a past section. Resolves to the pack that ends it. */
  createPack: (range: DayRange) => Promise<ActionResult<Pack>>;
  restorePackWrappers: (packId: string) => Promise<ActionResult>;
  /** Deletes the pack and its wrappers, also if its archive is damaged. */
  deletePack: (packId: string) => Promise<ActionResult>;
  /** Loads one archive ahead of the background load, or tries a damaged one again. */
  loadPackWrappers: (packId: string) => Promise<void>;
  dismissAutoPackNotice: () => void;
}

function isPackableRange(range: DayRange, today: Day): boolean {
  return (
    dayRangeSchema.safeParse(range).success && isValidWeekRange(range) && range.endDay <= today
  );
}

export function createPackSlice(context: StoreContext): PackSlice {
  const { getState, setState, queue } = context;

  return {
    createPack: range =>
      runAction(context, ['createPack', range], async () => {
        if (!isPackableRange(range, getState().now.day)) return createFailure('invalidInput');
        await loadPackArchives(context, getOverlappingPacks(getState().packs, range));
        const state = getState();
        const journal = packRange(state, range, getPackIdentityFactory(context));
        const pack = findCoveringPack(journal.packs, range.endDay);
        const isBlocked = journal === state && getWrappersInRange(state.wrappers, range).length > 0;
        if (!pack || isBlocked) return createFailure('damagedData');
        await commitJournal(context, journal);
        return createSuccess(pack);
      }),

    restorePackWrappers: packId =>
      runAction(context, ['restorePackWrappers', packId], async () => {
        const pack = selectPack(getState(), packId);
        if (!pack) return createFailure('notFound');
        await loadPackArchives(context, [pack]);
        const state = getState();
        const wrappers = state.archivedWrappers[packId];
        if (!wrappers) return createFailure('damagedData');
        const currentWeek = getWeekRange(state.now.day, state.settings.clearingDay);
        await commitJournal(context, unpackWrappers(state, pack, wrappers, currentWeek));
        return createSuccess();
      }),

    deletePack: packId =>
      runAction(context, ['deletePack', packId], async () => {
        if (!selectPack(getState(), packId)) return createFailure('notFound');
        await commitJournal(context, removePack(getState(), packId));
        const archiveKey = getWrapperArchiveKey(packId);
        setState({ damagedKeys: getState().damagedKeys.filter(key => key !== archiveKey) });
        return createSuccess();
      }),

    loadPackWrappers: packId =>
      queue.enqueue(async () => {
        const pack = selectPack(getState(), packId);
        if (pack) await loadPackArchives(context, [pack]);
      }),

    dismissAutoPackNotice: () => setState({ autoPackedIds: [] }),
  };
}
