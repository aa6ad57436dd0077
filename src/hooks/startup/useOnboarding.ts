import { useJournalStore } from '@hooks/useJournalStore';
import { useSetting } from '@hooks/useSetting';
import type { Weekday } from '@schemas/calendar';
import type { JournalStore } from '@store/journalStore';

interface Onboarding extends Pick<JournalStore, 'completeOnboarding'> {
  savedClearingDay: Weekday;
}

export function useOnboarding(): Onboarding {
  return {
    savedClearingDay: useSetting('clearingDay'),
    completeOnboarding: useJournalStore(state => state.completeOnboarding),
  };
}
