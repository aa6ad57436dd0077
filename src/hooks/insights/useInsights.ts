import type { PauseInsights } from '@domain/insights';
import { useJournalStore } from '@hooks/useJournalStore';
import type { Wrapper } from '@schemas/wrapper';
import {
  selectAllTimeFavourites,
  selectDamagedHistory,
  selectPauseInsights,
  selectWrapperCount,
} from '@store/selectors';

export interface FavouriteSummary {
  /** `null` if the journal has no wrapper. */
  wrapper: Pick<Wrapper, 'shape' | 'flavour'> | null;
  wrapperCount: number;
}

interface Insights {
  /** `null` while the history is loading. */
  favourites: FavouriteSummary | null;
  /** `null` while the history is loading. */
  pauses: PauseInsights | null;
  isHistoryDamaged: boolean;
}

export function useInsights(): Insights {
  const topValues = useJournalStore(state =>
    state.isHistoryLoaded ? selectAllTimeFavourites(state) : null
  );
  const pauses = useJournalStore(state =>
    state.isHistoryLoaded ? selectPauseInsights(state) : null
  );
  const wrapperCount = useJournalStore(selectWrapperCount);
  const { packIds, pauseYears } = useJournalStore(selectDamagedHistory);
  const { topShape: shape, topFlavour: flavour } = topValues ?? {};

  return {
    favourites: topValues && {
      wrapper: shape && flavour ? { shape, flavour } : null,
      wrapperCount,
    },
    pauses,
    isHistoryDamaged: packIds.length > 0 || pauseYears.length > 0,
  };
}
