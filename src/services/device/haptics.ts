import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics, HapticType } from '../haptics';

const PLAY_FUNCTIONS: Record<HapticType, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createDeviceHaptics(): Haptics {
  return {
    playHaptic(type) {
      PLAY_FUNCTIONS[type]().catch(() => {
        // Feedback is optional, so a device that cannot vibrate is not an error.
      });
    },
  };
}
