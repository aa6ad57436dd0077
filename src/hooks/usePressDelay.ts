import { useEffect, useState } from 'react';

/** Longer than the gap between the two taps of a double tap. */
const PRESS_DELAY_MS = 450;

/**
 * True for a short time after `contentKey` changes. Ignore presses meanwhile, so that the second
 * tap of a double tap does not activate a control that has just appeared under the pointer.
 */
export function usePressDelay(contentKey: unknown): boolean {
  const [state, setState] = useState({ contentKey, isDelayed: false });
  if (state.contentKey !== contentKey) {
    setState({ contentKey, isDelayed: true });
  }

  useEffect(() => {
    if (!state.isDelayed) {
      return undefined;
    }
    const timer = setTimeout(() => setState({ ...state, isDelayed: false }), PRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state]);

  return state.isDelayed;
}
