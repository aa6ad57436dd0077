import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useIsContentLocked } from '@hooks/journalData/useIsContentLocked';
import { useServices } from '@hooks/useServices';
import type { Acceleration } from '@services/accelerometer';

/** Calls `onAcceleration` while the screen is focused, unlocked and in the foreground. */
export function useAccelerometer(
  onAcceleration: (acceleration: Acceleration) => void,
  isEnabled = true
): void {
  const { accelerometer, appLifecycle } = useServices();
  const navigation = useNavigation();
  const isContentLocked = useIsContentLocked();
  const isAllowed = isEnabled && !isContentLocked;
  const handleAcceleration = useEffectEvent(onAcceleration);

  // Listeners instead of state: a covered screen is frozen and does not render.
  useEffect(() => {
    let stopSensor: (() => void) | undefined;

    function updateSensor(): void {
      stopSensor?.();
      const shouldRun = isAllowed && navigation.isFocused() && appLifecycle.getState() === 'active';
      stopSensor = shouldRun ? accelerometer.subscribe(handleAcceleration) : undefined;
    }

    updateSensor();
    const unsubscribeFunctions = [
      navigation.addListener('focus', updateSensor),
      navigation.addListener('blur', updateSensor),
      appLifecycle.subscribe(updateSensor),
    ];
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      stopSensor?.();
    };
  }, [accelerometer, appLifecycle, isAllowed, navigation]);
}
