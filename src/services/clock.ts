import type { LocalDateTime } from '@schemas/calendar';

export interface Clock {
  /** Converts `timestamp`, by default the current time, to the device's current time zone. */
  getLocalDateTime(timestamp?: number): LocalDateTime;
  uses24HourFormat(): boolean;
}
