import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@hooks/useAppTheme';
import type { ColorSchemeSetting, ThemeName } from '@schemas/settings';
import { GOLD_COLORS } from '@styles/artworkColors';
import { PALETTES } from '@styles/palettes';

import { Sparkle } from './Sparkle';

const SUN_RAY_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

interface ColorSchemeSwatchProps {
  colorScheme: ColorSchemeSetting;
  themeName: ThemeName;
  size: number;
}

/** A sun on the light palette, a moon on the dark one, or half of each. */
export function ColorSchemeSwatch({
  colorScheme,
  themeName,
  size,
}: ColorSchemeSwatchProps): ReactElement {
  const { colors } = useAppTheme();
  const { light, dark } = PALETTES[themeName];

  return (
    <Svg aria-hidden width={size} height={size} viewBox='-32 -32 64 64'>
      <Circle r={31.5} fill={colorScheme === 'dark' ? dark.background : light.surfaceVariant} />
      {colorScheme === 'light' && <Sun />}
      {colorScheme === 'dark' && <Moon />}
      {colorScheme === 'system' && (
        <>
          <Path d='M22.3-22.3a31.5 31.5 0 0 1-44.6 44.6z' fill={dark.background} />
          <Sun transform='translate(-11 -11) scale(0.56)' />
          <Moon transform='translate(11 11) scale(0.6)' />
        </>
      )}
      <Circle r={31.5} fill='none' stroke={colors.outlineVariant} />
    </Svg>
  );
}

function Sun({ transform }: { transform?: string }): ReactElement {
  return (
    <G transform={transform} stroke={GOLD_COLORS.stroke} strokeLinecap='round'>
      <Circle r={11} fill={GOLD_COLORS.fill} strokeWidth={1.4} />
      <Path d='M-7-2a7 7 0 0 1 5-5' fill='none' stroke={GOLD_COLORS.highlight} strokeWidth={2} />
      {SUN_RAY_ANGLES.map(angle => (
        <Path key={angle} d='M0-16v-4' transform={`rotate(${angle})`} strokeWidth={2.4} />
      ))}
    </G>
  );
}

function Moon({ transform }: { transform?: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d='M-4-15A15.5 15.5 0 1 0 14 6 14 14 0 0 1-4-15z' fill={GOLD_COLORS.highlight} />
      <Sparkle x={9} y={-8} radius={5} color={GOLD_COLORS.fill} />
      <Sparkle x={18} y={-1} radius={2.5} color={GOLD_COLORS.highlight} />
    </G>
  );
}
