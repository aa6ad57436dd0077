import moment from 'moment';

import type { Day, DayRange, Weekday } from '@schemas/calendar';

const DAY_PATTERNS = {
  weekday: 'dddd',
  shortWeekday: 'ddd',
  dayOfMonth: 'Do',
  dayMonth: 'D MMMM',
  shortDayMonth: 'D MMM',
  dayMonthYear: 'D MMMM YYYY',
  shortDayMonthYear: 'D MMM YYYY',
  weekdayDay: 'dddd D',
  weekdayDayMonth: 'dddd D MMMM',
  monthYear: 'MMMM YYYY',
};

type DayFormat = keyof typeof DAY_PATTERNS;
type DayRangeFormat = 'dayMonth' | 'shortDayMonth' | 'dayMonthYear' | 'shortDayMonthYear';

export function formatDay(day: Day, format: DayFormat): string {
  return moment.utc(day).format(DAY_PATTERNS[format]);
}

/** Writes a shared month or year once: "11 – 17 Jan", "28 Dec – 3 Jan". */
export function formatDayRange({ startDay, endDay }: DayRange, format: DayRangeFormat): string {
  const endText = formatDay(endDay, format);
  if (startDay === endDay) {
    return endText;
  }
  const start = moment.utc(startDay);
  const end = moment.utc(endDay);
  const pattern = DAY_PATTERNS[format];
  if (start.isSame(end, 'month')) {
    return `${start.date()} – ${endText}`;
  }
  const startPattern = start.isSame(end, 'year') ? pattern.replace(' YYYY', '') : pattern;
  return `${start.format(startPattern)} – ${endText}`;
}

export function formatWeekday(weekday: Weekday, format: 'weekday' | 'shortWeekday'): string {
  return format === 'weekday' ? moment.weekdays(weekday) : moment.weekdaysShort(weekday);
}

export function formatTimeOfDay(minuteOfDay: number, uses24HourFormat: boolean): string {
  return moment
    .utc(0)
    .add(minuteOfDay, 'minutes')
    .format(uses24HourFormat ? 'HH:mm' : 'h:mm a');
}
