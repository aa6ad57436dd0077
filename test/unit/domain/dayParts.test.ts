import { getDayPart } from '@domain/dayParts';
import { parseTimeOfDay } from '@schemas/calendar';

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
  expect(getDayPart(parseTimeOfDay(time))).toBe(expectedPart);
});
