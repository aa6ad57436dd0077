import { useRef } from 'react';

import { useServices } from '@hooks/useServices';

import { useAccelerometer } from './useAccelerometer';

const SHAKE_THRESHOLD_G = 1.8;
const SHAKE_COOLDOWN_MS = 2000;

export function useShakeDetection(onShake: () => void): void {
  const { clock } = useServices();
  const lastShakeTimestampRef = useRef(-Infinity);

  useAccelerometer(({ x, y, z }) => {
    if (Math.hypot(x, y, z) < SHAKE_THRESHOLD_G) {
      return;
    }
    const { timestamp } = clock.getLocalDateTime();
    // The absolute value ends the cooldown when the clock is set back.
    if (Math.abs(timestamp - lastShakeTimestampRef.current) >= SHAKE_COOLDOWN_MS) {
      lastShakeTimestampRef.current = timestamp;
      onShake();
    }
  });
}
