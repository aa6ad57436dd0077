import { useEffect, useEffectEvent } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@domain/dropTargets';
import { DRAG_ACTIVATION_DISTANCE } from '@styles/motion';

import { useCurrentWeekInteractions } from './useCurrentWeekInteractions';
import type { DragSource } from './useWrapperDrag';

export function useWrapperPanGesture(source: DragSource): PanGesture {
  const { drag, scrollGesture } = useCurrentWeekInteractions();
  const { translation, heldWrapperId, startDrag, releaseDrag, abortDrag } = drag;
  const wrapperId = source.wrapper.id;
  // The event's own translation restarts at activation, which would leave the wrapper behind.
  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });

  const handleUnmount = useEffectEvent(() => abortDrag(wrapperId));
  useEffect(() => () => handleUnmount(), []);

  function beginDrag(): void {
    startDrag(source);
  }

  function updateTranslation({
    absoluteX,
    absoluteY,
  }: {
    absoluteX: number;
    absoluteY: number;
  }): void {
    'worklet';
    if (heldWrapperId.get() === wrapperId) {
      translation.set({ x: absoluteX - touchStart.get().x, y: absoluteY - touchStart.get().y });
    }
  }

  return usePanGesture({
    testID: `wrapper-pan-${wrapperId}`,
    minDistance: DRAG_ACTIVATION_DISTANCE,
    maxPointers: 1,
    block: scrollGesture,
    onBegin: event => {
      'worklet';
      touchStart.set({ x: event.absoluteX, y: event.absoluteY });
    },
    onActivate: event => {
      'worklet';
      if (heldWrapperId.get() === null) {
        heldWrapperId.set(wrapperId);
        updateTranslation(event);
        scheduleOnRN(beginDrag);
      }
    },
    onUpdate: updateTranslation,
    onDeactivate: event => {
      'worklet';
      if (heldWrapperId.get() === wrapperId) {
        heldWrapperId.set(null);
        scheduleOnRN(releaseDrag, translation.get(), event.canceled);
      }
    },
  });
}
