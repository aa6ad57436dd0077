import type { Weekday } from '@schemas/calendar';
import type { JournalStore } from '@store/journalStore';

import { useJournalStore } from './useJournalStore';
import { useSetting } from './useSetting';

interface Onboarding extends Pick<JournalStore, 'completeOnboarding'> {
  savedClearingDay: Weekday;
}

export function useOnboarding(): Onboarding {
  return {
    savedClearingDay: useSetting('clearingDay'),
    completeOnboarding: useJournalStore(state => state.completeOnboarding),
  };
}
