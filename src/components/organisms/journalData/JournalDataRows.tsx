import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonListRow } from '@components/molecules/ListRow';
import { useBackupExport } from '@hooks/journalData/useBackupExport';
import { usePickBackup } from '@hooks/journalData/useBackupImport';

import { BackupExportDialog } from './BackupExportDialog';
import { LockSettingRow } from './LockSettingRow';

export function JournalDataRows(): ReactElement {
  const { t } = useTranslation();
  const { step, isVisible, openExport, closeExport, saveBackup } = useBackupExport();
  const pickBackup = usePickBackup();

  return (
    <>
      <LockSettingRow />
      <ButtonListRow
        icon='tray-arrow-down'
        title={t('backup.export.title')}
        description={t('backup.export.description')}
        onPress={openExport}
      />
      <ButtonListRow
        icon='tray-arrow-up'
        title={t('backup.import.title')}
        description={t('backup.import.description')}
        onPress={pickBackup}
      />
      <BackupExportDialog
        isVisible={isVisible}
        step={step}
        onSave={saveBackup}
        onClose={closeExport}
      />
    </>
  );
}
