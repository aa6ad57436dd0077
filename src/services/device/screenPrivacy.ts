import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return {
    async setAppSwitcherHidden(isHidden) {
      if (Platform.OS === 'ios') {
        await (isHidden
          ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : disableAppSwitcherProtectionAsync());
        return;
      }
      // Android has only FLAG_SECURE, which blocks screenshots too. The library ignores a repeated
      // prevent call, so allow first: a recreated activity has a new window without the flag.
      await allowScreenCaptureAsync();
      if (isHidden) {
        await preventScreenCaptureAsync();
      }
    },
  };
}
