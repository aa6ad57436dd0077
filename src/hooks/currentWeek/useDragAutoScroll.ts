import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  scrollTo,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Point } from '@domain/dropTargets';
import { SPACING } from '@styles/spacing';

import type { CurrentWeekScroll } from './useCurrentWeekScroll';
import type { ActiveDrag } from './useWrapperDrag';

const EDGE_HEIGHT = 36;
const SCROLL_DP_PER_MS = 0.45;
const SCROLL_TIMING = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Scrolls today's hidden rows into view while the dragged wrapper is at the viewport's edge. */
export function useDragAutoScroll(
  { geometry, isReleased }: ActiveDrag,
  translation: SharedValue<Point>,
  { scrollViewRef }: CurrentWeekScroll
): void {
  const { origin, viewport, zones, startScrollOffset } = geometry;
  const viewportBottom = viewport.y + viewport.height;
  const rowFrames = zones.filter(zone => zone.kind === 'part').map(zone => zone.frame);
  const hiddenAbove = Math.max(0, ...rowFrames.map(({ y }) => viewport.y + SPACING.sm - y));
  const hiddenBelow = Math.max(
    0,
    ...rowFrames.map(({ y, height }) => y + height + SPACING.sm - viewportBottom)
  );
  const animatedOffset = useSharedValue(startScrollOffset);

  useAnimatedReaction(
    () => {
      // A drag that starts at an edge scrolls only if it moves towards that edge.
      const movedY = isReleased ? 0 : translation.get().y;
      if (movedY < 0 && origin.y + movedY < viewport.y + EDGE_HEIGHT) {
        return startScrollOffset - hiddenAbove;
      }
      if (movedY > 0 && origin.y + movedY > viewportBottom - EDGE_HEIGHT) {
        return startScrollOffset + hiddenBelow;
      }
      return null;
    },
    (targetOffset, previousTargetOffset) => {
      if (targetOffset === null) {
        cancelAnimation(animatedOffset);
      } else if (targetOffset !== previousTargetOffset) {
        const duration = Math.abs(targetOffset - animatedOffset.get()) / SCROLL_DP_PER_MS;
        animatedOffset.set(withTiming(targetOffset, { ...SCROLL_TIMING, duration }));
      }
    }
  );

  useAnimatedReaction(
    () => animatedOffset.get(),
    (offset, previousOffset) => {
      if (previousOffset !== null && offset !== previousOffset) {
        scrollTo(scrollViewRef, 0, offset, false);
      }
    }
  );
}
