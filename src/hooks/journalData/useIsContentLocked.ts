import { createContext, use } from 'react';

export const IsContentLockedContext = createContext(false);

/** True while the lock screen covers the calling component. */
export function useIsContentLocked(): boolean {
  return use(IsContentLockedContext);
}
