import { useEffect } from 'react';

import { useJournalStore } from '@hooks/useJournalStore';

/** Starts reading the archive after the first frame. */
export function useHistoryLoading(): void {
  const loadHistory = useJournalStore(state => state.loadHistory);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => void loadHistory());
    return () => cancelAnimationFrame(frameId);
  }, [loadHistory]);
}
