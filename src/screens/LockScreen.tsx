import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { LockedPackArtwork } from '@components/atoms/artwork/LockedPackArtwork';
import { InlineMessage } from '@components/atoms/InlineMessage';
import { IllustratedMessage, MESSAGE_ARTWORK_SIZE } from '@components/molecules/IllustratedMessage';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { VisibleToastContext } from '@hooks/useToast';

interface LockScreenProps {
  hasUnlockFailed: boolean;
  onUnlock: () => void;
}

export function LockScreen({ hasUnlockFailed, onUnlock }: LockScreenProps): ReactElement {
  const { t } = useTranslation();

  // A toast belongs to the locked content, so this screen's outlet never receives one.
  return (
    <VisibleToastContext value={null}>
      <ScreenTemplate
        footer={
          <>
            {hasUnlockFailed && <InlineMessage message={t('lock.unlockFailed')} />}
            <AppButton
              icon='lock-open-variant-outline'
              label={t('lock.unlock')}
              onPress={onUnlock}
            />
          </>
        }
      >
        <IllustratedMessage
          artwork={<LockedPackArtwork size={MESSAGE_ARTWORK_SIZE} />}
          title={t('lock.title')}
          body={t('lock.body')}
        />
      </ScreenTemplate>
    </VisibleToastContext>
  );
}
