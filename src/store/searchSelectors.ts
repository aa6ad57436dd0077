import { createSelector } from 'reselect';

import { buildPackSearchIndex } from '@domain/packSearchIndex';

import type { JournalState } from './journalState';

export const selectPackSearchIndex = createSelector(
  [(state: JournalState) => state.packs, (state: JournalState) => state.archivedWrappers],
  buildPackSearchIndex
);
