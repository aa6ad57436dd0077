import type { Day } from '@schemas/calendar';

import { useJournalStore } from './useJournalStore';

export function useToday(): Day {
  return useJournalStore(state => state.now.day);
}
