import type { DayRange } from '@schemas/calendar';

export interface WeekCount extends DayRange {
  count: number;
  spokenLine: string;
}

/** What the voice assistant and the watch know while the app is closed. It holds no tags. */
export interface WeekCountSnapshot {
  isLocked: boolean;
  weeks: WeekCount[];
  /** The line to speak when no entry of `weeks` contains today. */
  fallbackLine: string;
}

export interface WeekCountPublisher {
  publishSnapshot(snapshot: WeekCountSnapshot): Promise<void>;
  deleteSnapshot(): Promise<void>;
}
