import { Platform } from 'react-native';

import type { Services } from '@services/services';

interface Environment {
  services: Services;
  isDebugPanelVisible: boolean;
}

/** Reads the query parameters `debugPanel=hidden` and `fontScale=<number>`. */
async function loadBrowserEnvironment(): Promise<Environment> {
  const [{ createBrowserServices }, { simulateFontScale }, { simulateNativeGestures }] =
    await Promise.all([
      import('./createBrowserServices'),
      import('./simulateFontScale'),
      import('./simulateNativeGestures'),
      // view-shot imports this at the first capture, when the browser may be offline.
      import('html2canvas-pro'),
    ]);
  simulateNativeGestures();
  const parameters = new URLSearchParams(location.search);
  if (parameters.has('fontScale')) {
    simulateFontScale(Number(parameters.get('fontScale')));
  }
  return {
    services: createBrowserServices(),
    isDebugPanelVisible: parameters.get('debugPanel') !== 'hidden',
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
