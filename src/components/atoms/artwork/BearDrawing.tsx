import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { ArtworkColors } from '@styles/artworkColors';

const BEAR_OUTLINE = (
  <>
    <Circle cx={33} cy={16} r={8} />
    <Circle cx={63} cy={16} r={8} />
    <Ellipse cx={48} cy={30} rx={20} ry={17} />
    <Rect x={29} y={40} width={38} height={42} rx={17} />
    <Ellipse cx={28} cy={53} rx={8} ry={9} />
    <Ellipse cx={68} cy={53} rx={8} ry={9} />
    <Ellipse cx={34} cy={79} rx={10} ry={9} />
    <Ellipse cx={62} cy={79} rx={10} ry={9} />
  </>
);

export function BearDrawing({ fill, stroke, highlight }: ArtworkColors): ReactElement {
  return (
    <>
      <G fill={stroke} stroke={stroke} strokeWidth={3.2}>
        {BEAR_OUTLINE}
      </G>
      <G fill={fill}>{BEAR_OUTLINE}</G>
      <G fill={highlight} opacity={0.65}>
        <Ellipse cx={48} cy={62} rx={10.5} ry={12.5} />
        <Circle cx={32.5} cy={15.5} r={3.6} />
        <Circle cx={63.5} cy={15.5} r={3.6} />
        <Ellipse cx={48} cy={35} rx={7.5} ry={5.5} />
        <Circle cx={33} cy={80} r={4} />
        <Circle cx={63} cy={80} r={4} />
      </G>
      <G fill={stroke}>
        <Circle cx={40} cy={27} r={2.1} />
        <Circle cx={56} cy={27} r={2.1} />
        <Ellipse cx={48} cy={33} rx={2.8} ry={2} />
      </G>
      <Path
        d='M36 44q12 6 24 0'
        fill='none'
        stroke={stroke}
        strokeOpacity={0.35}
        strokeWidth={1.6}
        strokeLinecap='round'
      />
    </>
  );
}
