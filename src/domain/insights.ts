import type { Day, DayPart, DayRange } from '@schemas/calendar';
import type { CravingPause } from '@schemas/cravingPause';

import { countByPart } from './dayParts';
import { addDays, isDayInRange } from './days';
import { getMostFrequentValue } from './frequency';

const FORECAST_DAY_COUNT = 28;

export interface PauseTotals {
  heldCount: number;
  totalCount: number;
}

export interface PauseInsights {
  currentWeek: PauseTotals;
  allTime: PauseTotals;
  /** Covers the last 28 dates. `peakPart` is `null` if they have no pause. */
  forecast: { peakPart: DayPart | null; byPart: Record<DayPart, number> };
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
  const forecastRange = { startDay: addDays(today, 1 - FORECAST_DAY_COUNT), endDay: today };
  const recentPauses = endedPauses.filter(pause => pause.day >= forecastRange.startDay);
  const forecastPauses = recentPauses.filter(pause => isDayInRange(pause.day, forecastRange));
  return {
    currentWeek: countPauses(recentPauses.filter(pause => isDayInRange(pause.day, currentWeek))),
    allTime: countPauses(endedPauses),
    forecast: {
      peakPart: getMostFrequentValue(forecastPauses, 'part', 'startedAt'),
      byPart: countByPart(forecastPauses),
    },
  };
}
