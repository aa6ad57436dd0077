import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { IllustratedMessage, MESSAGE_ARTWORK_SIZE } from '@components/molecules/IllustratedMessage';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { useSplashScreenDismissal } from '@hooks/startup/useSplashScreenDismissal';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  useSplashScreenDismissal(true);

  return (
    <ScreenTemplate footer={<AppButton label={t('common.retry')} onPress={onRetry} />}>
      <IllustratedMessage
        artwork={
          <WrapperArtwork
            shape='bear'
            flavour='orange'
            size={MESSAGE_ARTWORK_SIZE}
            rotationDegrees={-68}
          />
        }
        title={t('startup.crashTitle')}
        body={t('startup.crashBody')}
      />
    </ScreenTemplate>
  );
}
