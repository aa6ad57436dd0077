import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAG_ACTIVATION_DISTANCE, SHORT_TIMING } from '@styles/motion';

import { projectTranslation } from './projectTranslation';

const DISMISS_DISTANCE = 80;

interface SheetDismissGesture {
  panGesture: PanGesture;
  /** How far the sheet is below its resting position. */
  offset: SharedValue<number>;
}

/** A downward pan moves a sheet, and calls `onDismiss` if it ends past `DISMISS_DISTANCE`. */
export function useSheetDismissGesture(
  isVisible: boolean,
  onDismiss: () => void
): SheetDismissGesture {
  const offset = useSharedValue(0);

  useEffect(() => {
    if (isVisible) {
      offset.set(0);
    }
  }, [isVisible, offset]);

  const panGesture = usePanGesture({
    testID: 'day-sheet-pan',
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      if (!canceled && projectTranslation(translationY, velocityY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offset.set(withTiming(0, SHORT_TIMING));
      }
    },
  });

  return { panGesture, offset };
}
