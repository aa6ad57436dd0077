import { type Journal, SCHEMA_VERSION } from '@schemas/journal';

import { getPauseArchiveKey, getWrapperArchiveKey, type LaunchKey, VOWS_KEY } from './storageKeys';
import type { StorageChanges } from './transactionalStorage';

/** For each launch key: the fields of the journal that it holds, and its stored value. */
const LAUNCH_VALUES: Record<
  LaunchKey,
  { fields: (keyof Journal)[]; getValue: (journal: Journal) => unknown }
> = {
  journalMetadata: {
    fields: ['firstUseDay', 'restoredRanges'],
    getValue: ({ firstUseDay, restoredRanges }) => ({
      schemaVersion: SCHEMA_VERSION,
      firstUseDay,
      restoredRanges,
    }),
  },
  settings: { fields: ['settings'], getValue: journal => journal.settings },
  wrappers: { fields: ['wrappers'], getValue: journal => journal.wrappers },
  packs: { fields: ['packs'], getValue: journal => journal.packs },
  pauses: {
    fields: ['runningPause', 'unarchivedPauses'],
    getValue: ({ runningPause, unarchivedPauses }) => unarchivedPauses.concat(runningPause ?? []),
  },
  charms: { fields: ['charms'], getValue: journal => journal.charms },
};

function serializeChangedArchives(
  previous: Record<string, unknown> | undefined,
  next: Record<string, unknown>,
  getKey: (id: string) => string
): Record<string, string> {
  if (previous === next) return {};
  return Object.fromEntries(
    Object.entries(next)
      .filter(([id, value]) => value !== previous?.[id])
      .map(([id, value]) => [getKey(id), JSON.stringify(value)])
  );
}

/**
 * Serializes the values of `journal` that are not identical to those of `previous`. Without
 * `previous` that is every launch key and every loaded history key.
 */
export function serializeJournal(journal: Journal, previous?: Journal): Record<string, string> {
  const entries = {
    ...serializeChangedArchives(
      previous?.archivedWrappers,
      journal.archivedWrappers,
      getWrapperArchiveKey
    ),
    ...serializeChangedArchives(
      previous?.archivedPauses,
      journal.archivedPauses,
      getPauseArchiveKey
    ),
  };
  for (const [key, { fields, getValue }] of Object.entries(LAUNCH_VALUES)) {
    if (!previous || fields.some(field => journal[field] !== previous[field])) {
      entries[key] = JSON.stringify(getValue(journal));
    }
  }
  if (journal.vows && journal.vows !== previous?.vows) {
    entries[VOWS_KEY] = JSON.stringify(journal.vows);
  }
  return entries;
}

/** Returns the writes that turn `previous` into `next`. A removed pack loses its archive key. */
export function getJournalChanges(previous: Journal, next: Journal): StorageChanges {
  const changes: StorageChanges = serializeJournal(next, previous);
  if (next.packs !== previous.packs) {
    const packIds = new Set(next.packs.map(pack => pack.id));
    for (const { id } of previous.packs) {
      if (!packIds.has(id)) changes[getWrapperArchiveKey(id)] = null;
    }
  }
  return changes;
}
