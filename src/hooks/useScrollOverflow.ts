import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Rounding can make content that fits measure slightly taller than its scroll view. */
const HEIGHT_TOLERANCE = 2;

interface ScrollOverflow {
  hasOverflow: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    hasOverflow: contentHeight > viewportHeight + HEIGHT_TOLERANCE,
    scrollViewProps: {
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
