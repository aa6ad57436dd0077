import { useEffect } from 'react';

import { getMinutesUntilNextBoundary } from '@domain/dayParts';

import { useJournalStore } from './useJournalStore';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/** Keeps the store's `now` current: on foreground, at midnight and at each day part boundary. */
export function useClockRefresh(): void {
  const { appLifecycle, clock } = useServices();
  const refreshNow = useJournalStore(state => state.refreshNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleRefresh(): void {
      const { minuteOfDay, timestamp } = clock.getLocalDateTime();
      // Wakes every full hour, because a daylight saving change can move the boundary.
      const minuteCount = getMinutesUntilNextBoundary(minuteOfDay) % 60 || 60;
      timer = setTimeout(refreshAndReschedule, minuteCount * MINUTE_MS - (timestamp % MINUTE_MS));
    }

    function refreshAndReschedule(): void {
      clearTimeout(timer);
      void refreshNow();
      scheduleRefresh();
    }

    scheduleRefresh();
    const unsubscribe = appLifecycle.subscribe(state => {
      if (state === 'active') {
        refreshAndReschedule();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock, refreshNow]);
}
