import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@components/atoms/AppIcon';
import { ConfirmationDialog } from '@components/dialogs/ConfirmationDialog';
import { ButtonListRow } from '@components/molecules/ListRow';
import type { ActionResult } from '@store/actionResult';

export interface PickerListRowProps<Value> {
  icon: IconName;
  title: string;
  savedValue: Value;
  formatValue: (value: Value) => string;
  getDialogMessage: (draftValue: Value) => string;
  renderPicker: (draftValue: Value, onChange: (value: Value) => void) => ReactElement;
  onSave: (value: Value) => Promise<ActionResult>;
}

/** A row that shows a value, and edits a draft of it in a dialog. */
export function PickerListRow<Value>({
  icon,
  title,
  savedValue,
  formatValue,
  getDialogMessage,
  renderPicker,
  onSave,
}: PickerListRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [draftValue, setDraftValue] = useState(savedValue);

  function openDialog(): void {
    setDraftValue(savedValue);
    setIsDialogVisible(true);
  }

  return (
    <>
      <ButtonListRow
        icon={icon}
        title={title}
        description={formatValue(savedValue)}
        onPress={openDialog}
      />
      <ConfirmationDialog
        isVisible={isDialogVisible}
        title={title}
        message={getDialogMessage(draftValue)}
        confirmLabel={t('common.save')}
        onConfirm={() => onSave(draftValue)}
        onClose={() => setIsDialogVisible(false)}
      >
        {renderPicker(draftValue, setDraftValue)}
      </ConfirmationDialog>
    </>
  );
}
