import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Sparkle } from '@components/atoms/artwork/Sparkle';
import { useAppTheme } from '@hooks/useAppTheme';
import { FLAVOUR_COLORS, GOLD_COLORS, PAPER_COLORS } from '@styles/artworkColors';

import { DIAL_VIEW_BOX, RING_RADIUS, RING_WIDTH } from './PauseDial';

const STRIPE_COUNT = 30;
const STRIPE_PATH = `M-7 ${-RING_RADIUS + RING_WIDTH / 2}h7l7 ${-RING_WIDTH}h-7z`;
const HEART_PATH = 'M0 42C-30 22-46 4-46-14c0-28 36-33 46-8 10-25 46-20 46 8C46 4 30 22 0 42z';
const SPARKLES = [
  { x: -108, y: -98, radius: 12 },
  { x: -88, y: -118, radius: 6 },
  { x: 112, y: -88, radius: 7 },
  { x: 104, y: 104, radius: 11 },
  { x: -112, y: 88, radius: 6 },
  { x: 46, y: -44, radius: 7 },
];

/** A striped ring around a heart-shaped sweet. */
export function CompletedRing({ size }: { size: number }): ReactElement {
  const { colors } = useAppTheme();
  const { fill, stroke, highlight } = FLAVOUR_COLORS.strawberry;

  return (
    <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <Circle r={RING_RADIUS} fill='none' stroke={colors.primary} strokeWidth={RING_WIDTH} />
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <Path
            key={index}
            d={STRIPE_PATH}
            transform={`rotate(${(index * 360) / STRIPE_COUNT})`}
            fill={colors.primaryContainer}
          />
        ))}
        <Path d={HEART_PATH} transform='translate(0 5)' fill={PAPER_COLORS.shadow} opacity={0.12} />
        <Path d={HEART_PATH} fill={fill} stroke={stroke} strokeWidth={2} strokeLinejoin='round' />
        <Path
          d='M0 42C-22 27-37 13-43-1-34 11-19 22 0 32 19 22 34 11 43-1 37 13 22 27 0 42z'
          fill={stroke}
          opacity={0.3}
        />
        <Path
          d='M14-24q8-7 17-2'
          fill='none'
          stroke={highlight}
          strokeWidth={4}
          strokeLinecap='round'
        />
        <Path
          d='M-36-11q-1-14 12-17'
          fill='none'
          stroke={PAPER_COLORS.gloss}
          strokeWidth={4}
          strokeLinecap='round'
          opacity={0.85}
        />
        {SPARKLES.map(sparkle => (
          <Sparkle key={`${sparkle.x},${sparkle.y}`} {...sparkle} color={GOLD_COLORS.fill} />
        ))}
      </Svg>
    </Animated.View>
  );
}
