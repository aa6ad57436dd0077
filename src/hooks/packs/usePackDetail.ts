import { useEffect, useState } from 'react';

import type { WeekSummary } from '@domain/weekSummary';
import { useJournalStore } from '@hooks/useJournalStore';
import type { Pack } from '@schemas/pack';
import { selectIsPackDamaged, selectPack, selectPackWeekSummary } from '@store/selectors';

interface PackDetail {
  pack: Pack | undefined;
  /** `null` while the archive is loading, and if it is damaged. */
  summary: WeekSummary | null;
  isDamaged: boolean;
}

/** Keeps its last result after the pack is removed, so that the screen is intact as it closes. */
export function usePackDetail(packId: string): PackDetail {
  const pack = useJournalStore(state => selectPack(state, packId));
  const summary = useJournalStore(state => selectPackWeekSummary(state, packId));
  const isDamaged = useJournalStore(state => selectIsPackDamaged(state, packId));
  const loadPackWrappers = useJournalStore(state => state.loadPackWrappers);
  const [detail, setDetail] = useState<PackDetail>({ pack, summary, isDamaged });

  const hasChanged =
    pack !== detail.pack || summary !== detail.summary || isDamaged !== detail.isDamaged;
  if (pack && hasChanged) {
    setDetail({ pack, summary, isDamaged });
  }

  useEffect(() => {
    void loadPackWrappers(packId);
  }, [loadPackWrappers, packId]);

  return detail;
}
