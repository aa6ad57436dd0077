import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import { IllustratedMessage, MESSAGE_ARTWORK_SIZE } from '@components/molecules/IllustratedMessage';
import { usePackActions } from '@hooks/packs/usePackActions';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useToast } from '@hooks/useToast';
import type { Pack } from '@schemas/pack';

export function DamagedPackMessage({ pack }: { pack: Pack }): ReactElement {
  const { t } = useTranslation();
  const { showToast, hideToast } = useToast();
  const { reloadWrappers } = usePackActions(pack.id);

  const { runAction: retryLoading } = useAsyncAction(async () => {
    hideToast();
    if (!(await reloadWrappers())) {
      showToast({ message: t('packDetail.damaged.retryFailed') });
    }
  });

  return (
    <IllustratedMessage
      artwork={<PackArtwork flavour={pack.summary.topFlavour} size={MESSAGE_ARTWORK_SIZE} />}
      title={t('packDetail.damaged.title')}
      body={t('packDetail.damaged.body')}
    >
      <AppButton icon='refresh' label={t('common.retry')} onPress={retryLoading} />
    </IllustratedMessage>
  );
}
