import { useEffect } from 'react';

import { areArchivesLoadedInRange } from '@domain/weekCountSnapshot';
import { useJournalStoreApi } from '@hooks/useJournalStore';
import { useServices } from '@hooks/useServices';
import type { WeekCountPublisher, WeekCountSnapshot } from '@services/weekCountPublisher';
import type { JournalState } from '@store/journalState';
import { selectCurrentWeekRange } from '@store/selectors';

import { useWeekCountSnapshotReader } from './useWeekCountSnapshotReader';

/** False while this week's count would miss the wrappers of an archive that has yet to load. */
function isSnapshotComplete(state: JournalState): boolean {
  return (
    state.settings.lockOn ||
    state.isHistoryLoaded ||
    areArchivesLoadedInRange(state, selectCurrentWeekRange(state))
  );
}

/** After a failed write the old snapshot is deleted: it may hold a count that the lock now hides. */
async function replaceSnapshot(
  publisher: WeekCountPublisher,
  snapshot: WeekCountSnapshot | null
): Promise<void> {
  if (snapshot) {
    await publisher.publishSnapshot(snapshot).catch(() => publisher.deleteSnapshot());
  } else {
    await publisher.deleteSnapshot();
  }
}

/** Keeps the voice assistant's and the watch's snapshot equal to the journal. */
export function useWeekCountPublishing(): void {
  const { appLifecycle, weekCountPublisher } = useServices();
  const store = useJournalStoreApi();
  const readSnapshot = useWeekCountSnapshotReader();

  useEffect(() => {
    let publishedJson: string | null = null;

    function publishIfChanged(): void {
      const state = store.getState();
      const snapshot = state.settings.onboarded ? readSnapshot() : null;
      const json = JSON.stringify(snapshot);
      if (json !== publishedJson && isSnapshotComplete(state)) {
        publishedJson = json;
        replaceSnapshot(weekCountPublisher, snapshot).catch(() => {
          // The journal itself is saved, and the next foreground publishes again.
        });
      }
    }

    publishIfChanged();
    const unsubscribeFromStore = store.subscribe(publishIfChanged);
    const unsubscribeFromLifecycle = appLifecycle.subscribe(lifecycleState => {
      if (lifecycleState === 'active') {
        publishedJson = null;
        publishIfChanged();
      }
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
    };
  }, [appLifecycle, readSnapshot, store, weekCountPublisher]);
}
