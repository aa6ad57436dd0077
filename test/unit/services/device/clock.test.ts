import { getCalendars } from 'expo-localization';

import { createDeviceClock } from '@services/device/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setCalendar(timeZone: string, uses24hourClock: boolean | null = true) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone, uses24hourClock, calendar: null, firstWeekday: null }]);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['UTC', '2027-01-11T00:00:00Z', '2027-01-11', 0],
  ['UTC', '2027-01-11T23:59:59Z', '2027-01-11', 1439],
  ['Pacific/Auckland', '2026-12-31T11:30:00Z', '2027-01-01', 30],
  ['America/Los_Angeles', '2027-01-11T01:30:00Z', '2027-01-10', 1050],
  ['Asia/Kolkata', '2027-01-11T06:30:00Z', '2027-01-11', 720],
  ['Europe/Berlin', '2026-10-25T00:30:00Z', '2026-10-25', 150],
  ['Europe/Berlin', '2026-10-25T01:30:00Z', '2026-10-25', 150],
])('in %s, %s is %s at minute %i', (timeZone, instant, day, minuteOfDay) => {
  setCalendar(timeZone);
  const timestamp = Date.parse(instant);

  expect(createDeviceClock().getLocalDateTime(timestamp)).toEqual({ timestamp, day, minuteOfDay });
});

test('the timestamp defaults to the current time', () => {
  setCalendar('UTC');
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-04T05:06:00Z'));

  expect(createDeviceClock().getLocalDateTime()).toMatchObject({
    day: '2027-03-04',
    minuteOfDay: 306,
  });
});

test('a time-zone change applies without a restart', () => {
  const timestamp = Date.parse('2027-01-11T01:30:00Z');
  const clock = createDeviceClock();
  setCalendar('Europe/London');
  clock.getLocalDateTime(timestamp);

  setCalendar('America/New_York');

  expect(clock.getLocalDateTime(timestamp).day).toBe('2027-01-10');
});

test('a second call in the same zone creates no formatter', () => {
  setCalendar('Europe/London');
  const clock = createDeviceClock();
  clock.getLocalDateTime();
  const formatterConstructor = jest.spyOn(Intl, 'DateTimeFormat');

  clock.getLocalDateTime();

  expect(formatterConstructor).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])('uses24HourFormat for the system setting %s is %s', (setting, expected) => {
  setCalendar('UTC', setting);

  expect(createDeviceClock().uses24HourFormat()).toBe(expected);
});
