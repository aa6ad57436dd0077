import { Accelerometer as AccelerometerSensor } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Accelerometer } from '../accelerometer';

const UPDATE_INTERVAL_MS = 50;

export function createDeviceAccelerometer(): Accelerometer {
  // iOS reports the direction of gravity. Android reports the opposite vector.
  const sign = Platform.OS === 'android' ? -1 : 1;

  return {
    subscribe(listener) {
      AccelerometerSensor.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = AccelerometerSensor.addListener(({ x, y, z }) =>
        listener({ x: sign * x, y: sign * y, z: sign * z })
      );
      return () => subscription.remove();
    },
  };
}
