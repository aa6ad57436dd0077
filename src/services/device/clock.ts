import { getCalendars } from 'expo-localization';

import { MINUTES_PER_HOUR } from '@schemas/calendar';

import type { Clock } from '../clock';

function createFormatter(timeZone: string | undefined): Intl.DateTimeFormat {
  // Hermes on iOS can reject the device's own zone, such as Asia/Kolkata, until a formatter
  // without `timeZone` has registered it (facebook/hermes#1607).
  new Intl.DateTimeFormat('en-US');

  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
}

/**
 * Reads the time zone from the operating system on every call, because Hermes's `Date` keeps the
 * old offset after a time-zone change until the process restarts (facebook/hermes#1751).
 */
export function createDeviceClock(): Clock {
  const formatterByTimeZone = new Map<string | undefined, Intl.DateTimeFormat>();

  function getFormatter(): Intl.DateTimeFormat {
    const timeZone = getCalendars()[0].timeZone ?? undefined;
    const formatter = formatterByTimeZone.get(timeZone) ?? createFormatter(timeZone);
    formatterByTimeZone.set(timeZone, formatter);
    return formatter;
  }

  return {
    getLocalDateTime(timestamp = Date.now()) {
      const parts = getFormatter().formatToParts(timestamp);
      const { year, month, day, hour, minute } = Object.fromEntries(
        parts.map(part => [part.type, part.value])
      );
      return {
        timestamp,
        day: `${year}-${month}-${day}`,
        // Hermes on Android can write the hour after midnight as 24.
        minuteOfDay: (Number(hour) % 24) * MINUTES_PER_HOUR + Number(minute),
      };
    },
    getMonotonicTime: () => performance.now(),
    uses24HourFormat: () => getCalendars()[0].uses24hourClock ?? false,
  };
}
