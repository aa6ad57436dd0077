import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsContentLocked } from '@hooks/journalData/useIsContentLocked';

/** Has the screen reader speak `message` whenever it changes to a string. The lock defers it. */
export function useAnnouncement(message: string | null): void {
  const isContentLocked = useIsContentLocked();

  useEffect(() => {
    if (message !== null && !isContentLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isContentLocked]);
}
