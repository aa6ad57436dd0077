import type { DayRange } from '@schemas/calendar';
import type { Journal } from '@schemas/journal';
import type { Wrapper } from '@schemas/wrapper';

import { compareAscending, isDayInRange } from './days';
import { getOverlappingPacks } from './packRanges';
import { getWrappersInRange } from './wrappers';

/** Functions of this module see the packed wrappers of loaded archives only. */
export type WrapperHistory = Pick<Journal, 'wrappers' | 'packs' | 'archivedWrappers'>;

export function getAllWrappers(history: Omit<WrapperHistory, 'packs'>): Wrapper[] {
  return history.wrappers.concat(...Object.values(history.archivedWrappers));
}

export function countAllWrappers({ wrappers, archivedWrappers }: WrapperHistory): number {
  return Object.values(archivedWrappers).reduce((sum, { length }) => sum + length, wrappers.length);
}

/** Returns the packed and unpacked wrappers dated in `range`. */
export function getAllWrappersInRange(history: WrapperHistory, range: DayRange): Wrapper[] {
  const packedWrappers = getOverlappingPacks(history.packs, range).flatMap(
    pack => history.archivedWrappers[pack.id] ?? []
  );
  return getWrappersInRange([...packedWrappers, ...history.wrappers], range);
}

/** A pack inside `range` whose archive is absent contributes the count of its summary. */
export function countWrappersInRange(history: WrapperHistory, range: DayRange): number {
  return getOverlappingPacks(history.packs, range)
    .filter(pack => !history.archivedWrappers[pack.id])
    .filter(pack => isDayInRange(pack.weekStart, range) && isDayInRange(pack.weekEnd, range))
    .reduce((sum, pack) => sum + pack.summary.count, getAllWrappersInRange(history, range).length);
}

/** Returns up to `limit` wrappers, latest `laidAt` first. It visits only the newest packs. */
export function getRecentWrappers(history: WrapperHistory, limit: number): Wrapper[] {
  const packedWrappers: Wrapper[] = [];
  for (const pack of history.packs) {
    if (packedWrappers.length >= limit) break;
    packedWrappers.push(...(history.archivedWrappers[pack.id] ?? []));
  }
  // Reversing first puts the later of two wrappers with an equal `laidAt` in front.
  return [...packedWrappers, ...history.wrappers]
    .reverse()
    .sort((first, second) => compareAscending(second.laidAt, first.laidAt))
    .slice(0, limit);
}
