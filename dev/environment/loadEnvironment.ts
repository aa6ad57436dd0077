import { Platform } from 'react-native';

import type { Services } from '@services/services';

import { getFontScale, isDebugPanelEnabled } from './queryParameters';

interface Environment {
  services: Services;
  isDebugPanelVisible: boolean;
}

async function loadBrowserEnvironment(): Promise<Environment> {
  const [
    { createBrowserServices },
    { simulateCoveredScreens },
    { simulateFontScale },
    { simulateNativeGestures },
    { simulateTouchWithMouse },
  ] = await Promise.all([
    import('./createBrowserServices'),
    import('./simulateCoveredScreens'),
    import('./simulateFontScale'),
    import('./simulateNativeGestures'),
    import('./simulateTouchWithMouse'),
    // view-shot imports this at the first capture, when the browser may be offline.
    import('html2canvas-pro'),
  ]);
  simulateCoveredScreens();
  simulateNativeGestures();
  simulateTouchWithMouse();
  const fontScale = getFontScale();
  if (fontScale !== null) {
    simulateFontScale(fontScale);
  }
  return {
    services: createBrowserServices(),
    isDebugPanelVisible: isDebugPanelEnabled(),
  };
}

async function loadPhoneEnvironment(): Promise<Environment> {
  const { createPhoneServices } = await import('./createPhoneServices');
  return { services: createPhoneServices(), isDebugPanelVisible: true };
}

/** The imports are dynamic because each environment's modules fail to load in the other. */
export function loadEnvironment(): Promise<Environment> {
  return Platform.OS === 'web' ? loadBrowserEnvironment() : loadPhoneEnvironment();
}
