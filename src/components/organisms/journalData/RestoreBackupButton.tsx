import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { usePickBackup } from '@hooks/journalData/useBackupImport';

export function RestoreBackupButton(): ReactElement {
  const { t } = useTranslation();
  const pickBackup = usePickBackup();

  return <AppButton mode='text' isCompact label={t('backup.import.title')} onPress={pickBackup} />;
}
