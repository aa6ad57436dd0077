import { useTranslation } from 'react-i18next';

import { createWeekCountSnapshot } from '@domain/weekCountSnapshot';
import { useJournalStoreApi } from '@hooks/useJournalStore';
import type { WeekCountSnapshot } from '@services/weekCountPublisher';
import { selectWeekCounts } from '@store/selectors';

/** Returns a function that reads the store when called, so the caller never renders on a save. */
export function useWeekCountSnapshotReader(): () => WeekCountSnapshot {
  const { t } = useTranslation();
  const store = useJournalStoreApi();

  return () => {
    const state = store.getState();
    return createWeekCountSnapshot({
      weekCounts: selectWeekCounts(state),
      isLocked: state.settings.lockOn,
      lockedLine: t('voice.locked'),
      formatCountLine: count => t('voice.weekCount', { count }),
    });
  };
}
