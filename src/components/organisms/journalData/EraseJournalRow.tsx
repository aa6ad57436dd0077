import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { AppText } from '@components/atoms/AppText';
import { ConfirmationDialog } from '@components/dialogs/ConfirmationDialog';
import { ButtonListRow } from '@components/molecules/ListRow';
import { hasSkippedHistory } from '@domain/backup/buildBackup';
import { useBackupExport } from '@hooks/journalData/useBackupExport';
import { useJournalErasure } from '@hooks/journalData/useJournalErasure';

import { BackupExportDialog } from './BackupExportDialog';

export function EraseJournalRow(): ReactElement {
  const { t } = useTranslation();
  const eraseEverything = useJournalErasure();
  const backupExport = useBackupExport();
  const [isConfirming, setIsConfirming] = useState(false);
  const { step } = backupExport;
  const hasWholeBackup = step.name === 'saved' && !hasSkippedHistory(step.skipped);

  function openConfirmation(): void {
    backupExport.resetExport();
    setIsConfirming(true);
  }

  return (
    <>
      <ButtonListRow
        icon='eraser'
        title={t('erase.title')}
        description={t('erase.description')}
        onPress={openConfirmation}
      />
      <ConfirmationDialog
        isVisible={isConfirming && !backupExport.isVisible}
        title={t('erase.confirmTitle')}
        message={t('erase.confirmMessage')}
        confirmLabel={t('erase.confirm')}
        isDestructive
        onConfirm={eraseEverything}
        onClose={() => setIsConfirming(false)}
      >
        <AppButton
          mode={hasWholeBackup ? 'tonal' : 'filled'}
          isCompact
          icon={hasWholeBackup ? 'check' : 'tray-arrow-down'}
          label={t(hasWholeBackup ? 'backup.export.savedTitle' : 'erase.saveBackupFirst')}
          onPress={backupExport.openExport}
        />
        <AppText variant='bodyMedium' color='onSurfaceVariant'>
          {t('erase.confirmDetails')}
        </AppText>
      </ConfirmationDialog>
      <BackupExportDialog
        isVisible={backupExport.isVisible}
        step={step}
        onSave={backupExport.saveBackup}
        onClose={backupExport.closeExport}
      />
    </>
  );
}
