import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PAPER_COLORS, type ArtworkColors } from '@styles/artworkColors';

export const BINDING_PATHS = {
  vertical: 'M48 25v58',
  horizontal: 'M10 56h76',
  bow: 'M48 24C30 2 18 24 48 24 78 24 66 2 48 24',
};

export function PackDrawing(colors: ArtworkColors): ReactElement {
  return (
    <>
      <PackBoxDrawing {...colors} />
      <PackBindingDrawing path={Object.values(BINDING_PATHS).join('')} stroke={colors.stroke} />
    </>
  );
}

export function PackBindingDrawing({
  path,
  stroke,
}: {
  path: string;
  stroke: string;
}): ReactElement {
  return (
    <G fill='none' strokeLinecap='round'>
      <Path stroke={stroke} strokeWidth={5} d={path} />
      <Path stroke={PAPER_COLORS.background} strokeWidth={2.8} d={path} />
    </G>
  );
}

export function PackBoxDrawing({ fill, stroke, highlight }: ArtworkColors): ReactElement {
  return (
    <>
      <Rect
        x={9}
        y={24}
        width={78}
        height={60}
        rx={7}
        fill={fill}
        stroke={stroke}
        strokeWidth={1.6}
      />
      <Circle cx={20} cy={35} r={2.6} fill={highlight} />
      <Circle cx={30} cy={45} r={2.6} fill={highlight} />
      <Circle cx={19} cy={68} r={2.6} fill={highlight} />
      <Circle cx={31} cy={75} r={2.6} fill={highlight} />
      <Circle cx={66} cy={36} r={2.6} fill={highlight} />
      <Circle cx={77} cy={44} r={2.6} fill={highlight} />
      <Circle cx={65} cy={70} r={2.6} fill={highlight} />
      <Circle cx={77} cy={75} r={2.6} fill={highlight} />
    </>
  );
}
