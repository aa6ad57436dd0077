import { Platform } from 'react-native';

import { createDeviceScreenPrivacy } from '@services/device/screenPrivacy';

const mockRecordCall = jest.fn();

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: () => mockRecordCall('allowScreenCapture'),
  preventScreenCaptureAsync: () => mockRecordCall('preventScreenCapture'),
  enableAppSwitcherProtectionAsync: blur => mockRecordCall(`enableAppSwitcherProtection(${blur})`),
  disableAppSwitcherProtectionAsync: () => mockRecordCall('disableAppSwitcherProtection'),
}));

beforeEach(() => mockRecordCall.mockClear());
afterEach(() => jest.restoreAllMocks());

test.each([
  [true, 'ios', ['enableAppSwitcherProtection(1)']],
  [false, 'ios', ['disableAppSwitcherProtection']],
  [true, 'android', ['allowScreenCapture', 'preventScreenCapture']],
  [false, 'android', ['allowScreenCapture']],
] as const)('setAppSwitcherHidden(%s) on %s calls %j', async (isHidden, platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createDeviceScreenPrivacy().setAppSwitcherHidden(isHidden);

  expect(mockRecordCall.mock.calls.flat()).toEqual(expected);
});
