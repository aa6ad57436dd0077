import { useTranslation } from 'react-i18next';

import { useServices } from '@hooks/useServices';
import { useToast } from '@hooks/useToast';

/** `openSystemSettings` reports a failure with a toast. */
export function useSystemSettings(): { openSystemSettings: () => void } {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const { showToast } = useToast();

  return {
    openSystemSettings: () => {
      systemSettings
        .openAppSettings()
        .catch(() => showToast({ message: t('settings.systemSettingsFailed') }));
    },
  };
}
