import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Flavour } from '@schemas/wrapper';
import { FLAVOUR_COLORS, PAPER_COLORS } from '@styles/artworkColors';

export function FlavourSwatch({ flavour, size }: { flavour: Flavour; size: number }): ReactElement {
  const gradientId = useId();
  const { fill, stroke, highlight } = FLAVOUR_COLORS[flavour];

  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 48 48'>
      <Defs>
        <RadialGradient id={gradientId} cx='32%' cy='28%' r='60%'>
          <Stop offset={0} stopColor={highlight} />
          <Stop offset={0.75} stopColor={fill} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={24}
        cy={24}
        r={23}
        fill={`url(#${gradientId})`}
        stroke={stroke}
        strokeWidth={1.2}
      />
      <Path d='M5 31q6 15 19 15t19-15q-7 10-19 10T5 31' fill={stroke} opacity={0.22} />
      <Path
        d='M10 18q3-7 10-9'
        fill='none'
        stroke={PAPER_COLORS.gloss}
        strokeOpacity={0.8}
        strokeWidth={2.4}
        strokeLinecap='round'
      />
    </Svg>
  );
}
