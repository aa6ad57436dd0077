import { createContext, useRef, useState } from 'react';

import { countEntries } from '@domain/backup/buildBackup';
import { readBackupFile } from '@domain/backup/parseBackup';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useJournalStoreApi } from '@hooks/useJournalStore';
import { useRequiredContext } from '@hooks/useRequiredContext';
import { useServices } from '@hooks/useServices';
import type { Backup, BackupError, EntryCounts } from '@schemas/backup';
import type { Day } from '@schemas/calendar';
import type { ImportReport } from '@store/slices/backupSlice';

export type ImportStep =
  | { name: 'reading' | 'interrupted' }
  | { name: 'rejected'; error: BackupError }
  | { name: 'confirming'; savedDay: Day; counts: EntryCounts; isFreshInstall: boolean }
  | { name: 'restoring'; completedFraction: number }
  | ({ name: 'restored' } & ImportReport);

export interface BackupImport {
  step: ImportStep;
  isVisible: boolean;
  /** Opens the file picker and validates the file. It changes nothing. */
  pickBackup: () => void;
  confirmImport: () => void;
  closeImport: () => void;
}

export const PickBackupContext = createContext<(() => void) | null>(null);

/** Starts the restore flow that `BackupImportHost` shows. */
export function usePickBackup(): () => void {
  return useRequiredContext(PickBackupContext, 'PickBackupContext');
}

export function useBackupImport(): BackupImport {
  const { documents } = useServices();
  const store = useJournalStoreApi();
  const [step, setStep] = useState<ImportStep>({ name: 'reading' });
  const [isVisible, setIsVisible] = useState(false);
  // Apart from `step`, which outlives the dialog, so that closing releases its memory.
  const backupRef = useRef<Backup | null>(null);

  function showStep(nextStep: ImportStep): void {
    setStep(nextStep);
    setIsVisible(true);
  }

  async function readPickedFile(): Promise<void> {
    const file = await documents.pickFile();
    if (!file) {
      return;
    }
    showStep({ name: 'reading' });
    const result = await readBackupFile(file);
    // The next pick or erase deletes a copy that is left.
    await documents.deleteTemporaryFiles().catch(() => {});
    if (!result.ok) {
      showStep({ name: 'rejected', error: result.error });
      return;
    }
    backupRef.current = result.backup;
    showStep({
      name: 'confirming',
      savedDay: result.backup.savedDay,
      counts: countEntries(result.backup),
      isFreshInstall: !store.getState().settings.onboarded,
    });
  }

  const { runAction: pickBackup } = useAsyncAction(() =>
    readPickedFile().catch(() => showStep({ name: 'rejected', error: { cause: 'unreadableFile' } }))
  );

  const { runAction: confirmImport } = useAsyncAction(async () => {
    if (!backupRef.current) {
      return;
    }
    const showProgress = (completedFraction: number): void =>
      showStep({ name: 'restoring', completedFraction });
    showProgress(0);
    const result = await store.getState().importBackup(backupRef.current, showProgress);
    showStep(result.ok ? { name: 'restored', ...result.value } : { name: 'interrupted' });
  });

  function closeImport(): void {
    backupRef.current = null;
    setIsVisible(false);
  }

  return { step, isVisible, pickBackup, confirmImport, closeImport };
}
