import {
  ReduceMotion,
  type WithSpringConfig,
  type WithTimingConfig,
} from 'react-native-reanimated';

// Reanimated reads the system's reduce-motion setting only at launch and then skips animations.
// These configurations always run, and their callers choose a fade through `useReducedMotion`.

export const SHORT_TIMING = {
  duration: 140,
  reduceMotion: ReduceMotion.Never,
} satisfies WithTimingConfig;

export const FIRM_SPRING = {
  duration: 380,
  dampingRatio: 0.8,
  reduceMotion: ReduceMotion.Never,
} satisfies WithSpringConfig;

export const BOUNCY_SPRING = {
  duration: 850,
  dampingRatio: 0.55,
  reduceMotion: ReduceMotion.Never,
} satisfies WithSpringConfig;

/** A pointer that moves this far drags. One that stays closer taps or holds. */
export const DRAG_ACTIVATION_DISTANCE = 8;
export const LONG_PRESS_DURATION_MS = 500;
