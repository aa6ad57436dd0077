import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { PAPER_COLORS, type ArtworkColors } from '@styles/artworkColors';

export function BarDrawing({ fill, stroke, highlight }: ArtworkColors): ReactElement {
  return (
    <>
      <Path
        d='M16 31H6l3 4.25-3 4.25 3 4.25L6 48l3 4.25-3 4.25 3 4.25L6 65h10zM80 31h10l-3 4.25 3 4.25-3 4.25 3 4.25-3 4.25 3 4.25-3 4.25 3 4.25H80z'
        fill={highlight}
        stroke={stroke}
        strokeWidth={1.6}
        strokeLinejoin='round'
      />
      <Rect
        x={15}
        y={29}
        width={66}
        height={38}
        rx={5}
        fill={fill}
        stroke={stroke}
        strokeWidth={1.6}
      />
      <Path d='M16 59h64v3a4 4 0 0 1-4 4H20a4 4 0 0 1-4-4z' fill={stroke} opacity={0.28} />
      <Path d='M22 30v36M74 30v36' stroke={highlight} strokeWidth={2.4} opacity={0.8} />
      <Rect
        x={32}
        y={39}
        width={32}
        height={18}
        rx={9}
        fill={PAPER_COLORS.background}
        stroke={stroke}
        strokeWidth={1.2}
      />
      <G fill={stroke}>
        <Rect x={39} y={45} width={5} height={6} rx={1.2} />
        <Rect x={45.5} y={45} width={5} height={6} rx={1.2} />
        <Rect x={52} y={45} width={5} height={6} rx={1.2} />
      </G>
    </>
  );
}
