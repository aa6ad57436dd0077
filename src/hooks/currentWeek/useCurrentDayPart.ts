import { getDayPart } from '@domain/dayParts';
import { useJournalStore } from '@hooks/useJournalStore';
import type { DayPart } from '@schemas/calendar';

export function useCurrentDayPart(): DayPart {
  return useJournalStore(state => getDayPart(state.now.minuteOfDay));
}
