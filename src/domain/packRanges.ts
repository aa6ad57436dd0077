import type { Day, DayRange } from '@schemas/calendar';
import type { Pack } from '@schemas/pack';

import { listDays } from './days';

export interface DayRun<Match> {
  range: DayRange;
  match: Match;
}

export function getPackRange(pack: Pack): DayRange {
  return { startDay: pack.weekStart, endDay: pack.weekEnd };
}

export function findCoveringPack(packs: readonly Pack[], day: Day): Pack | undefined {
  return packs.find(pack => pack.weekStart <= day && day <= pack.weekEnd);
}

export function getOverlappingPacks(packs: readonly Pack[], range: DayRange): Pack[] {
  return packs.filter(pack => pack.weekEnd >= range.startDay && pack.weekStart <= range.endDay);
}

/** Splits `range` into maximal runs of days for which `getMatch` returns the identical value. */
export function splitIntoRuns<Match>(
  range: DayRange,
  getMatch: (day: Day) => Match
): DayRun<Match>[] {
  const runs: DayRun<Match>[] = [];
  for (const day of listDays(range)) {
    const match = getMatch(day);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.match === match) lastRun.range.endDay = day;
    else runs.push({ range: { startDay: day, endDay: day }, match });
  }
  return runs;
}

/** The `match` of a run is the pack that covers it, if any. */
export function splitByPacks(range: DayRange, packs: readonly Pack[]): DayRun<Pack | undefined>[] {
  const overlappingPacks = getOverlappingPacks(packs, range);
  return splitIntoRuns(range, day => findCoveringPack(overlappingPacks, day));
}

/** The range of the pack that covers the last day of `range` once `range` is packed. */
export function getResultingPackRange(range: DayRange, packs: readonly Pack[]): DayRange {
  const lastRun = splitByPacks(range, packs).at(-1);
  return lastRun?.match ? getPackRange(lastRun.match) : (lastRun?.range ?? range);
}
