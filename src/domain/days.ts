import moment from 'moment';

import type { Day, DayRange, LocalDateTime, Weekday } from '@schemas/calendar';

const DAYS_PER_WEEK = 7;

/** `Date.parse` reads a date without a time as UTC, and is much faster than moment's parser. */
function parseDay(day: Day): moment.Moment {
  return moment.utc(Date.parse(day));
}

/** `toISOString` writes ASCII digits in every locale, which `format` does not. */
function toDay(date: moment.Moment): Day {
  return date.toISOString().slice(0, 10);
}

export function addDays(day: Day, dayCount: number): Day {
  return toDay(parseDay(day).add(dayCount, 'days'));
}

export function getWeekday(day: Day): Weekday {
  return parseDay(day).day() as Weekday;
}

export function getYear(day: Day): string {
  return day.slice(0, 4);
}

export function toInstant(timestamp: LocalDateTime['timestamp']): string {
  return new Date(timestamp).toISOString();
}

/** Returns the seven days that contain `day` and end on `clearingDay`. */
export function getWeekRange(day: Day, clearingDay: Weekday): DayRange {
  const daysUntilEnd = (clearingDay - getWeekday(day) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return {
    startDay: addDays(day, daysUntilEnd - DAYS_PER_WEEK + 1),
    endDay: addDays(day, daysUntilEnd),
  };
}

export function listDays({ startDay, endDay }: DayRange): Day[] {
  const dayCount = parseDay(endDay).diff(parseDay(startDay), 'days') + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDay, index));
}

/** True if `range` is 1 to 7 days long. */
export function isValidWeekRange({ startDay, endDay }: DayRange): boolean {
  return startDay <= endDay && endDay < addDays(startDay, DAYS_PER_WEEK);
}

export function isDayInRange(day: Day, range: DayRange): boolean {
  return range.startDay <= day && day <= range.endDay;
}

export function isDayReadOnly(day: Day, today: Day): boolean {
  return day < today;
}

/** Orders days and instants, whose code unit order is their time order. */
export function compareAscending(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
