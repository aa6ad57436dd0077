import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getWrapperRotation } from '@components/atoms/artwork/getWrapperRotation';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { getCenter } from '@domain/dropTargets';
import { useCurrentWeekInteractions } from '@hooks/currentWeek/useCurrentWeekInteractions';
import type { CurrentWeekScroll } from '@hooks/currentWeek/useCurrentWeekScroll';
import { useDragAutoScroll } from '@hooks/currentWeek/useDragAutoScroll';
import type { ActiveDrag } from '@hooks/currentWeek/useWrapperDrag';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { FIRM_SPRING, SHORT_TIMING } from '@styles/motion';

const LIFTED_SCALE = 1.35;
const LIFTED_DEGREES = 8;

interface DragOverlayProps {
  activeDrag: ActiveDrag;
  scroll: CurrentWeekScroll;
}

/**
 * The dragged wrapper, drawn above the whole screen so that no card or scroll view clips it. Its
 * parent is the view with `SCREEN_KEY`. After the release it moves to wherever the wrapper now is.
 */
export function DragOverlay({ activeDrag, scroll }: DragOverlayProps): ReactElement {
  const { drag, viewFrames } = useCurrentWeekInteractions();
  const { translation, clearDrag } = drag;
  const { wrapper, sectionDay, size, isReleased } = activeDrag;
  const { origin } = activeDrag.geometry;
  const isMotionReduced = useReducedMotion();
  const liftProgress = useSharedValue(0);
  const settleProgress = useSharedValue(0);
  const destination = useSharedValue(origin);

  useDragAutoScroll(activeDrag, translation, scroll);

  useEffect(() => {
    liftProgress.set(withTiming(1, SHORT_TIMING));
  }, [liftProgress]);

  const startSettling = useEffectEvent(() => {
    const frame = viewFrames.measureFrame(wrapper.id);
    const finishDrag = (): void => clearDrag(activeDrag);
    const handleEnd = (): void => {
      'worklet';
      scheduleOnRN(finishDrag);
    };
    destination.set(frame ? getCenter(frame) : origin);
    settleProgress.set(
      isMotionReduced
        ? withTiming(1, SHORT_TIMING, handleEnd)
        : withSpring(1, FIRM_SPRING, handleEnd)
    );
  });

  useEffect(() => {
    if (isReleased) {
      startSettling();
    }
  }, [isReleased]);

  const overlayStyle = useAnimatedStyle(() => {
    const travel = isMotionReduced ? 0 : settleProgress.get();
    const lift = isMotionReduced ? 0 : liftProgress.get() * (1 - travel);
    const x = interpolate(travel, [0, 1], [origin.x + translation.get().x, destination.get().x]);
    const y = interpolate(travel, [0, 1], [origin.y + translation.get().y, destination.get().y]);
    return {
      opacity: isMotionReduced ? 1 - settleProgress.get() : 1,
      transform: [
        { translateX: x - size / 2 },
        { translateY: y - size / 2 },
        { scale: 1 + lift * (LIFTED_SCALE - 1) },
        { rotate: `${lift * LIFTED_DEGREES}deg` },
      ],
    };
  });

  return (
    <Animated.View testID='drag-overlay' style={[styles.overlay, overlayStyle]}>
      <WrapperArtwork
        shape={wrapper.shape}
        flavour={wrapper.flavour}
        size={size}
        rotationDegrees={getWrapperRotation(wrapper.id)}
        isReadOnly={sectionDay.isReadOnly}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
