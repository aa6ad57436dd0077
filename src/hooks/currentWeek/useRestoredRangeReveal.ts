import { useEffect, useEffectEvent } from 'react';

import { isDayInRange } from '@domain/days';
import type { SectionDay, WeekSections } from '@domain/weekSections';
import { useReducedMotion } from '@hooks/useReducedMotion';
import type { DayRange } from '@schemas/calendar';
import { SPACING } from '@styles/spacing';

import type { CurrentWeekScroll } from './useCurrentWeekScroll';
import { getSectionKey, VIEWPORT_KEY, type ViewFrames } from './useViewFrames';

/** The screen's transition ends first, so that the scroll view has its new content height. */
const SCROLL_DELAY_MS = 400;

/** Returns the view key of the section with wrappers in `range`, or else of the first such day. */
function findRevealKey({ days, otherSections }: WeekSections, range: DayRange): string | undefined {
  const isRestored = ({ day, wrappers }: SectionDay): boolean =>
    wrappers.length > 0 && isDayInRange(day, range);
  const section = otherSections.find(section => section.days.some(isRestored));
  return section ? getSectionKey(section.range) : days.find(isRestored)?.day;
}

interface RestoredRangeRevealOptions {
  restoredRange: DayRange | undefined;
  sections: WeekSections;
  viewFrames: ViewFrames;
  scroll: CurrentWeekScroll;
  onRevealed: () => void;
}

/** Scrolls to the wrappers of `restoredRange`, then calls `onRevealed`. */
export function useRestoredRangeReveal({
  restoredRange,
  sections,
  viewFrames: { measureFrame },
  scroll: { scrollViewRef, scrollOffset },
  onRevealed,
}: RestoredRangeRevealOptions): void {
  const isMotionReduced = useReducedMotion();

  const revealRange = useEffectEvent((range: DayRange) => {
    const key = findRevealKey(sections, range);
    const frame = key === undefined ? undefined : measureFrame(key);
    const viewport = measureFrame(VIEWPORT_KEY);
    // Today has no frame under its date. It is at the top.
    const y = frame && viewport ? scrollOffset.get() + frame.y - viewport.y - SPACING.md : 0;
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    onRevealed();
  });

  useEffect(() => {
    if (restoredRange === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => revealRange(restoredRange), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [restoredRange]);
}
