import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@schemas/calendar';

/** Adds `hours` to the hour of `minuteOfDay`. The hour wraps at midnight. */
export function shiftHour(minuteOfDay: number, hours: number): number {
  return (minuteOfDay + hours * MINUTES_PER_HOUR + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Adds `minutes` to the minute of `minuteOfDay`. The minute wraps without changing the hour. */
export function shiftMinute(minuteOfDay: number, minutes: number): number {
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  return minuteOfDay - minute + ((minute + minutes + MINUTES_PER_HOUR) % MINUTES_PER_HOUR);
}
