import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { AppDialog } from '@components/dialogs/AppDialog';
import { SwitchListRow } from '@components/molecules/ListRow';
import { useLockSetting } from '@hooks/journalData/useLockSetting';
import { useSystemSettings } from '@hooks/settings/useSystemSettings';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useToast } from '@hooks/useToast';

export function LockSettingRow(): ReactElement {
  const { t } = useTranslation();
  const { showToast, showFailure } = useToast();
  const { isLockOn, setLockOn } = useLockSetting();
  const { openSystemSettings } = useSystemSettings();
  const [isPasscodeHintVisible, setIsPasscodeHintVisible] = useState(false);

  const { runAction: handleChange } = useAsyncAction(async (lockOn: boolean) => {
    const result = await setLockOn(lockOn);
    if (result === 'noPasscode') {
      setIsPasscodeHintVisible(true);
    } else if (result === 'failed') {
      showToast({ message: t('lock.enableFailed') });
    } else if (result === 'saveFailed') {
      showFailure(result);
    }
  });

  function closePasscodeHint(): void {
    setIsPasscodeHintVisible(false);
  }

  function handleOpenSettings(): void {
    closePasscodeHint();
    openSystemSettings();
  }

  return (
    <>
      <SwitchListRow
        icon='lock-outline'
        title={t('lock.settingTitle')}
        description={t('lock.settingDescription')}
        isOn={isLockOn}
        onChange={handleChange}
      />
      <AppDialog
        isVisible={isPasscodeHintVisible}
        title={t('lock.noPasscodeTitle')}
        message={t('lock.noPasscodeMessage')}
        onDismiss={closePasscodeHint}
        actions={
          <>
            <AppButton
              mode='text'
              isCompact
              label={t('common.close')}
              onPress={closePasscodeHint}
            />
            <AppButton
              isCompact
              label={t('lock.openSystemSettings')}
              onPress={handleOpenSettings}
            />
          </>
        }
      />
    </>
  );
}
