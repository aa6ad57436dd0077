import type { DayRange } from '@schemas/calendar';
import type { Journal } from '@schemas/journal';
import type { Pack } from '@schemas/pack';
import type { Wrapper } from '@schemas/wrapper';

import { addDays, compareAscending, isDayInRange } from './days';
import { getPackRange, splitByPacks } from './packRanges';
import { computePackSummary } from './weekSummary';
import { getWrappersInRange, getWrappersOutsideRange } from './wrappers';

/** Supplies the fields of a new pack that depend on the environment. */
export type CreatePackIdentity = () => Pick<Pack, 'id' | 'tiedAt'>;

/** Newest first, which is the order of `Journal.packs`. */
export function sortPacks(packs: readonly Pack[]): Pack[] {
  return [...packs].sort((first, second) => compareAscending(second.weekStart, first.weekStart));
}

/** Adds or replaces a pack, so that it holds exactly `wrappers`, and computes its summary. */
export function putPack(
  journal: Journal,
  { id, weekStart, weekEnd, tiedAt }: Omit<Pack, 'summary'>,
  wrappers: readonly Wrapper[]
): Journal {
  const range = { startDay: weekStart, endDay: weekEnd };
  const summary = computePackSummary(wrappers, range, journal.firstUseDay);
  return {
    ...journal,
    packs: sortPacks([
      { id, weekStart, weekEnd, tiedAt, summary },
      ...journal.packs.filter(pack => pack.id !== id),
    ]),
    archivedWrappers: {
      ...journal.archivedWrappers,
      [id]: wrappers.map(wrapper => ({ ...wrapper, packId: id })),
    },
  };
}

/** The wrappers stay unpacked if the archive of `pack` is absent from `journal`. */
export function addWrappersToPack(journal: Journal, pack: Pack, range: DayRange): Journal {
  const packedWrappers = journal.archivedWrappers[pack.id];
  const addedWrappers = getWrappersInRange(journal.wrappers, range);
  if (!packedWrappers || addedWrappers.length === 0) return journal;
  return {
    ...putPack(journal, pack, [...packedWrappers, ...addedWrappers]),
    wrappers: getWrappersOutsideRange(journal.wrappers, range),
  };
}

/**
 * Moves each unpacked wrapper of `range` to the pack that covers its date, or to a new pack for
 * its run of uncovered days. The run that ends `range` gets a pack even if it is empty.
 */
export function packRange(
  journal: Journal,
  range: DayRange,
  createIdentity: CreatePackIdentity
): Journal {
  return splitByPacks(range, journal.packs).reduce((result, { range: run, match: pack }) => {
    if (pack) return addWrappersToPack(result, pack, run);
    const wrappers = getWrappersInRange(result.wrappers, run);
    if (wrappers.length === 0 && run.endDay !== range.endDay) return result;
    const newPack = { ...createIdentity(), weekStart: run.startDay, weekEnd: run.endDay };
    return {
      ...putPack(result, newPack, wrappers),
      wrappers: getWrappersOutsideRange(result.wrappers, run),
    };
  }, journal);
}

export function removePack(journal: Journal, packId: string): Journal {
  const archivedWrappers = { ...journal.archivedWrappers };
  delete archivedWrappers[packId];
  return { ...journal, packs: journal.packs.filter(pack => pack.id !== packId), archivedWrappers };
}

/** Replaces `pack` with its `wrappers`. Its dates before `currentWeek` become a restored range. */
export function unpackWrappers(
  journal: Journal,
  pack: Pack,
  wrappers: readonly Wrapper[],
  currentWeek: DayRange
): Journal {
  const restoredRange = getPackRange(pack);
  if (pack.weekEnd >= currentWeek.startDay) {
    restoredRange.endDay = addDays(currentWeek.startDay, -1);
  }
  return removeEmptyRestoredRanges({
    ...removePack(journal, pack.id),
    wrappers: [...journal.wrappers, ...wrappers.map(wrapper => ({ ...wrapper, packId: null }))],
    restoredRanges:
      pack.weekStart < currentWeek.startDay
        ? [restoredRange, ...journal.restoredRanges]
        : journal.restoredRanges,
  });
}

export function removeEmptyRestoredRanges(journal: Journal): Journal {
  const restoredRanges = journal.restoredRanges.filter(range =>
    journal.wrappers.some(wrapper => isDayInRange(wrapper.day, range))
  );
  return restoredRanges.length === journal.restoredRanges.length
    ? journal
    : { ...journal, restoredRanges };
}
