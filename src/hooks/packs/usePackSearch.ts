import { useDeferredValue, useState } from 'react';

import { searchPacks, suggestQueries, type PackSearchResult } from '@domain/packSearch';
import { useJournalStore } from '@hooks/useJournalStore';
import type { Pack } from '@schemas/pack';
import { selectPackSearchIndex } from '@store/searchSelectors';

interface PackSearch {
  allPacks: readonly Pack[];
  query: string;
  setQuery: (query: string) => void;
  /** Builds the index, so that the first keystroke does not wait for it. */
  prepareSearch: () => void;
  /** `null` while the query is blank. */
  result: PackSearchResult | null;
  suggestedQueries: string[];
  /** False while archives that could match are still loading. */
  isResultComplete: boolean;
}

export function usePackSearch(): PackSearch {
  const [query, setQuery] = useState('');
  const [isPrepared, setIsPrepared] = useState(false);
  const deferredQuery = useDeferredValue(query.trim());
  const hasQuery = deferredQuery !== '';
  const allPacks = useJournalStore(state => state.packs);
  const isResultComplete = useJournalStore(state => state.isHistoryLoaded);
  const index = useJournalStore(state =>
    isPrepared || hasQuery ? selectPackSearchIndex(state) : null
  );
  const result = index && hasQuery ? searchPacks(index, deferredQuery) : null;

  return {
    allPacks,
    query,
    setQuery,
    prepareSearch: () => setIsPrepared(true),
    result,
    suggestedQueries:
      index && result?.packs.length === 0 ? suggestQueries(index, deferredQuery) : [],
    isResultComplete,
  };
}
