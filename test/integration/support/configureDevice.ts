import { AccessibilityInfo, Dimensions, useColorScheme } from 'react-native';

/** System settings that the app reads through React Native instead of a service. */
export interface DeviceSettings {
  fontScale?: number;
  isReduceMotionEnabled?: boolean;
  systemColorScheme?: 'light' | 'dark';
}

export function configureDevice({
  fontScale = 1,
  isReduceMotionEnabled = false,
  systemColorScheme = 'light',
}: DeviceSettings) {
  const metrics = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduceMotionEnabled);
  jest.mocked(useColorScheme).mockReturnValue(systemColorScheme);
}
