import { updateDerivedFields } from '@domain/journal';
import type { Journal } from '@schemas/journal';
import { getJournalChanges, serializeJournal } from '@storage/journalChanges';

import { pickJournal } from './journalState';
import type { StoreContext } from './storeContext';

export function hasStoredJournal({ transactionalStorage }: StoreContext): boolean {
  return transactionalStorage.getKeys().has('journalMetadata');
}

/**
 * Stores `changes` in one transaction and then puts them in the state. It rejects with the state
 * unchanged if the transaction fails. Load each history key with `loadHistoryKeys` before changing
 * it, or its stored content is overwritten.
 */
export async function commitJournal(
  context: StoreContext,
  changes: Partial<Journal>
): Promise<void> {
  const previous = context.getState();
  const next = updateDerivedFields(
    pickJournal({ ...previous, ...changes }),
    previous.now.timestamp
  );
  const storageChanges = getJournalChanges(previous, next);
  if (Object.keys(storageChanges).length === 0) return;

  await context.transactionalStorage.commit(
    hasStoredJournal(context) ? storageChanges : serializeJournal(next)
  );

  const { newCharmIds } = context.getState();
  const awardedIds = next.charms
    .slice((changes.charms ?? previous.charms).length)
    .map(({ id }) => id);
  context.setState({
    ...next,
    newCharmIds: awardedIds.length > 0 ? [...newCharmIds, ...awardedIds] : newCharmIds,
  });
}
