import { getWeekRange } from '@domain/days';
import { useJournalStore } from '@hooks/useJournalStore';
import { useToday } from '@hooks/useToday';
import type { DayRange, Weekday } from '@schemas/calendar';

interface ClearingDayPreview {
  range: DayRange;
  /** The number of unpacked wrappers dated before `range`. */
  earlierWrapperCount: number;
}

/** Returns a function that computes the current week for a `clearingDay` that is not saved yet. */
export function useClearingDayPreview(): (clearingDay: Weekday) => ClearingDayPreview {
  const today = useToday();
  const wrappers = useJournalStore(state => state.wrappers);

  return clearingDay => {
    const range = getWeekRange(today, clearingDay);
    return {
      range,
      earlierWrapperCount: wrappers.filter(({ day }) => day < range.startDay).length,
    };
  };
}
