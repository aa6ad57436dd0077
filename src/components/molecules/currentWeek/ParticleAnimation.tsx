import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useReducedMotion } from '@hooks/useReducedMotion';
import { FLAVOURS } from '@schemas/wrapper';
import { FLAVOUR_COLORS } from '@styles/artworkColors';
import { RADIUS } from '@styles/spacing';

const PARTICLES_PER_FLAVOUR = 6;
/** The last particle starts at this fraction of the animation. */
const MAX_START_PROGRESS = 0.35;

/** Multiples of an irrational number spread evenly over 0 to 1 without forming a pattern. */
function getSpreadValue(index: number, irrational: number): number {
  return (index * irrational) % 1;
}

const PARTICLES = Array.from({ length: PARTICLES_PER_FLAVOUR }, () => FLAVOURS)
  .flat()
  .map((flavour, index) => ({
    color: FLAVOUR_COLORS[flavour].fill,
    xRatio: getSpreadValue(index, Math.SQRT2),
    startProgress: getSpreadValue(index, Math.sqrt(3)) * MAX_START_PROGRESS,
    fallRatio: 0.5 + getSpreadValue(index, Math.sqrt(7)) * 0.4,
    spin: getSpreadValue(index, Math.sqrt(11)) * 2 - 1,
  }));

interface ParticleAnimationProps {
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

/** Particles that fall over the screen and fade. Under reduce-motion they only fade. */
export function ParticleAnimation({ progress }: ParticleAnimationProps): ReactElement {
  return (
    <View aria-hidden testID='particle-animation' style={styles.layer}>
      {PARTICLES.map(particle => (
        <Particle key={particle.xRatio} particle={particle} progress={progress} />
      ))}
    </View>
  );
}

interface ParticleProps extends ParticleAnimationProps {
  particle: (typeof PARTICLES)[number];
}

function Particle({ particle, progress }: ParticleProps): ReactElement {
  const { color, xRatio, startProgress, fallRatio, spin } = particle;
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  const particleStyle = useAnimatedStyle(() => {
    const endProgress = startProgress + 1 - MAX_START_PROGRESS;
    const time = interpolate(progress.get(), [startProgress, endProgress], [0, 1], 'clamp');
    const travel = isMotionReduced ? 0.2 + (0.8 * startProgress) / MAX_START_PROGRESS : time;
    return {
      opacity: interpolate(time, [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: xRatio * width + spin * travel * 36 },
        { translateY: (0.35 * travel + 0.65 * travel ** 2) * fallRatio * height },
        { rotate: `${spin * (90 + travel * 540)}deg` },
      ],
    };
  });

  return <Animated.View style={[styles.particle, { backgroundColor: color }, particleStyle]} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 16, height: 6, borderRadius: RADIUS.full },
});
