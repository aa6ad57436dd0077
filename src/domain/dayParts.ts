import { type DayPart, MINUTES_PER_HOUR } from '@schemas/calendar';

const MORNING_START_MINUTE = 5 * MINUTES_PER_HOUR;
const NOON_START_MINUTE = 12 * MINUTES_PER_HOUR;
const EVENING_START_MINUTE = 17 * MINUTES_PER_HOUR;

export function getDayPart(minuteOfDay: number): DayPart {
  if (minuteOfDay < MORNING_START_MINUTE || minuteOfDay >= EVENING_START_MINUTE) return 'evening';
  return minuteOfDay < NOON_START_MINUTE ? 'morning' : 'noon';
}

export function countByPart(items: readonly { part: DayPart }[]): Record<DayPart, number> {
  const counts = { morning: 0, noon: 0, evening: 0 };
  for (const { part } of items) counts[part] += 1;
  return counts;
}
