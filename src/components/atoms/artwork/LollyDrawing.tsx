import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { PAPER_COLORS, type ArtworkColors } from '@styles/artworkColors';

export function LollyDrawing({ fill, stroke, highlight }: ArtworkColors): ReactElement {
  return (
    <>
      <Rect
        x={45}
        y={56}
        width={6}
        height={35}
        rx={3}
        fill={PAPER_COLORS.background}
        stroke={PAPER_COLORS.outline}
        strokeWidth={1.4}
      />
      <Path
        d='M48 59 35 72l7-1 2 4 4-3 4 3 2-4 7 1z'
        fill={highlight}
        stroke={stroke}
        strokeWidth={1.4}
        strokeLinejoin='round'
      />
      <Circle cx={48} cy={33} r={26} fill={fill} stroke={stroke} strokeWidth={1.6} />
      <Path
        d='M48 33a3 3 0 0 1 6 0 7.5 7.5 0 0 1-15 0 12 12 0 0 1 24 0 16.5 16.5 0 0 1-33 0 20 20 0 0 1 14-20'
        fill='none'
        stroke={highlight}
        strokeWidth={3.8}
        strokeLinecap='round'
      />
      <Path d='M24 43q8 16 24 16t24-16q-9 11-24 11T24 43' fill={stroke} opacity={0.28} />
      <Rect x={42.5} y={58} width={11} height={4.5} rx={2.2} fill={stroke} />
    </>
  );
}
