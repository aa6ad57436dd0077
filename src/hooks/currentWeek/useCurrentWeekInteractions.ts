import { createContext } from 'react';
import type { NativeGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { Point } from '@domain/dropTargets';
import { useRequiredContext } from '@hooks/useRequiredContext';
import type { Day } from '@schemas/calendar';

import type { ViewFrames } from './useViewFrames';
import type { WrapperDrag } from './useWrapperDrag';

/** What the day groups and wrappers of the current week screen share. */
export interface CurrentWeekInteractions {
  drag: WrapperDrag;
  viewFrames: ViewFrames;
  /** The scroll view's gesture, which waits while a pointer is on a wrapper. */
  scrollGesture: NativeGesture;
  /** Undefined while the tilt highlight is off. */
  highlightOffset: SharedValue<Point> | undefined;
  /** Runs from 0 to 1 after a shake. */
  shakeProgress: SharedValue<number>;
  /** The wrapper to animate in. */
  createdWrapperId: string | undefined;
  expandDay: (day: Day) => void;
}

export const CurrentWeekInteractionsContext = createContext<CurrentWeekInteractions | null>(null);

export function useCurrentWeekInteractions(): CurrentWeekInteractions {
  return useRequiredContext(CurrentWeekInteractionsContext, 'CurrentWeekInteractionsContext');
}
