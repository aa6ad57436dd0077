import type { Settings } from '@schemas/settings';

import { useJournalStore } from './useJournalStore';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useJournalStore(state => state.settings[key]);
}
