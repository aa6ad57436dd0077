import type { WeekSections } from '@domain/weekSections';
import { selectWeekSections } from '@store/selectors';

import { useJournalStore } from './useJournalStore';

export function useWeekSections(): WeekSections {
  return useJournalStore(selectWeekSections);
}
