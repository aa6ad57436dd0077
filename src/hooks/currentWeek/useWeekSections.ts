import type { WeekSections } from '@domain/weekSections';
import { useJournalStore } from '@hooks/useJournalStore';
import { selectWeekSections } from '@store/selectors';

export function useWeekSections(): WeekSections {
  return useJournalStore(selectWeekSections);
}
