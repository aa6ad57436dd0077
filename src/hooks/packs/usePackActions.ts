import { useJournalStoreApi } from '@hooks/useJournalStore';
import type { ActionResult } from '@store/actionResult';
import { selectIsPackDamaged } from '@store/selectors';

interface PackActions {
  restoreWrappers: () => Promise<ActionResult>;
  deletePack: () => Promise<ActionResult>;
  /** Reads a damaged archive again. Resolves to true if that succeeded. */
  reloadWrappers: () => Promise<boolean>;
}

export function usePackActions(packId: string): PackActions {
  const { getState } = useJournalStoreApi();
  return {
    restoreWrappers: () => getState().restorePackWrappers(packId),
    deletePack: () => getState().deletePack(packId),
    async reloadWrappers() {
      await getState().loadPackWrappers(packId);
      return !selectIsPackDamaged(getState(), packId);
    },
  };
}
