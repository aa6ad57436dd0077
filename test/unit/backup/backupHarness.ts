import { parseBackup } from '@domain/backup/parseBackup';
import type { Backup } from '@schemas/backup';

import { getValue, type Harness, launchEntries } from '../store/storeHarness';

export const NOW = '2027-01-13T10:00';

export function parseValidBackup(text: string) {
  const result = parseBackup(text);
  if (!result.ok) throw new Error(`Expected a valid backup: ${JSON.stringify(result.error)}`);
  return result.backup;
}

/** Exports the journal and passes it through the file format. */
export async function exportThroughFile(harness: Harness) {
  return parseValidBackup(JSON.stringify(getValue(await harness.state.exportBackup()).backup));
}

export function launchFreshInstall() {
  return launchEntries({}, NOW);
}

export async function importBackup(harness: Harness, backup: Backup) {
  return getValue(await harness.state.importBackup(backup));
}

function sortByKey<Entry>(entries: Entry[], getKey: (entry: Entry) => string) {
  return [...entries].sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
}

/** Returns the journal that a restart finds, independent of the order of its entries. */
export async function readStoredJournal(harness: Harness) {
  await harness.restart();
  const { savedDay, ...backup } = await exportThroughFile(harness);
  return {
    ...backup,
    wrappers: sortByKey(backup.wrappers, ({ id }) => id),
    pauses: sortByKey(backup.pauses, ({ id }) => id),
    vows: sortByKey(backup.vows, ({ date }) => date),
  };
}
