import { shiftHour, shiftMinute } from '@domain/timeOfDay';
import { parseTimeOfDay } from '@schemas/calendar';

test('parseTimeOfDay returns the minutes since midnight', () => {
  expect(parseTimeOfDay('07:05')).toBe(425);
});

test.each([
  ['23:30', 1, '00:30'],
  ['00:30', -1, '23:30'],
  ['18:00', 12, '06:00'],
])('shiftHour moves %s by %d to %s', (time, hours, expected) => {
  expect(shiftHour(parseTimeOfDay(time), hours)).toBe(parseTimeOfDay(expected));
});

test.each([
  ['18:55', 5, '18:00'],
  ['18:00', -5, '18:55'],
  ['18:20', 5, '18:25'],
])('shiftMinute moves %s by %d to %s', (time, minutes, expected) => {
  expect(shiftMinute(parseTimeOfDay(time), minutes)).toBe(parseTimeOfDay(expected));
});
