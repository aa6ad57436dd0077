import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@components/dialogs/ConfirmationDialog';
import { getPackRange } from '@domain/packRanges';
import { usePackActions } from '@hooks/packs/usePackActions';
import { useToast } from '@hooks/useToast';
import type { Pack } from '@schemas/pack';
import type { ActionResult } from '@store/actionResult';

interface PackRemovalDialogProps {
  action: 'restore' | 'delete';
  pack: Pack;
  isVisible: boolean;
  onClose: () => void;
}

/** Leaves the pack's screen after a success: for its wrappers if they were restored, else back. */
export function PackRemovalDialog({
  action,
  pack,
  ...dialogProps
}: PackRemovalDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { restoreWrappers, deletePack } = usePackActions(pack.id);
  const { count } = pack.summary;

  async function removePack(): Promise<ActionResult> {
    const result = await (action === 'restore' ? restoreWrappers() : deletePack());
    if (result.ok) {
      showToast({ message: t(`packDetail.${action}.result`, { count }) });
      if (action === 'restore') {
        navigation.navigate('CurrentWeek', { restoredRange: getPackRange(pack) }, { pop: true });
      } else {
        navigation.goBack();
      }
    }
    return result;
  }

  return (
    <ConfirmationDialog
      {...dialogProps}
      title={t(`packDetail.${action}.title`)}
      message={t(`packDetail.${action}.message`, { count })}
      confirmLabel={t(`packDetail.${action}.confirm`)}
      isDestructive={action === 'delete'}
      onConfirm={removePack}
    />
  );
}
