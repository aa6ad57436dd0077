import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { TagLabel } from '@components/atoms/TagLabel';

import { Scene, SceneItem } from './Scene';

export function WrappersScene(): ReactElement {
  const { t } = useTranslation();
  return (
    <Scene height={330}>
      <SceneItem x={14} y={24} rotationDegrees={-16}>
        <WrapperArtwork shape='lolly' flavour='cherry' size={172} />
      </SceneItem>
      <SceneItem x={186} y={34} rotationDegrees={12}>
        <WrapperArtwork shape='bear' flavour='lime' size={132} />
      </SceneItem>
      <SceneItem x={30} y={196} rotationDegrees={10}>
        <WrapperArtwork shape='bar' flavour='grape' size={124} />
      </SceneItem>
      <SceneItem x={172} y={178} rotationDegrees={-12}>
        <WrapperArtwork shape='drop' flavour='lemon' size={144} />
      </SceneItem>
      <SceneItem x={118} y={160} rotationDegrees={-6}>
        <TagLabel
          tag={t('onboarding.exampleTag')}
          flavour='cherry'
          variant='tagLarge'
          allowFontScaling={false}
        />
      </SceneItem>
    </Scene>
  );
}
