import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@hooks/useAppTheme';
import { PAPER_COLORS } from '@styles/artworkColors';

/** The card is laid out on a grid of this size, in the proportions of the shared image. */
export const CARD_GRID = { width: 360, height: 480 };

const STRIPE_WIDTH = 24;
const STRIPE_OFFSETS = Array.from({ length: 10 }, (_, index) => (2 * index + 1) * STRIPE_WIDTH);
const HEADER_PATH = `M0 0v64${'a12 10 0 0 0 24 0'.repeat(CARD_GRID.width / STRIPE_WIDTH)}V0z`;

/** A gingham pattern below a scalloped header. */
export function PackCardBackground(): ReactElement {
  const { colors } = useAppTheme();
  const { width, height } = CARD_GRID;

  return (
    <Svg
      width='100%'
      height='100%'
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio='none'
      style={StyleSheet.absoluteFill}
    >
      <G fill={colors.primaryContainer} fillOpacity={0.7}>
        {STRIPE_OFFSETS.map(offset => (
          <G key={offset}>
            <Rect x={offset} width={STRIPE_WIDTH} height={height} />
            <Rect y={offset} width={width} height={STRIPE_WIDTH} />
          </G>
        ))}
      </G>
      <Path d={HEADER_PATH} transform='translate(0 3)' fill={PAPER_COLORS.shadow} opacity={0.12} />
      <Path d={HEADER_PATH} fill={colors.primary} />
    </Svg>
  );
}
