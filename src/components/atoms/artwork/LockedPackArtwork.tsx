import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { FLAVOUR_COLORS, PAPER_COLORS } from '@styles/artworkColors';

import { PackDrawing } from './PackDrawing';
import { ARTWORK_VIEW_BOX } from './WrapperArtwork';

const PADLOCK_COLORS = FLAVOUR_COLORS.lemon;
const SHACKLE_PATH = 'M41 58v-6a7 7 0 0 1 14 0v6';

export function LockedPackArtwork({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={ARTWORK_VIEW_BOX}>
      <Rect x={9} y={28} width={78} height={60} rx={8} fill={PAPER_COLORS.shadow} opacity={0.12} />
      <PackDrawing {...FLAVOUR_COLORS.cherry} />
      <Path d={SHACKLE_PATH} fill='none' stroke={PADLOCK_COLORS.stroke} strokeWidth={5.5} />
      <Path d={SHACKLE_PATH} fill='none' stroke={PADLOCK_COLORS.highlight} strokeWidth={2.5} />
      <Rect
        x={35}
        y={56}
        width={26}
        height={21}
        rx={6}
        fill={PADLOCK_COLORS.fill}
        stroke={PADLOCK_COLORS.stroke}
        strokeWidth={1.6}
      />
      <Circle cx={48} cy={64.5} r={2.8} fill={PAPER_COLORS.shadow} />
      <Rect x={46.7} y={65} width={2.6} height={6.5} rx={1.3} fill={PAPER_COLORS.shadow} />
    </Svg>
  );
}
