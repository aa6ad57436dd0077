import { useSyncExternalStore } from 'react';

import type { AppLifecycleState } from '@services/appLifecycle';

import { useServices } from './useServices';

export function useAppLifecycleState(): AppLifecycleState {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(
    listener => appLifecycle.subscribe(listener),
    () => appLifecycle.getState()
  );
}
