import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppButton } from '@components/atoms/AppButton';

import { AppDialog } from './AppDialog';

/**
 * Asks before a back button or a back swipe discards typed text. A screen's own Save and Cancel
 * leave with `popTo`, which is never intercepted.
 */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'POP_TO') {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  function closeDialog(): void {
    setBlockedAction(null);
  }

  return (
    <AppDialog
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      onDismiss={closeDialog}
      actions={
        <>
          <AppButton
            mode='text'
            isCompact
            label={t('common.discard.confirm')}
            onPress={() => blockedAction && navigation.dispatch(blockedAction)}
          />
          <AppButton isCompact label={t('common.discard.cancel')} onPress={closeDialog} />
        </>
      }
    />
  );
}
