import type { LocalDateTime } from '@schemas/calendar';

export interface Clock {
  /** Converts `timestamp`, by default the current time, to the device's current time zone. */
  getLocalDateTime(timestamp?: number): LocalDateTime;
  /** Milliseconds that a change of the system time does not affect. They may pause in sleep. */
  getMonotonicTime(): number;
  uses24HourFormat(): boolean;
}
