import { useEffect } from 'react';

import { useJournalStore } from '@hooks/useJournalStore';
import { useServices } from '@hooks/useServices';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_HOUR } from '@schemas/calendar';

/** Keeps the store's `now` current: on foreground, and every full hour, when a day or part begins. */
export function useClockRefresh(): void {
  const { appLifecycle, clock } = useServices();
  const refreshNow = useJournalStore(state => state.refreshNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleRefresh(): void {
      const { minuteOfDay, timestamp } = clock.getLocalDateTime();
      const minuteCount = MINUTES_PER_HOUR - (minuteOfDay % MINUTES_PER_HOUR);
      timer = setTimeout(
        refreshAndReschedule,
        minuteCount * MILLISECONDS_PER_MINUTE - (timestamp % MILLISECONDS_PER_MINUTE)
      );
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
