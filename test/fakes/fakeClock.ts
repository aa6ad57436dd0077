import type { Clock } from '@services/clock';

export interface FakeClock extends Clock {
  /** Sets the wall time, as `YYYY-MM-DDTHH:mm`, in the clock's time zone. */
  setLocalTime(localTime: string): void;
  advanceMinutes(minutes: number): void;
  /** Keeps the instant, so the wall time changes. */
  setTimeZone(timeZone: string): void;
  set24HourFormat(isEnabled: boolean): void;
}

function createFormat(timeZone: string) {
  // The Swedish locale writes `YYYY-MM-DD HH:mm:ss`.
  return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
}

function getFakeTimerTime() {
  return 'isFake' in Date ? Date.now() : null;
}

/** Stands still under real timers, and advances with Jest's fake timers. */
export function createFakeClock(localTime = '2027-01-11T09:30', timeZone = 'UTC'): FakeClock {
  let format = createFormat(timeZone);
  let uses24HourFormat = true;
  let timestamp = 0;
  let monotonicTime = 0;
  let lastTimerTime = getFakeTimerTime();

  function getTimestamp() {
    const timerTime = getFakeTimerTime();
    if (timerTime !== null && lastTimerTime !== null) timestamp += timerTime - lastTimerTime;
    lastTimerTime = timerTime;
    return timestamp;
  }

  const getWallTime = (instant: number) => new Date(`${format.format(instant).replace(' ', 'T')}Z`);

  function setLocalTime(time: string) {
    const wallTime = Date.parse(`${time}Z`);
    const getOffset = (instant: number) => getWallTime(instant).getTime() - instant;
    timestamp = wallTime - getOffset(wallTime - getOffset(wallTime));
    lastTimerTime = getFakeTimerTime();
  }

  setLocalTime(localTime);

  return {
    getLocalDateTime(instant = getTimestamp()) {
      const wallTime = getWallTime(instant);
      return {
        timestamp: instant,
        day: wallTime.toISOString().slice(0, 10),
        minuteOfDay: wallTime.getUTCHours() * 60 + wallTime.getUTCMinutes(),
      };
    },
    getMonotonicTime: () => monotonicTime,
    uses24HourFormat: () => uses24HourFormat,
    setLocalTime,
    advanceMinutes(minutes) {
      timestamp = getTimestamp() + minutes * 60_000;
      monotonicTime += minutes * 60_000;
    },
    setTimeZone(newTimeZone) {
      format = createFormat(newTimeZone);
    },
    set24HourFormat(isEnabled) {
      uses24HourFormat = isEnabled;
    },
  };
}
