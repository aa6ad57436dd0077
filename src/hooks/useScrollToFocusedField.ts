import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollViewInstance } from 'react-native';

import { SPACING } from '@styles/spacing';

interface FocusedFieldScrolling {
  scrollViewProps: {
    ref: RefObject<ScrollViewInstance | null>;
    onLayout: () => void;
    onContentSizeChange: () => void;
  };
  /** For the direct child of the scroll view that contains the field. */
  onFieldLayout: (event: LayoutChangeEvent) => void;
  onFieldFocus: () => void;
  onFieldBlur: () => void;
}

/** Keeps a focused field, and as much as fits below it, in view while the keyboard opens. */
export function useScrollToFocusedField(): FocusedFieldScrolling {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const fieldYRef = useRef(0);
  const isFocusedRef = useRef(false);

  function scrollToField(): void {
    if (isFocusedRef.current) {
      scrollViewRef.current?.scrollTo({ y: fieldYRef.current - SPACING.sm, animated: false });
    }
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: scrollToField,
      onContentSizeChange: scrollToField,
    },
    onFieldLayout: event => {
      fieldYRef.current = event.nativeEvent.layout.y;
      scrollToField();
    },
    onFieldFocus: () => {
      isFocusedRef.current = true;
      scrollToField();
    },
    onFieldBlur: () => {
      isFocusedRef.current = false;
    },
  };
}
