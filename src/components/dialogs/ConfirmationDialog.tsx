import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { useAsyncAction } from '@hooks/useAsyncAction';
import type { ActionFailureReason, ActionResult } from '@store/actionResult';

import { AppDialog } from './AppDialog';

interface ConfirmationDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Makes the confirming button quieter than a button that saves. */
  isDestructive?: boolean;
  /** A success closes the dialog. A failure keeps it open and shows the reason. */
  onConfirm: () => Promise<ActionResult<unknown>>;
  onClose: () => void;
}

export function ConfirmationDialog({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  ...dialogProps
}: PropsWithChildren<ConfirmationDialogProps>): ReactElement {
  const { t } = useTranslation();
  const [failureReason, setFailureReason] = useState<ActionFailureReason | null>(null);

  function closeDialog(): void {
    setFailureReason(null);
    onClose();
  }

  const { runAction: confirmAction } = useAsyncAction(async () => {
    setFailureReason(null);
    const result = await onConfirm();
    if (result.ok) {
      closeDialog();
    } else {
      setFailureReason(result.reason);
    }
  });

  return (
    <AppDialog
      {...dialogProps}
      errorMessage={failureReason && t(`failure.${failureReason}`)}
      onDismiss={closeDialog}
      actions={
        <>
          <AppButton mode='text' isCompact label={t('common.cancel')} onPress={closeDialog} />
          <AppButton
            mode={isDestructive ? 'outlined' : 'filled'}
            icon={isDestructive ? 'trash-can-outline' : undefined}
            isCompact
            label={confirmLabel}
            onPress={confirmAction}
          />
        </>
      }
    />
  );
}
