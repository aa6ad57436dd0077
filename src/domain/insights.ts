import type { Day, DayPart, DayRange } from '@schemas/calendar';
import type { CravingPause } from '@schemas/cravingPause';

import { countByPart } from './dayParts';
import { addDays, isDayInRange } from './days';
import { getMostFrequentValue } from './frequency';

const RECENT_DAY_COUNT = 28;

export interface PauseTotals {
  heldCount: number;
  totalCount: number;
}

export interface PauseInsights {
  currentWeek: PauseTotals;
  allTime: PauseTotals;
  /** Covers the last 28 dates. `peakPart` is `null` if they have no pause. */
  recentPauses: { peakPart: DayPart | null; byPart: Record<DayPart, number> };
}

export function countPauses(pauses: readonly CravingPause[]): PauseTotals {
  return {
    heldCount: pauses.filter(pause => pause.outcome === 'held').length,
    totalCount: pauses.length,
  };
}

export function getPauseInsights(
  endedPauses: readonly CravingPause[],
  currentWeek: DayRange,
  today: Day
): PauseInsights {
  const recentRange = { startDay: addDays(today, 1 - RECENT_DAY_COUNT), endDay: today };
  const candidatePauses = endedPauses.filter(pause => pause.day >= recentRange.startDay);
  const recentPauses = candidatePauses.filter(pause => isDayInRange(pause.day, recentRange));
  return {
    currentWeek: countPauses(candidatePauses.filter(pause => isDayInRange(pause.day, currentWeek))),
    allTime: countPauses(endedPauses),
    recentPauses: {
      peakPart: getMostFrequentValue(recentPauses, 'part', 'startedAt'),
      byPart: countByPart(recentPauses),
    },
  };
}
