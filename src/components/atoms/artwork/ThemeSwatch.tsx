import Color from 'color';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ThemeName } from '@schemas/settings';
import { PAPER_COLORS } from '@styles/artworkColors';
import { PALETTES } from '@styles/palettes';

const ACCENT_PATH =
  'M.5 24a23.5 23.5 0 0 1 47 0c-1 5-6.5 5-7.5 1s-6-4-6 1v6c0 5-7 5-7 0v-4c0-5-6-5-6.5-1s-6 4-6.5 0-5-4-5.5 0S1.5 30 .5 24z';

/** A round sample of the colours of `themeName`. It is the same in light and dark. */
export function ThemeSwatch({
  themeName,
  size,
}: {
  themeName: ThemeName;
  size: number;
}): ReactElement {
  const { light, dark } = PALETTES[themeName];
  const outlineColor = Color(dark.primary).mix(Color(light.primary), 0.35).hex();

  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 48 48'>
      <Circle cx={24} cy={24} r={23.5} fill={light.primaryContainer} />
      <Path d={ACCENT_PATH} fill={dark.primary} />
      <Circle cx={24} cy={24} r={23.5} fill='none' stroke={outlineColor} />
      <Path
        d='M8 16q3-6 9-8.5'
        fill='none'
        stroke={PAPER_COLORS.gloss}
        strokeWidth={2.4}
        strokeLinecap='round'
        opacity={0.85}
      />
      <Path
        d='m26 9 3 1.5M36 17l1.5-3M22 18l3-1.5'
        stroke={light.primary}
        strokeWidth={2}
        strokeLinecap='round'
      />
    </Svg>
  );
}
