import { formatDayRange, formatTimeOfDay } from '@translations/dateFormats';

test.each([
  ['2027-01-11', '2027-01-17', 'dayMonth', '11 – 17 January'],
  ['2027-01-25', '2027-01-25', 'shortDayMonth', '25 Jan'],
  ['2026-12-28', '2027-01-03', 'shortDayMonth', '28 Dec – 3 Jan'],
  ['2027-03-29', '2027-04-04', 'dayMonthYear', '29 March – 4 April 2027'],
  ['2026-12-28', '2027-01-03', 'shortDayMonthYear', '28 Dec 2026 – 3 Jan 2027'],
])('formatDayRange writes %s to %s in format %s as "%s"', (startDay, endDay, format, expected) => {
  expect(formatDayRange({ startDay, endDay }, format)).toBe(expected);
});

test.each([
  [0, true, '00:00'],
  [0, false, '12:00 am'],
  [18 * 60 + 5, true, '18:05'],
  [18 * 60 + 5, false, '6:05 pm'],
])(
  'formatTimeOfDay writes minute %d with uses24HourFormat %s as "%s"',
  (minute, uses24HourFormat, expected) => {
    expect(formatTimeOfDay(minute, uses24HourFormat)).toBe(expected);
  }
);
