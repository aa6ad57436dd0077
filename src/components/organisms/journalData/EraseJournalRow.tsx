import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { AppText } from '@components/atoms/AppText';
import { ConfirmationDialog } from '@components/dialogs/ConfirmationDialog';
import { ButtonListRow } from '@components/molecules/ListRow';
import { useBackupExport } from '@hooks/journalData/useBackupExport';
import { useJournalErasure } from '@hooks/journalData/useJournalErasure';

import { BackupExportDialog } from './BackupExportDialog';

export function EraseJournalRow(): ReactElement {
  const { t } = useTranslation();
  const eraseEverything = useJournalErasure();
  const backupExport = useBackupExport();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ButtonListRow
        icon='eraser'
        title={t('erase.title')}
        description={t('erase.description')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming && !backupExport.isVisible}
        title={t('erase.confirmTitle')}
        message={t('erase.confirmMessage')}
        confirmLabel={t('erase.confirm')}
        onConfirm={eraseEverything}
        onClose={() => setIsConfirming(false)}
      >
        <AppButton
          mode='tonal'
          isCompact
          icon='tray-arrow-down'
          label={t('erase.saveBackupFirst')}
          onPress={backupExport.openExport}
        />
        <AppText variant='bodyMedium' color='onSurfaceVariant'>
          {t('erase.confirmDetails')}
        </AppText>
      </ConfirmationDialog>
      <BackupExportDialog
        isVisible={backupExport.isVisible}
        step={backupExport.step}
        onSave={backupExport.saveBackup}
        onClose={backupExport.closeExport}
      />
    </>
  );
}
