import moment from 'moment';

import { addDays, getWeekRange, isDayReadOnly, listDays } from '@domain/days';

describe('getWeekRange', () => {
  test.each([
    ['2027-01-11', 0, '2027-01-11', '2027-01-17'],
    ['2027-01-17', 0, '2027-01-11', '2027-01-17'],
    ['2027-01-12', 3, '2027-01-07', '2027-01-13'],
    ['2027-01-10', 6, '2027-01-10', '2027-01-16'],
    ['2027-01-01', 0, '2026-12-28', '2027-01-03'],
  ] as const)(
    'puts %s, with clearing day %i, in %s to %s',
    (day, clearingDay, startDay, endDay) => {
      expect(getWeekRange(day, clearingDay)).toEqual({ startDay, endDay });
    }
  );
});

describe('listDays', () => {
  test('returns seven distinct days across the end of daylight saving time', () => {
    expect(listDays({ startDay: '2026-10-22', endDay: '2026-10-28' })).toEqual(
      [22, 23, 24, 25, 26, 27, 28].map(date => `2026-10-${date}`)
    );
  });
});

describe('addDays', () => {
  afterEach(() => {
    moment.locale('en');
  });

  test('reaches a leap day', () => {
    expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  });

  test('returns ASCII digits under a locale with other digits', () => {
    jest.requireActual('moment/locale/hi');
    moment.locale('hi');
    expect(addDays('2027-01-11', 1)).toBe('2027-01-12');
  });
});

describe('isDayReadOnly', () => {
  test.each([
    ['2027-01-10', true],
    ['2027-01-11', false],
    ['2027-01-12', false],
  ])('on 2027-01-11, returns for %s: %s', (day, expected) => {
    expect(isDayReadOnly(day, '2027-01-11')).toBe(expected);
  });
});
