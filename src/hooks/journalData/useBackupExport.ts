import { useState } from 'react';

import { countEntries, type SkippedHistory } from '@domain/backup/buildBackup';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useJournalStore } from '@hooks/useJournalStore';
import { useServices } from '@hooks/useServices';
import type { EntryCounts } from '@schemas/backup';
import type { Day } from '@schemas/calendar';
import { writeVerifiedFile } from '@services/writeVerifiedFile';

export type ExportStep =
  | { name: 'confirming' | 'saving' | 'failed' }
  | {
      name: 'saved';
      savedDay: Day;
      baseName: string;
      counts: EntryCounts;
      skipped: SkippedHistory;
    };

interface BackupExport {
  step: ExportStep;
  isVisible: boolean;
  /** Forgets the result of the previous export. */
  resetExport: () => void;
  openExport: () => void;
  closeExport: () => void;
  /** Opens the directory picker, writes the backup and reads it back. */
  saveBackup: () => void;
}

export function useBackupExport(): BackupExport {
  const { documents } = useServices();
  const exportBackup = useJournalStore(state => state.exportBackup);
  const [step, setStep] = useState<ExportStep>({ name: 'confirming' });
  const [isVisible, setIsVisible] = useState(false);

  async function writeBackup(): Promise<ExportStep> {
    const directory = await documents.pickDirectory();
    if (!directory) {
      return { name: 'confirming' };
    }
    setStep({ name: 'saving' });
    const result = await exportBackup();
    if (!result.ok) {
      return { name: 'failed' };
    }
    const { backup, skipped } = result.value;
    const baseName = `crinkle-backup-${backup.savedDay}`;
    return (await writeVerifiedFile(directory, `${baseName}.json`, JSON.stringify(backup)))
      ? {
          name: 'saved',
          savedDay: backup.savedDay,
          baseName,
          counts: countEntries(backup),
          skipped,
        }
      : { name: 'failed' };
  }

  const { runAction: saveBackup } = useAsyncAction(() =>
    writeBackup().then(setStep, () => setStep({ name: 'failed' }))
  );

  function resetExport(): void {
    setStep({ name: 'confirming' });
  }

  function openExport(): void {
    resetExport();
    setIsVisible(true);
  }

  return {
    step,
    isVisible,
    resetExport,
    openExport,
    closeExport: () => setIsVisible(false),
    saveBackup,
  };
}
