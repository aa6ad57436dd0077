import { z } from 'zod';

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export const DAY_PARTS = ['morning', 'noon', 'evening'] as const;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** A local calendar date as ASCII `YYYY-MM-DD`. String order equals date order. */
export const daySchema = z.iso.date();
/** An instant in UTC, as written by `Date.prototype.toISOString`. String order equals time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });
/** A 24-hour time of day as `HH:mm`. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const dayPartSchema = z.enum(DAY_PARTS);
/** 0 is Sunday and 6 is Saturday. */
export const weekdaySchema = z.literal(WEEKDAYS);
/** Both `startDay` and `endDay` are inside the range. */
export const dayRangeSchema = z.object({ startDay: daySchema, endDay: daySchema });

export type Day = z.infer<typeof daySchema>;
export type DayPart = z.infer<typeof dayPartSchema>;
export type Weekday = z.infer<typeof weekdaySchema>;
export type DayRange = z.infer<typeof dayRangeSchema>;

export interface LocalDateTime {
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  day: Day;
  /** Minutes since local midnight, from 0 to 1439. */
  minuteOfDay: number;
}

/** Converts a value of `timeOfDaySchema` to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}
