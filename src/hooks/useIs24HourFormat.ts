import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** Re-reads the device's setting when the app returns from the system settings. */
export function useIs24HourFormat(): boolean {
  const { appLifecycle, clock } = useServices();
  return useSyncExternalStore(
    listener => appLifecycle.subscribe(listener),
    () => clock.uses24HourFormat()
  );
}
