import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@components/dialogs/ConfirmationDialog';
import { ButtonListRow } from '@components/molecules/ListRow';
import { useCurrentWeekDeletion } from '@hooks/settings/useCurrentWeekDeletion';
import { useToast } from '@hooks/useToast';
import type { ActionResult } from '@store/actionResult';

export function DeleteCurrentWeekRow(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { wrapperCount, deleteCurrentWeekWrappers } = useCurrentWeekDeletion();
  // The dialog keeps its own count, so that it does not read 0 while it fades out.
  const [dialog, setDialog] = useState({ isVisible: false, wrapperCount });

  function openDialog(): void {
    if (wrapperCount > 0) {
      setDialog({ isVisible: true, wrapperCount });
    } else {
      showToast({ message: t('settings.clearWeek.alreadyEmpty') });
    }
  }

  async function deleteWrappers(): Promise<ActionResult<number>> {
    const result = await deleteCurrentWeekWrappers();
    if (result.ok) {
      showToast({ message: t('settings.clearWeek.done') });
    }
    return result;
  }

  return (
    <>
      <ButtonListRow
        icon='broom'
        title={t('settings.clearWeek.title')}
        description={t('settings.clearWeek.description')}
        onPress={openDialog}
      />
      <ConfirmationDialog
        isVisible={dialog.isVisible}
        title={t('settings.clearWeek.dialogTitle')}
        message={t('settings.clearWeek.message', { count: dialog.wrapperCount })}
        confirmLabel={t('settings.clearWeek.confirm')}
        isDestructive
        onConfirm={deleteWrappers}
        onClose={() => setDialog({ ...dialog, isVisible: false })}
      />
    </>
  );
}
