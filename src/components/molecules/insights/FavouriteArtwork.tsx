import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Sparkle } from '@components/atoms/artwork/Sparkle';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { useAppTheme } from '@hooks/useAppTheme';
import type { Wrapper } from '@schemas/wrapper';
import { GOLD_COLORS, PAPER_COLORS } from '@styles/artworkColors';

interface FavouriteArtworkProps {
  /** `null` fills the ball with mist. */
  wrapper: Pick<Wrapper, 'shape' | 'flavour'> | null;
  size: number;
}

export function FavouriteArtwork({ wrapper, size }: FavouriteArtworkProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, stroke, highlight } = GOLD_COLORS;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox='0 0 120 120'>
        <Circle cx={60} cy={52} r={51} fill={colors.surface} opacity={0.35} />
        <Circle
          cx={60}
          cy={52}
          r={45}
          fill={colors.surface}
          stroke={colors.primary}
          strokeOpacity={0.35}
          strokeWidth={1.2}
        />
        <Path
          d='M17 65q13-9 28-1t29 2 30-4a45 45 0 0 1-87 3z'
          fill={colors.primary}
          opacity={0.1}
        />
        <Path d='M23 78q16-8 33 0t43-4a45 45 0 0 1-76 4z' fill={colors.primary} opacity={0.12} />
        <Path
          d='M77 18a38 38 0 0 1 19 22'
          fill='none'
          stroke={colors.primary}
          strokeOpacity={0.25}
          strokeWidth={3}
          strokeLinecap='round'
        />
        <Path
          d='M37 90q23 12 46 0l7 19H30z'
          fill={fill}
          stroke={stroke}
          strokeWidth={1.4}
          strokeLinejoin='round'
        />
        <Rect
          x={24}
          y={107}
          width={72}
          height={9}
          rx={4.5}
          fill={fill}
          stroke={stroke}
          strokeWidth={1.4}
        />
        <Path
          d='M31 110.6h20M40 97l-2 6'
          stroke={highlight}
          strokeWidth={2}
          strokeLinecap='round'
        />
        <Sparkle x={108} y={13} radius={8} color={fill} />
        <Sparkle x={10} y={88} radius={6} color={fill} />
        <Sparkle x={13} y={12} radius={4} color={PAPER_COLORS.gloss} />
        {!wrapper && (
          <>
            <Sparkle x={57} y={46} radius={15} color={colors.primary} />
            <Sparkle x={74} y={35} radius={5} color={fill} />
            <Sparkle x={41} y={34} radius={3.5} color={colors.outline} />
          </>
        )}
      </Svg>
      {wrapper && (
        <View style={[styles.wrapper, { top: size * 0.15, left: size * 0.22 }]}>
          <WrapperArtwork {...wrapper} size={size * 0.56} rotationDegrees={-10} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'absolute' },
});
