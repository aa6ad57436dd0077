import type { Backup } from '@schemas/backup';
import type { DayRange } from '@schemas/calendar';
import type { CravingPause } from '@schemas/cravingPause';
import type { Journal } from '@schemas/journal';
import type { Pack } from '@schemas/pack';
import type { Vow } from '@schemas/vow';
import type { Wrapper } from '@schemas/wrapper';

import { getYear, isDayInRange } from '../days';
import { findCoveringPack, getPackRange } from '../packRanges';
import type { CreatePackIdentity } from '../packs';
import { getRemainingMilliseconds } from '../pauses';
import { getAllWrappers } from '../wrapperHistory';
import type { BackupBatch } from './backupBatches';
import { getAllPauses, type SkippedHistory } from './buildBackup';
import { mergePacks } from './mergePacks';

/**
 * What the journal had before the restore. Ids are unique within a backup, so one index serves
 * every batch and the restore stays linear.
 */
interface JournalIndex {
  wrapperIds: ReadonlySet<string>;
  pauseIds: ReadonlySet<string>;
  damagedPacks: readonly Pack[];
}

export interface MergeContext {
  backup: Backup;
  index: JournalIndex;
  timestamp: number;
  createIdentity: CreatePackIdentity;
}

/** Every history key must have been read, so that an absent archive means a damaged one. */
export function indexJournal(journal: Journal): JournalIndex {
  return {
    wrapperIds: new Set(getAllWrappers(journal).map(({ id }) => id)),
    pauseIds: new Set(getAllPauses(journal).map(({ id }) => id)),
    damagedPacks: journal.packs.filter(pack => !journal.archivedWrappers[pack.id]),
  };
}

export function getPauseYears(pauses: readonly CravingPause[]): string[] {
  return [...new Set(pauses.map(({ day }) => getYear(day)))].sort();
}

/** Keeps the identity of `entries` if nothing is added, so that their key is not written. */
function appendEntries<Entry>(entries: Entry[], addedEntries: readonly Entry[]): Entry[] {
  return addedEntries.length === 0 ? entries : [...entries, ...addedEntries];
}

function mergeHeader(journal: Journal, backup: Backup): Journal {
  const { settings, firstUseDay, charms } = journal;
  const { lockOn, reminderOn } = settings;
  const missingCharms = backup.charms.filter(charm => !charms.some(({ id }) => id === charm.id));
  return {
    ...journal,
    settings: settings.onboarded
      ? settings
      : { ...backup.settings, onboarded: true, lockOn, reminderOn },
    firstUseDay: backup.firstUseDay < firstUseDay ? backup.firstUseDay : firstUseDay,
    charms: appendEntries(charms, missingCharms),
  };
}

function isSameRange(first: DayRange, second: DayRange): boolean {
  return first.startDay === second.startDay && first.endDay === second.endDay;
}

/** A restored range comes with its wrappers, which reconciliation would otherwise pack. */
function mergeUnpackedWrappers(
  journal: Journal,
  wrappers: readonly Wrapper[],
  { backup, index }: MergeContext
): Journal {
  const missingWrappers = wrappers.filter(
    ({ id, day }) => !index.wrapperIds.has(id) && !findCoveringPack(index.damagedPacks, day)
  );
  const missingRanges = backup.restoredRanges.filter(
    range =>
      missingWrappers.some(({ day }) => isDayInRange(day, range)) &&
      !journal.restoredRanges.some(existingRange => isSameRange(existingRange, range))
  );
  return {
    ...journal,
    wrappers: appendEntries(journal.wrappers, missingWrappers),
    restoredRanges: appendEntries(journal.restoredRanges, missingRanges),
  };
}

/** A running pause resumes if it has time left and no other is running. Otherwise it is abandoned. */
function mergePauses(
  journal: Journal,
  pauses: readonly CravingPause[],
  { index, timestamp }: MergeContext
): Journal {
  const missingPauses = pauses.filter(
    ({ id, day }) => !index.pauseIds.has(id) && getYear(day) in journal.archivedPauses
  );
  if (missingPauses.length === 0) return journal;
  const resumablePause = missingPauses.find(
    pause => pause.outcome === 'running' && getRemainingMilliseconds(pause, timestamp) > 0
  );
  const runningPause = journal.runningPause ?? resumablePause ?? null;
  const endedPauses = missingPauses
    .filter(pause => pause !== runningPause)
    .map((pause): CravingPause =>
      pause.outcome === 'running' ? { ...pause, outcome: 'abandoned' } : pause
    );
  const archivedPauses = Object.fromEntries(
    Object.entries(journal.archivedPauses).map(([year, yearPauses]) => [
      year,
      appendEntries(
        yearPauses,
        endedPauses.filter(({ day }) => day.startsWith(year))
      ),
    ])
  );
  return { ...journal, runningPause, archivedPauses };
}

function mergeVows(journal: Journal, vows: readonly Vow[]): Journal {
  if (!journal.vows || vows.length === 0) return journal;
  const existingDates = new Set(journal.vows.map(({ date }) => date));
  const missingVows = vows.filter(({ date }) => !existingDates.has(date));
  return { ...journal, vows: appendEntries(journal.vows, missingVows) };
}

/**
 * Adds the entries of `batch` that `journal` lacks, with the settings, charms and `firstUseDay` of
 * the backup. Entries that belong in a damaged key are skipped: it may already hold them.
 */
export function mergeBatch(journal: Journal, batch: BackupBatch, context: MergeContext): Journal {
  const { backup, index, createIdentity } = context;
  let result = mergeHeader(journal, backup);
  result = mergePacks(result, batch.packs, index.wrapperIds, createIdentity);
  result = mergeUnpackedWrappers(result, batch.wrappers, context);
  result = mergePauses(result, batch.pauses, context);
  return mergeVows(result, batch.vows);
}

/** Returns the parts of the backup that `mergeBatch` skips. */
export function getUnmergedHistory(
  journal: Journal,
  { backup, index }: MergeContext
): SkippedHistory {
  const wrapperDays = [...new Set(backup.wrappers.map(({ day }) => day))];
  return {
    packRanges: index.damagedPacks
      .map(getPackRange)
      .filter(range => wrapperDays.some(day => isDayInRange(day, range))),
    pauseYears: getPauseYears(backup.pauses).filter(year => !(year in journal.archivedPauses)),
    includesVows: journal.vows === null && backup.vows.length > 0,
  };
}
