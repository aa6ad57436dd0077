import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { CompletedRing } from '@components/molecules/pause/CompletedRing';
import { PauseDial } from '@components/molecules/pause/PauseDial';
import { PauseTemplate } from '@components/templates/PauseTemplate';

export function PauseHeldResult({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <PauseTemplate
      title={t('pause.held.title')}
      body={t('pause.held.body')}
      renderDial={size => <PauseDial size={size} overlay={<CompletedRing size={size} />} />}
      footer={<AppButton label={t('pause.held.close')} onPress={onClose} />}
    />
  );
}
