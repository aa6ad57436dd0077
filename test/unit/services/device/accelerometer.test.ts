import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createDeviceAccelerometer } from '@services/device/accelerometer';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

function subscribeListener() {
  const remove = jest.fn();
  const listener = jest.fn();
  const addListener = jest.mocked(Accelerometer.addListener).mockReturnValue({ remove });
  const unsubscribe = createDeviceAccelerometer().subscribe(listener);
  return { listener, remove, unsubscribe, emitSample: addListener.mock.lastCall![0] };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { x: 0.5, y: -0.1, z: -0.8 }],
  ['android', { x: -0.5, y: 0.1, z: 0.8 }],
] as const)('a lowered right edge gives a positive x on %s', (platform, sample) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { listener, emitSample } = subscribeListener();

  emitSample({ ...sample, timestamp: 1 });

  expect(listener).toHaveBeenCalledWith({ x: 0.5, y: -0.1, z: -0.8 });
});

test('subscribing requests 20 samples a second', () => {
  subscribeListener();

  expect(Accelerometer.setUpdateInterval).toHaveBeenLastCalledWith(50);
});

test('unsubscribing removes the sensor listener', () => {
  const { remove, unsubscribe } = subscribeListener();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
