import { useEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useFeedback } from '@hooks/useFeedback';

import { useShakeDetection } from './useShakeDetection';

/** Shorter than the shake cooldown, so two animations never overlap. */
const SHAKE_TIMING = { duration: 1800, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface ShakeAnimation {
  isShaking: boolean;
  /** Runs from 0 to 1 while `isShaking` is true, and is 0 otherwise. */
  shakeProgress: SharedValue<number>;
}

export function useShakeAnimation(): ShakeAnimation {
  const playFeedback = useFeedback();
  const [isShaking, setIsShaking] = useState(false);
  const shakeProgress = useSharedValue(0);

  useShakeDetection(() => {
    playFeedback('deviceShaken');
    setIsShaking(true);
  });

  useEffect(() => {
    if (!isShaking) {
      return undefined;
    }
    shakeProgress.set(withTiming(1, SHAKE_TIMING, () => scheduleOnRN(setIsShaking, false)));
    return () => shakeProgress.set(0);
  }, [isShaking, shakeProgress]);

  return { isShaking, shakeProgress };
}
