import type { Day, DayRange } from '@schemas/calendar';
import type { PackSummary } from '@schemas/pack';
import type { Flavour, Shape, Wrapper } from '@schemas/wrapper';

import { countByPart } from './dayParts';
import { listDays } from './days';
import { getMostFrequentValue } from './frequency';
import { getWrappersInRange, sortWrappers } from './wrappers';

export interface DaySummary {
  day: Day;
  /** In display order. */
  wrappers: Wrapper[];
  /** The day has no wrapper, is over, and is not before the first use. */
  isEmpty: boolean;
}

/** The fields of a stored pack summary, plus the days. */
export interface WeekSummary extends PackSummary {
  range: DayRange;
  /** Every day of `range`, oldest first. */
  days: DaySummary[];
}

export interface Favourites {
  topShape: Shape | null;
  topFlavour: Flavour | null;
}

export function getFavourites(wrappers: readonly Wrapper[]): Favourites {
  return {
    topShape: getMostFrequentValue(wrappers, 'shape', 'laidAt'),
    topFlavour: getMostFrequentValue(wrappers, 'flavour', 'laidAt'),
  };
}

/**
 * Summarizes the `wrappers` dated in `range`. `today` and later days are never empty. Omit `today`
 * for a pack or its preview, because a pack also counts its own day.
 */
export function computeWeekSummary(
  wrappers: readonly Wrapper[],
  range: DayRange,
  firstUseDay: Day,
  today?: Day
): WeekSummary {
  const weekWrappers = sortWrappers(getWrappersInRange(wrappers, range));
  const days = listDays(range).map(day => {
    const dayWrappers = weekWrappers.filter(wrapper => wrapper.day === day);
    const isCounted = day >= firstUseDay && (today === undefined || day < today);
    return { day, wrappers: dayWrappers, isEmpty: isCounted && dayWrappers.length === 0 };
  });
  return {
    range,
    days,
    count: weekWrappers.length,
    bareDays: days.filter(day => day.isEmpty).length,
    byPart: countByPart(weekWrappers),
    ...getFavourites(weekWrappers),
  };
}

export function computePackSummary(
  wrappers: readonly Wrapper[],
  range: DayRange,
  firstUseDay: Day
): PackSummary {
  const summary = computeWeekSummary(wrappers, range, firstUseDay);
  const { count, bareDays, byPart, topShape, topFlavour } = summary;
  return { count, bareDays, byPart, topShape, topFlavour };
}
