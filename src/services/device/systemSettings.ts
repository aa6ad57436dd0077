import { Linking } from 'react-native';

import type { SystemSettings } from '../systemSettings';

export function createDeviceSystemSettings(): SystemSettings {
  return { openAppSettings: () => Linking.openSettings() };
}
