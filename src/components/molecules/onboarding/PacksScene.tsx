import type { ReactElement } from 'react';

import { PackArtwork } from '@components/atoms/artwork/PackArtwork';

import { Scene, SceneItem } from './Scene';

export function PacksScene(): ReactElement {
  return (
    <Scene height={200}>
      <SceneItem x={16} y={62} rotationDegrees={-11}>
        <PackArtwork flavour='lime' size={108} />
      </SceneItem>
      <SceneItem x={218} y={62} rotationDegrees={10}>
        <PackArtwork flavour='lemon' size={108} />
      </SceneItem>
      <SceneItem x={88} y={14}>
        <PackArtwork flavour='cherry' size={164} />
      </SceneItem>
    </Scene>
  );
}
