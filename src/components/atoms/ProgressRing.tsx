import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';

const STROKE_WIDTH = 6;

interface ProgressRingProps {
  size: number;
  /** The filled part, from 0 to 1, clockwise from the top. */
  fraction: number;
}

/** A small, static ring around `children`. */
export function ProgressRing({
  size,
  fraction,
  children,
}: PropsWithChildren<ProgressRingProps>): ReactElement {
  const { colors } = useAppTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;

  return (
    <View aria-hidden style={[layoutStyles.centered, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          r={radius}
          fill='none'
          stroke={colors.primaryContainer}
          strokeWidth={STROKE_WIDTH}
        />
        {fraction > 0 && (
          <Circle
            r={radius}
            transform='rotate(-90)'
            fill='none'
            stroke={colors.primary}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap='round'
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
