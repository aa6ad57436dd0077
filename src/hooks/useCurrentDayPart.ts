import { getDayPart } from '@domain/dayParts';
import type { DayPart } from '@schemas/calendar';

import { useJournalStore } from './useJournalStore';

export function useCurrentDayPart(): DayPart {
  return useJournalStore(state => getDayPart(state.now.minuteOfDay));
}
