import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { getRemainingMilliseconds } from '@domain/pauses';
import { useAppLifecycleState } from '@hooks/useAppLifecycleState';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { useServices } from '@hooks/useServices';
import { MILLISECONDS_PER_MINUTE } from '@schemas/calendar';
import type { CravingPause } from '@schemas/cravingPause';

const SECOND_MS = 1000;

function useInitialRemainingMs(pause: CravingPause): number {
  const { clock } = useServices();
  const [initialMs] = useState(() =>
    getRemainingMilliseconds(pause, clock.getLocalDateTime().timestamp)
  );
  return initialMs;
}

/**
 * Returns `select(remainingMs)`, and renders only when that value changes. Each tick reads the
 * clock, so the value is correct after a suspension or a clock change.
 */
function useCountdownValue<Value>(
  pause: CravingPause,
  select: (remainingMs: number) => Value
): Value {
  const initialMs = useInitialRemainingMs(pause);
  const [value, setValue] = useState(select(initialMs));
  useCountdownTick(pause, remainingMs => setValue(select(remainingMs)));
  return value;
}

/** Calls `onTick` at each full second before `pause.endsAt`, while the screen is visible. */
function useCountdownTick(pause: CravingPause, onTick: (remainingMs: number) => void): void {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isInBackground = useAppLifecycleState() === 'background';
  const emitTick = useEffectEvent(onTick);

  useEffect(() => {
    if (!isFocused || isInBackground) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;

    function runTick(): void {
      const remainingMs = getRemainingMilliseconds(pause, clock.getLocalDateTime().timestamp);
      emitTick(remainingMs);
      timer = setTimeout(runTick, remainingMs % SECOND_MS || SECOND_MS);
    }

    runTick();
    return () => clearTimeout(timer);
  }, [clock, pause, isFocused, isInBackground]);
}

export function useRemainingSeconds(pause: CravingPause): number {
  return useCountdownValue(pause, remainingMs => Math.ceil(remainingMs / SECOND_MS));
}

export function useIsPauseExpired(pause: CravingPause): boolean {
  return useCountdownValue(pause, remainingMs => remainingMs === 0);
}

/** The remaining fraction of `pause`, from 1 to 0. It is animated on the UI thread. */
export function useRemainingFraction(pause: CravingPause): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const durationMs = pause.minutes * MILLISECONDS_PER_MINUTE;
  const fraction = useSharedValue(useInitialRemainingMs(pause) / durationMs);

  useCountdownTick(pause, remainingMs => {
    fraction.set(remainingMs / durationMs);
    if (!isMotionReduced && remainingMs > 0) {
      // Reanimated's own reduce-motion flag is read once at launch and would skip to the end.
      const config = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
      fraction.set(withTiming(0, { ...config, duration: remainingMs }));
    }
  });
  useEffect(() => () => cancelAnimation(fraction), [fraction]);

  return fraction;
}
