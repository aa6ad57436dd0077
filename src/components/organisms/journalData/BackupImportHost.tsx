import type { PropsWithChildren, ReactElement } from 'react';

import { PickBackupContext, useBackupImport } from '@hooks/journalData/useBackupImport';

import { BackupImportDialog } from './BackupImportDialog';

/** Belongs above the navigator: the first batch of a restore on a fresh install unmounts onboarding. */
export function BackupImportHost({ children }: PropsWithChildren): ReactElement {
  const backupImport = useBackupImport();

  return (
    <PickBackupContext value={backupImport.pickBackup}>
      {children}
      <BackupImportDialog {...backupImport} />
    </PickBackupContext>
  );
}
