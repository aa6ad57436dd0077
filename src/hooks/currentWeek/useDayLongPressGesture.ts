import { useLongPressGesture, type LongPressGesture } from 'react-native-gesture-handler';

import type { SectionDay } from '@domain/weekSections';
import { DRAG_ACTIVATION_DISTANCE, LONG_PRESS_DURATION_MS } from '@styles/motion';

import { useCurrentWeekInteractions } from './useCurrentWeekInteractions';

/** A stationary hold on a day's group, or on one of its wrappers, expands the day. */
export function useDayLongPressGesture({ day, wrappers }: SectionDay): LongPressGesture {
  const { expandDay } = useCurrentWeekInteractions();
  return useLongPressGesture({
    testID: `day-long-press-${day}`,
    enabled: wrappers.length > 0,
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: DRAG_ACTIVATION_DISTANCE,
    runOnJS: true,
    onActivate: () => expandDay(day),
  });
}
