import { AppState } from 'react-native';

import type { AppLifecycle, AppLifecycleState } from '../appLifecycle';

/** React Native reports `unknown` or no state before the first transition. */
function toLifecycleState(appState: string | null | undefined): AppLifecycleState {
  return appState === 'active' || appState === 'background' ? appState : 'inactive';
}

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    getState: () => toLifecycleState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', appState =>
        listener(toLifecycleState(appState))
      );
      return () => subscription.remove();
    },
  };
}
