import type { DayPart } from '@schemas/calendar';

const MORNING_START_MINUTE = 5 * 60;
const NOON_START_MINUTE = 12 * 60;
const EVENING_START_MINUTE = 17 * 60;
const MINUTES_PER_DAY = 24 * 60;

export function getDayPart(minuteOfDay: number): DayPart {
  if (minuteOfDay < MORNING_START_MINUTE || minuteOfDay >= EVENING_START_MINUTE) return 'evening';
  return minuteOfDay < NOON_START_MINUTE ? 'morning' : 'noon';
}

/** A boundary is the start of a part of the day, or midnight. The result is at least 1. */
export function getMinutesUntilNextBoundary(minuteOfDay: number): number {
  const nextPartStart = [MORNING_START_MINUTE, NOON_START_MINUTE, EVENING_START_MINUTE].find(
    startMinute => startMinute > minuteOfDay
  );
  return (nextPartStart ?? MINUTES_PER_DAY) - minuteOfDay;
}

export function countByPart(items: readonly { part: DayPart }[]): Record<DayPart, number> {
  const counts = { morning: 0, noon: 0, evening: 0 };
  for (const { part } of items) counts[part] += 1;
  return counts;
}
