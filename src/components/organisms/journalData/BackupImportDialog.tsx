import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { AppText } from '@components/atoms/AppText';
import { AppDialog, type AppDialogProps } from '@components/dialogs/AppDialog';
import { EntryCountCard } from '@components/molecules/backup/EntryCountCard';
import { SkippedHistoryNotice } from '@components/molecules/backup/SkippedHistoryNotice';
import { TransferProgress } from '@components/molecules/backup/TransferProgress';
import { hasSkippedHistory } from '@domain/backup/buildBackup';
import type { BackupImport } from '@hooks/journalData/useBackupImport';
import { type BackupError, MAX_BACKUP_MEGABYTES } from '@schemas/backup';
import { MAX_VOW_LENGTH } from '@schemas/vow';
import type { ImportReport } from '@store/slices/backupSlice';
import { formatDay } from '@translations/dateFormats';

type DialogContent = PropsWithChildren<Omit<AppDialogProps, 'isVisible'>>;

/** One dialog stays mounted through every step, so that the backdrop never flickers. */
export function BackupImportDialog({
  step,
  isVisible,
  pickBackup,
  confirmImport,
  closeImport,
}: BackupImport): ReactElement {
  const { t } = useTranslation();

  function getChoiceProps(
    closeLabel: string,
    mainLabel: string,
    onPress: () => void
  ): Pick<DialogContent, 'actions' | 'onDismiss'> {
    return {
      onDismiss: closeImport,
      actions: (
        <>
          <AppButton mode='text' isCompact label={closeLabel} onPress={closeImport} />
          <AppButton isCompact label={mainLabel} onPress={onPress} />
        </>
      ),
    };
  }

  function getProgressContent(
    stepName: 'reading' | 'restoring',
    completedFraction?: number
  ): DialogContent {
    const title = t(`backup.import.${stepName}Title`);
    return {
      title,
      message: t(`backup.import.${stepName}Message`),
      children: (
        <TransferProgress accessibilityLabel={title} completedFraction={completedFraction} />
      ),
    };
  }

  function getRejectionContent({ cause, path }: BackupError): DialogContent {
    return {
      title: t('backup.import.rejectedTitle'),
      message: t(`backup.error.${cause}`, {
        maxMegabytes: MAX_BACKUP_MEGABYTES,
        maxVowLength: MAX_VOW_LENGTH,
      }),
      children: (
        <>
          {path !== undefined && (
            <AppText variant='bodyMedium' color='onSurfaceVariant'>
              {t('backup.import.errorLocation', { path })}
            </AppText>
          )}
          <AppText variant='titleSmall'>{t('backup.import.unchangedNote')}</AppText>
        </>
      ),
      ...getChoiceProps(t('common.close'), t('backup.import.pickAnother'), pickBackup),
    };
  }

  function getResultContent({ addedCounts, skipped }: ImportReport): DialogContent {
    const isPartial = hasSkippedHistory(skipped);
    const hasAdditions = Object.values(addedCounts).some(count => count > 0);
    const closingProps = {
      onDismiss: closeImport,
      actions: <AppButton isCompact label={t('backup.done')} onPress={closeImport} />,
    };
    if (!isPartial && !hasAdditions) {
      return {
        title: t('backup.import.unchangedTitle'),
        message: t('backup.import.unchangedMessage'),
        ...closingProps,
      };
    }
    return {
      title: t(isPartial ? 'backup.import.partlyRestoredTitle' : 'backup.import.restoredTitle'),
      children: (
        <>
          {isPartial && (
            <SkippedHistoryNotice
              heading={t('backup.import.skippedHeading')}
              skipped={skipped}
              advice={
                skipped.packRanges.length > 0 ? t('backup.import.skippedPackAdvice') : undefined
              }
            />
          )}
          {hasAdditions && (
            <EntryCountCard title={t('backup.import.addedHeading')} counts={addedCounts} />
          )}
        </>
      ),
      ...closingProps,
    };
  }

  function getContent(): DialogContent {
    switch (step.name) {
      case 'reading':
        return getProgressContent('reading');
      case 'rejected':
        return getRejectionContent(step.error);
      case 'confirming':
        return {
          title: t('backup.import.confirmTitle'),
          children: (
            <>
              <EntryCountCard
                title={t('backup.savedOn', {
                  day: formatDay(step.savedDay, 'shortDayMonthYear'),
                })}
                counts={step.counts}
              />
              <AppText variant='bodyMedium' color='onSurfaceVariant'>
                {t(
                  step.isFreshInstall ? 'backup.import.freshMessage' : 'backup.import.mergeMessage'
                )}
              </AppText>
            </>
          ),
          ...getChoiceProps(t('common.cancel'), t('backup.import.confirm'), confirmImport),
        };
      case 'restoring':
        return getProgressContent('restoring', step.completedFraction);
      case 'interrupted':
        return {
          title: t('backup.import.interruptedTitle'),
          message: t('backup.import.interruptedMessage'),
          ...getChoiceProps(t('common.close'), t('common.retry'), confirmImport),
        };
      case 'restored':
        return getResultContent(step);
    }
  }

  return <AppDialog isVisible={isVisible} {...getContent()} />;
}
