import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { useRemainingFraction } from '@hooks/pause/usePauseCountdown';
import { useAppTheme } from '@hooks/useAppTheme';
import type { CravingPause } from '@schemas/cravingPause';

import { DIAL_GRID_SIZE, DIAL_VIEW_BOX, RING_RADIUS, RING_WIDTH } from './PauseDial';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const MARKER_SIZE = 56;

/** The arc of the remaining time, with a sweet at its moving end. */
export function CountdownRing({
  pause,
  size,
}: {
  pause: CravingPause;
  size: number;
}): ReactElement {
  const { colors } = useAppTheme();
  const fraction = useRemainingFraction(pause);
  const scale = size / DIAL_GRID_SIZE;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${fraction.get() * 360}deg` }],
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <G transform='rotate(-90)'>
          <AnimatedCircle
            r={RING_RADIUS}
            fill='none'
            stroke={colors.primary}
            strokeWidth={RING_WIDTH}
            strokeLinecap='round'
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </G>
      </Svg>
      <Animated.View
        testID='countdown-marker'
        style={[StyleSheet.absoluteFill, styles.marker, markerStyle]}
      >
        <View style={{ marginTop: size / 2 - (RING_RADIUS + MARKER_SIZE / 2) * scale }}>
          <WrapperArtwork shape='drop' flavour='strawberry' size={MARKER_SIZE * scale} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { pointerEvents: 'none' },
  marker: { alignItems: 'center' },
});
