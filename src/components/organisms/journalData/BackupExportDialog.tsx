import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { AppText } from '@components/atoms/AppText';
import { AppDialog } from '@components/dialogs/AppDialog';
import { EntryCountCard } from '@components/molecules/backup/EntryCountCard';
import { SkippedHistoryNotice } from '@components/molecules/backup/SkippedHistoryNotice';
import { TransferProgress } from '@components/molecules/backup/TransferProgress';
import { hasSkippedHistory } from '@domain/backup/buildBackup';
import type { ExportStep } from '@hooks/journalData/useBackupExport';
import { formatDay } from '@translations/dateFormats';

interface BackupExportDialogProps {
  isVisible: boolean;
  step: ExportStep;
  onSave: () => void;
  onClose: () => void;
}

export function BackupExportDialog({
  isVisible,
  step,
  onSave,
  onClose,
}: BackupExportDialogProps): ReactElement {
  const { t } = useTranslation();

  if (step.name === 'saving') {
    return (
      <AppDialog
        isVisible={isVisible}
        title={t('backup.export.savingTitle')}
        message={t('backup.export.savingMessage')}
      >
        <TransferProgress accessibilityLabel={t('backup.export.savingTitle')} />
      </AppDialog>
    );
  }

  if (step.name === 'saved') {
    const isPartial = hasSkippedHistory(step.skipped);
    return (
      <AppDialog
        isVisible={isVisible}
        title={t(isPartial ? 'backup.export.partlySavedTitle' : 'backup.export.savedTitle')}
        onDismiss={onClose}
        actions={<AppButton isCompact label={t('backup.done')} onPress={onClose} />}
      >
        {isPartial && (
          <SkippedHistoryNotice
            heading={t('backup.export.skippedHeading')}
            skipped={step.skipped}
            advice={t('backup.export.skippedAdvice')}
          />
        )}
        <EntryCountCard
          title={t('backup.savedOn', { day: formatDay(step.savedDay, 'shortDayMonthYear') })}
          counts={step.counts}
        />
        <AppText variant='bodyMedium' color='onSurfaceVariant'>
          {t('backup.export.savedLocation', { baseName: step.baseName })}
        </AppText>
      </AppDialog>
    );
  }

  return (
    <AppDialog
      isVisible={isVisible}
      title={t('backup.export.title')}
      message={t('backup.export.message')}
      errorMessage={step.name === 'failed' ? t('backup.export.failed') : null}
      onDismiss={onClose}
      actions={
        <>
          <AppButton mode='text' isCompact label={t('common.cancel')} onPress={onClose} />
          <AppButton isCompact label={t('backup.export.confirm')} onPress={onSave} />
        </>
      }
    >
      <AppText variant='bodyMedium' color='onSurfaceVariant'>
        {t('backup.export.advice')}
      </AppText>
    </AppDialog>
  );
}
