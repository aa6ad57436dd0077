export const MINUTES_PER_HOUR = 60;

/** Converts `HH:mm` to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Adds `hours` to the hour of `minuteOfDay`. The hour wraps at midnight. */
export function shiftHour(minuteOfDay: number, hours: number): number {
  const minutesPerDay = 24 * MINUTES_PER_HOUR;
  return (minuteOfDay + hours * MINUTES_PER_HOUR + minutesPerDay) % minutesPerDay;
}

/** Adds `minutes` to the minute of `minuteOfDay`. The minute wraps without changing the hour. */
export function shiftMinute(minuteOfDay: number, minutes: number): number {
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  return minuteOfDay - minute + ((minute + minutes + MINUTES_PER_HOUR) % MINUTES_PER_HOUR);
}
