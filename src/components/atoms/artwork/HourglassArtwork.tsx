import type { ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { FLAVOUR_COLORS, GOLD_COLORS, PAPER_COLORS } from '@styles/artworkColors';

import { HourglassDrawing } from './HourglassDrawing';
import { ARTWORK_VIEW_BOX } from './WrapperArtwork';

export function HourglassArtwork({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={ARTWORK_VIEW_BOX}>
      <G transform='rotate(8 48 48)'>
        <HourglassDrawing
          frame={GOLD_COLORS}
          sand={FLAVOUR_COLORS.strawberry}
          glassColor={PAPER_COLORS.background}
        />
      </G>
    </Svg>
  );
}
