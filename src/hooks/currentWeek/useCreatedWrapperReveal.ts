import { useEffect, useEffectEvent } from 'react';

import { SPACING } from '@styles/spacing';

import type { CurrentWeekScroll } from './useCurrentWeekScroll';
import { VIEWPORT_KEY, type ViewFrames } from './useViewFrames';

/** Longer than the wrapper's entry animation. */
const REVEAL_DURATION_MS = 1500;

/** Scrolls a created wrapper into view, and calls `onRevealed` when its entry has ended. */
export function useCreatedWrapperReveal(
  createdWrapperId: string | undefined,
  { measureFrame }: ViewFrames,
  { scrollViewRef, scrollOffset }: CurrentWeekScroll,
  onRevealed: () => void
): void {
  const handleRevealed = useEffectEvent(onRevealed);

  useEffect(() => {
    if (createdWrapperId === undefined) {
      return undefined;
    }
    const frame = measureFrame(createdWrapperId);
    const viewport = measureFrame(VIEWPORT_KEY);
    if (frame && viewport) {
      const hiddenHeight = frame.y + frame.height + SPACING.xxl - (viewport.y + viewport.height);
      if (hiddenHeight > 0 || frame.y < viewport.y) {
        const y = Math.max(0, scrollOffset.get() + hiddenHeight);
        scrollViewRef.current?.scrollTo({ y, animated: false });
      }
    }
    const timer = setTimeout(handleRevealed, REVEAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [createdWrapperId, measureFrame, scrollOffset, scrollViewRef]);
}
