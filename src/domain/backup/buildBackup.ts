import {
  type Backup,
  BACKUP_COLLECTIONS,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type EntryCounts,
} from '@schemas/backup';
import type { Day, DayRange } from '@schemas/calendar';
import type { CravingPause } from '@schemas/cravingPause';
import type { Journal } from '@schemas/journal';

import { getEndedPauses } from '../pauses';
import { getAllWrappers } from '../wrapperHistory';

/** The parts of the history that a backup or a restore skipped, because their keys are damaged. */
export interface SkippedHistory {
  packRanges: DayRange[];
  pauseYears: string[];
  includesVows: boolean;
}

export function hasSkippedHistory(skipped: SkippedHistory): boolean {
  return skipped.packRanges.length > 0 || skipped.pauseYears.length > 0 || skipped.includesVows;
}

export function getAllPauses(journal: Journal): CravingPause[] {
  return getEndedPauses(journal).concat(journal.runningPause ?? []);
}

/** A pack whose archive is absent from `journal` is omitted, so that it never restores as empty. */
export function buildBackup(journal: Journal, savedDay: Day): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    savedDay,
    firstUseDay: journal.firstUseDay,
    settings: journal.settings,
    restoredRanges: journal.restoredRanges,
    wrappers: getAllWrappers(journal),
    packs: journal.packs.flatMap(pack => {
      const wrappers = journal.archivedWrappers[pack.id];
      return wrappers ? { ...pack, wrapperIds: wrappers.map(({ id }) => id) } : [];
    }),
    pauses: getAllPauses(journal),
    vows: journal.vows ?? [],
    charms: journal.charms,
  };
}

export function countEntries({ wrappers, packs, pauses, vows, charms }: Backup): EntryCounts {
  return {
    wrappers: wrappers.length,
    packs: packs.length,
    pauses: pauses.length,
    vows: vows.length,
    charms: charms.length,
  };
}

export function subtractCounts(counts: EntryCounts, previousCounts: EntryCounts): EntryCounts {
  const differences = { ...counts };
  for (const collection of BACKUP_COLLECTIONS)
    differences[collection] -= previousCounts[collection];
  return differences;
}
