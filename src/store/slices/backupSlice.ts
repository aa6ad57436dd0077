import { splitIntoBatches } from '@domain/backup/backupBatches';
import {
  buildBackup,
  countEntries,
  type SkippedHistory,
  subtractCounts,
} from '@domain/backup/buildBackup';
import {
  getPauseYears,
  getUnmergedHistory,
  indexJournal,
  mergeBatch,
  type MergeContext,
} from '@domain/backup/mergeBackup';
import { getPackRange } from '@domain/packRanges';
import type { Backup, EntryCounts } from '@schemas/backup';
import { getPauseArchiveKey } from '@storage/storageKeys';

import { type ActionResult, createSuccess } from '../actionResult';
import { commitJournal } from '../commitJournal';
import { getUnreadHistoryKeys, loadHistoryKeys } from '../historyKeys';
import { getPackIdentityFactory, reconcileJournal } from '../reconcileJournal';
import { runAction } from '../runAction';
import { selectDamagedHistory } from '../selectors';
import type { StoreContext } from '../storeContext';

interface ExportReport {
  backup: Backup;
  skipped: SkippedHistory;
}

export interface ImportReport {
  addedCounts: EntryCounts;
  skipped: SkippedHistory;
}

export interface BackupSlice {
  exportBackup: () => Promise<ActionResult<ExportReport>>;
  /**
   * Adds what the journal lacks of a validated `backup`, in one transaction per batch. After a
   * failure the earlier batches stay, and a repeated call completes the restore.
   */
  importBackup: (
    backup: Backup,
    onProgress?: (completedFraction: number) => void
  ) => Promise<ActionResult<ImportReport>>;
}

export function createBackupSlice(context: StoreContext): BackupSlice {
  const { getState } = context;
  const buildCurrentBackup = (): Backup => buildBackup(getState(), getState().now.day);

  /** Also reads damaged keys again, because a failed read may have been temporary. */
  function loadWholeHistory(): Promise<void> {
    return loadHistoryKeys(context, [...getUnreadHistoryKeys(context), ...getState().damagedKeys]);
  }

  return {
    exportBackup: () =>
      runAction(context, ['exportBackup'], async () => {
        await loadWholeHistory();
        const { packIds, pauseYears, areVowsDamaged } = selectDamagedHistory(getState());
        const damagedPacks = getState().packs.filter(({ id }) => packIds.includes(id));
        return createSuccess({
          backup: buildCurrentBackup(),
          skipped: {
            packRanges: damagedPacks.map(getPackRange),
            pauseYears: [...pauseYears].sort(),
            includesVows: areVowsDamaged,
          },
        });
      }),

    // One task holds the queue for the whole restore, so that the index of the journal stays valid.
    importBackup: (backup, onProgress) =>
      runAction(context, ['importBackup'], async () => {
        await loadWholeHistory();
        await loadHistoryKeys(context, getPauseYears(backup.pauses).map(getPauseArchiveKey));
        const previousCounts = countEntries(buildCurrentBackup());
        const mergeContext: MergeContext = {
          backup,
          index: indexJournal(getState()),
          timestamp: getState().now.timestamp,
          createIdentity: getPackIdentityFactory(context),
        };
        const batches = splitIntoBatches(backup);
        for (const [batchIndex, batch] of batches.entries()) {
          await commitJournal(context, mergeBatch(getState(), batch, mergeContext));
          await reconcileJournal(context);
          onProgress?.((batchIndex + 1) / batches.length);
        }
        return createSuccess({
          addedCounts: subtractCounts(countEntries(buildCurrentBackup()), previousCounts),
          skipped: getUnmergedHistory(getState(), mergeContext),
        });
      }),
  };
}
