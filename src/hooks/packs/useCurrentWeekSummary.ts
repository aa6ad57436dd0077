import { getOverlappingPacks } from '@domain/packRanges';
import type { WeekSummary } from '@domain/weekSummary';
import { useJournalStore } from '@hooks/useJournalStore';
import { useToday } from '@hooks/useToday';
import type { Day } from '@schemas/calendar';
import {
  selectCurrentWeekSummary,
  selectIsPackDamaged,
  selectWeekSections,
} from '@store/selectors';

interface CurrentWeekSummary {
  summary: WeekSummary;
  today: Day;
  /** `summary` lacks the wrappers of a pack whose archive is damaged. */
  hasDamagedPack: boolean;
  canPackCurrentWeek: boolean;
}

export function useCurrentWeekSummary(): CurrentWeekSummary {
  const summary = useJournalStore(selectCurrentWeekSummary);
  return {
    summary,
    today: useToday(),
    canPackCurrentWeek: useJournalStore(state => selectWeekSections(state).canPackCurrentWeek),
    hasDamagedPack: useJournalStore(state =>
      getOverlappingPacks(state.packs, summary.range).some(({ id }) =>
        selectIsPackDamaged(state, id)
      )
    ),
  };
}
