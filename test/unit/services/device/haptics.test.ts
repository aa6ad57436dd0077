import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createDeviceHaptics } from '@services/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['selection', selectionAsync, []],
  ['light', impactAsync, ['light']],
  ['medium', impactAsync, ['medium']],
  ['success', notificationAsync, ['success']],
  ['warning', notificationAsync, ['warning']],
] as const)('%s makes the matching library call', (type, libraryFunction, expectedArguments) => {
  createDeviceHaptics().playHaptic(type);

  expect(jest.mocked(libraryFunction).mock.calls).toEqual([expectedArguments]);
});

test('a rejection from the library is handled', () => {
  const rejection = Promise.reject(new Error('no vibrator'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(selectionAsync).mockReturnValueOnce(rejection);

  createDeviceHaptics().playHaptic('selection');

  expect(catchRejection).toHaveBeenCalled();
});
