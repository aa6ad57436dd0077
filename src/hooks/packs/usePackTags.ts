import { getDistinctTags, getMatchingTags } from '@domain/packSearch';
import { useJournalStore } from '@hooks/useJournalStore';
import { selectIsPackDamaged } from '@store/selectors';

interface PackTags {
  /** The tags that contain one of `matchedWords`, or else all tags. Empty until the pack loads. */
  tags: string[];
  hasMatchingTags: boolean;
  isDamaged: boolean;
}

export function usePackTags(packId: string, matchedWords: ReadonlySet<string> | null): PackTags {
  const wrappers = useJournalStore(state => state.archivedWrappers[packId]) ?? [];
  const isDamaged = useJournalStore(state => selectIsPackDamaged(state, packId));
  const matchingTags = matchedWords ? getMatchingTags(wrappers, matchedWords) : [];
  const hasMatchingTags = matchingTags.length > 0;

  return {
    tags: hasMatchingTags ? matchingTags : getDistinctTags(wrappers),
    hasMatchingTags,
    isDamaged,
  };
}
