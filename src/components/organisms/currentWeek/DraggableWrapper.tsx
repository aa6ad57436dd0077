import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { getWrapperRotation } from '@components/atoms/artwork/getWrapperRotation';
import { WrapperFlipButton } from '@components/molecules/WrapperFlipButton';
import { useCurrentWeekInteractions } from '@hooks/currentWeek/useCurrentWeekInteractions';
import { useWrapperAccessibilityActions } from '@hooks/currentWeek/useWrapperAccessibilityActions';
import type { DragSource } from '@hooks/currentWeek/useWrapperDrag';
import { useWrapperPanGesture } from '@hooks/currentWeek/useWrapperPanGesture';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { BOUNCY_SPRING, SHORT_TIMING } from '@styles/motion';

/** The form's closing transition would cover an earlier start. */
const ENTRY_DELAY_MS = 250;
const ENTRY_HEIGHT = 110;
const ENTRY_DEGREES = -40;
const DRAG_SOURCE_OPACITY = 0.2;
/** The wrappers jiggle during this fraction of the shake animation. */
const JIGGLE_FRACTION = 0.45;
const JIGGLE_CYCLE_COUNT = 4;
const JIGGLE_DEGREES = 16;

interface DraggableWrapperProps extends DragSource {
  isFlipped: boolean;
  onFlip: () => void;
}

/** Stays in its row during a drag, while `DragOverlay` draws the copy that follows the pointer. */
export function DraggableWrapper({
  wrapper,
  sectionDay,
  size,
  isFlipped,
  onFlip,
}: DraggableWrapperProps): ReactElement {
  const { drag, viewFrames, highlightOffset, shakeProgress, createdWrapperId } =
    useCurrentWeekInteractions();
  const isMotionReduced = useReducedMotion();
  const panGesture = useWrapperPanGesture({ wrapper, sectionDay, size });
  const accessibilityProps = useWrapperAccessibilityActions(wrapper, sectionDay);
  const isDragged = drag.activeDrag?.wrapper.id === wrapper.id;
  const isCreated = createdWrapperId === wrapper.id;
  const jiggleDirection = getWrapperRotation(wrapper.id) < 0 ? -1 : 1;
  const entryProgress = useSharedValue(isCreated ? 0 : 1);

  useLayoutEffect(() => {
    if (isCreated) {
      const entry = isMotionReduced ? withTiming(1, SHORT_TIMING) : withSpring(1, BOUNCY_SPRING);
      entryProgress.set(0);
      entryProgress.set(withDelay(ENTRY_DELAY_MS, entry, ReduceMotion.Never));
    }
  }, [entryProgress, isCreated, isMotionReduced]);

  const motionStyle = useAnimatedStyle(() => {
    const remaining = isMotionReduced ? 0 : 1 - entryProgress.get();
    const phase = isMotionReduced ? 0 : Math.min(shakeProgress.get() / JIGGLE_FRACTION, 1);
    const jiggle = Math.sin(phase * JIGGLE_CYCLE_COUNT * 2 * Math.PI) * (1 - phase);
    const angle = remaining * ENTRY_DEGREES + jiggle * jiggleDirection * JIGGLE_DEGREES;
    return {
      opacity: interpolate(entryProgress.get(), [0, isMotionReduced ? 1 : 0.3], [0, 1], 'clamp'),
      // The absolute value turns the spring's overshoot into a bounce.
      transform: [
        { translateY: -Math.abs(remaining) * ENTRY_HEIGHT - Math.abs(jiggle) * 4 },
        { rotate: `${angle}deg` },
      ],
    };
  });

  return (
    <View
      ref={view => viewFrames.registerView(wrapper.id, view)}
      testID={`wrapper-${wrapper.id}`}
      collapsable={false}
      style={[styles.slot, isDragged && styles.dragSource]}
    >
      <GestureDetector gesture={panGesture}>
        <Animated.View testID={`wrapper-motion-${wrapper.id}`} style={motionStyle}>
          <WrapperFlipButton
            wrapper={wrapper}
            size={size}
            isFlipped={isFlipped}
            onFlip={onFlip}
            isReadOnly={sectionDay.isReadOnly}
            hasCompactTag={!sectionDay.isToday}
            highlightOffset={highlightOffset}
            {...accessibilityProps}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { maxWidth: '100%' },
  dragSource: { opacity: DRAG_SOURCE_OPACITY },
});
