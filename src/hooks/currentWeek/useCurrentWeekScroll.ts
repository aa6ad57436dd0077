import { useNativeGesture, type NativeGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

export interface CurrentWeekScroll {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  scrollGesture: NativeGesture;
  handleScroll: ScrollHandlerProcessed;
}

export function useCurrentWeekScroll(): CurrentWeekScroll {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const scrollGesture = useNativeGesture({});
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  return { scrollViewRef, scrollOffset, scrollGesture, handleScroll };
}
