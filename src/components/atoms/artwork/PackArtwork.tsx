import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { usePackColors } from '@hooks/packs/usePackColors';
import type { Flavour } from '@schemas/wrapper';
import { PAPER_COLORS } from '@styles/artworkColors';

import { PackDrawing } from './PackDrawing';
import { ARTWORK_VIEW_BOX } from './WrapperArtwork';

interface PackArtworkProps {
  /** `null` draws the pack in the theme's colours. */
  flavour: Flavour | null;
  size: number;
}

export function PackArtwork({ flavour, size }: PackArtworkProps): ReactElement {
  const artworkColors = usePackColors(flavour);

  return (
    <Svg aria-hidden width={size} height={size} viewBox={ARTWORK_VIEW_BOX}>
      <Rect x={9} y={28} width={78} height={60} rx={8} fill={PAPER_COLORS.shadow} opacity={0.12} />
      <PackDrawing {...artworkColors} />
    </Svg>
  );
}
