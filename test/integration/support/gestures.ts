import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { settleApp } from './advanceTime';

/** Fields of a gesture event, such as `translationY` or `absoluteX`. Omitted fields have defaults. */
type GestureEvent = Record<string, number>;

export async function fireLongPress(testId: string, event: GestureEvent = {}) {
  const gesture = createGestureController(testId);
  await act(() => gesture.begin(event));
  await act(() => gesture.activate(event));
  await act(() => gesture.end(event));
  await settleApp();
}

/** Starts a pan and keeps the pointer down, for a test that acts in the middle of a drag. */
export async function startPan(testId: string, startEvent: GestureEvent = {}) {
  const gesture = createGestureController(testId);
  let lastEvent: GestureEvent = {
    translationX: 0,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
    ...startEvent,
  };
  await act(() => gesture.begin(lastEvent));
  await act(() => gesture.activate(lastEvent));
  return {
    async move(event: GestureEvent) {
      lastEvent = { ...lastEvent, ...event };
      await act(() => gesture.update(lastEvent));
      await settleApp();
    },
    async release() {
      await act(() => gesture.end(lastEvent));
      await settleApp();
    },
    async cancel() {
      await act(() => gesture.cancel(lastEvent));
      await settleApp();
    },
  };
}

export async function firePan(testId: string, endEvent: GestureEvent) {
  const pan = await startPan(testId);
  await pan.move(endEvent);
  await pan.release();
}
