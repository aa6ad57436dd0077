import { useRef } from 'react';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Point } from '@domain/dropTargets';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { useSetting } from '@hooks/useSetting';
import { SHORT_TIMING } from '@styles/motion';

import { useAccelerometer } from './useAccelerometer';

/** Gravity along the y axis of a phone that is held for reading, where the gloss is centred. */
const RESTING_Y_G = -0.5;
const FULL_TILT_G = 0.5;
/** Smaller changes are hand tremor, and would keep every gloss animating. */
const MIN_OFFSET_CHANGE = 0.06;

/** The direction of the light from -1 to 1 on each axis, or undefined while the effect is off. */
export function useTiltHighlight(): SharedValue<Point> | undefined {
  const isSettingOn = useSetting('tiltLight');
  const isMotionReduced = useReducedMotion();
  const isEnabled = isSettingOn && !isMotionReduced;
  const highlightOffset = useSharedValue({ x: 0, y: 0 });
  const lastOffsetRef = useRef<Point>({ x: 0, y: 0 });

  useAccelerometer(acceleration => {
    // The gloss moves towards the raised edge.
    const x = clamp(-acceleration.x / FULL_TILT_G, -1, 1);
    const y = clamp((acceleration.y - RESTING_Y_G) / FULL_TILT_G, -1, 1);
    if (Math.hypot(x - lastOffsetRef.current.x, y - lastOffsetRef.current.y) >= MIN_OFFSET_CHANGE) {
      lastOffsetRef.current = { x, y };
      highlightOffset.set(withTiming({ x, y }, SHORT_TIMING));
    }
  }, isEnabled);

  return isEnabled ? highlightOffset : undefined;
}
