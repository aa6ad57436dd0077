import { getDayPart, getMinutesUntilNextBoundary } from '@domain/dayParts';

const parseMinuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

test.each([
  ['00:00', 'evening'],
  ['04:59', 'evening'],
  ['05:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'noon'],
  ['16:59', 'noon'],
  ['17:00', 'evening'],
  ['23:59', 'evening'],
])('getDayPart maps %s to %s', (time, expectedPart) => {
  expect(getDayPart(parseMinuteOfDay(time))).toBe(expectedPart);
});

test.each([
  ['00:00', 300],
  ['04:59', 1],
  ['05:00', 420],
  ['12:00', 300],
  ['17:00', 420],
  ['23:59', 1],
])('getMinutesUntilNextBoundary at %s is %i', (time, expectedMinutes) => {
  expect(getMinutesUntilNextBoundary(parseMinuteOfDay(time))).toBe(expectedMinutes);
});
