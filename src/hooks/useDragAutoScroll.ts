import { clamp, scrollTo, useFrameCallback, type SharedValue } from 'react-native-reanimated';

import type { Point } from '@domain/dropTargets';
import { SPACING } from '@styles/spacing';

import type { CurrentWeekScroll } from './useCurrentWeekScroll';
import type { ActiveDrag } from './useWrapperDrag';

const EDGE_HEIGHT = 36;
const SCROLL_DP_PER_MS = 0.45;

/** Scrolls today's hidden rows into view while the dragged wrapper is at the viewport's edge. */
export function useDragAutoScroll(
  { geometry, isReleased }: ActiveDrag,
  translation: SharedValue<Point>,
  { scrollViewRef, scrollOffset }: CurrentWeekScroll
): void {
  const { origin, viewport, zones, startScrollOffset } = geometry;
  const viewportBottom = viewport.y + viewport.height;
  const rowFrames = zones.filter(zone => zone.kind === 'part').map(zone => zone.frame);
  const hiddenAbove = Math.max(0, ...rowFrames.map(({ y }) => viewport.y + SPACING.sm - y));
  const hiddenBelow = Math.max(
    0,
    ...rowFrames.map(({ y, height }) => y + height + SPACING.sm - viewportBottom)
  );

  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const movedY = translation.get().y;
    const isAtTop = movedY < 0 && origin.y + movedY < viewport.y + EDGE_HEIGHT;
    const isAtBottom = movedY > 0 && origin.y + movedY > viewportBottom - EDGE_HEIGHT;
    if (isReleased || !(isAtTop || isAtBottom)) {
      return;
    }
    const step = (isAtTop ? -1 : 1) * SCROLL_DP_PER_MS * (timeSincePreviousFrame ?? 0);
    const nextOffset = clamp(
      scrollOffset.get() + step,
      startScrollOffset - hiddenAbove,
      startScrollOffset + hiddenBelow
    );
    if (nextOffset !== scrollOffset.get()) {
      scrollOffset.set(nextOffset);
      scrollTo(scrollViewRef, 0, nextOffset, false);
    }
  });
}
