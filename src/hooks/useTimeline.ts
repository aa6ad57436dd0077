import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Returns the milliseconds since mounting, up to `durationMs`. Unmounting cancels `onEnd`. */
export function useTimeline(durationMs: number, onEnd: () => void): SharedValue<number> {
  const elapsedMs = useSharedValue(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    elapsedMs.set(
      withTiming(durationMs, {
        duration: durationMs,
        easing: Easing.linear,
        // The caller chooses what to draw under reduce-motion.
        reduceMotion: ReduceMotion.Never,
      })
    );
    const timer = setTimeout(handleEnd, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, elapsedMs]);

  return elapsedMs;
}
