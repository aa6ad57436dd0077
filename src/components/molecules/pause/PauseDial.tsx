import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getScallopedCirclePath } from '@components/atoms/artwork/getScallopedCirclePath';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';

/** Every layer of the dial uses this grid, whose origin is the centre. */
export const DIAL_GRID_SIZE = 260;
export const DIAL_VIEW_BOX = '-130 -130 260 260';
export const RING_RADIUS = 110;
export const RING_WIDTH = 13;

const DOILY_PATH = getScallopedCirclePath(88, 28);
const HOLE_RADIUS = 84;
const HOLE_SPACING = (2 * Math.PI * HOLE_RADIUS) / 28;

interface PauseDialProps {
  size: number;
  /** Drawn over the ring's track, at the size of the dial. */
  overlay?: ReactNode;
}

/** The empty ring, and a paper doily with `children` at its centre. */
export function PauseDial({
  size,
  overlay,
  children,
}: PropsWithChildren<PauseDialProps>): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={[layoutStyles.centered, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={DIAL_VIEW_BOX}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          r={RING_RADIUS}
          fill='none'
          stroke={colors.primaryContainer}
          strokeWidth={RING_WIDTH}
        />
        <Path
          d={DOILY_PATH}
          fill={colors.surface}
          stroke={colors.outlineVariant}
          strokeWidth={0.8}
        />
        <Circle
          r={HOLE_RADIUS}
          fill='none'
          stroke={colors.outlineVariant}
          strokeWidth={3.4}
          strokeLinecap='round'
          strokeDasharray={[0.01, HOLE_SPACING - 0.01]}
          strokeDashoffset={HOLE_SPACING / 2}
        />
      </Svg>
      {overlay}
      <View>{children}</View>
    </View>
  );
}
