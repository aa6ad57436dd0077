import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { DayGroupTile, TILE_PADDING_TOP } from '@components/molecules/currentWeek/DayGroupTile';
import type { SectionDay } from '@domain/weekSections';
import { useCurrentWeekInteractions } from '@hooks/currentWeek/useCurrentWeekInteractions';
import { useDayLongPressGesture } from '@hooks/currentWeek/useDayLongPressGesture';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { layoutStyles } from '@styles/layout';
import { SHORT_TIMING } from '@styles/motion';
import { MIN_TOUCH_TARGET, SPACING } from '@styles/spacing';

import { DraggableWrapper } from './DraggableWrapper';

export const DAY_GROUP_PADDING = SPACING.xs;

const MAX_STACK_SIZE = 3;
const LARGE_WRAPPER_SIZE = 58;
const LARGE_WRAPPER_MIN_WINDOW_WIDTH = 410;
/** The distance between two wrappers of a stack, as a fraction of the window's width. */
const STACK_STEP_RATIO = 0.068;
const STACK_STAGGER = 3;
const STACK_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: SHORT_TIMING.duration,
} as const;

interface DayGroupProps {
  sectionDay: SectionDay;
  width: DimensionValue;
}

/** A day other than today: its last wrappers in a stack, or the reason that it has none. */
export function DayGroup({ sectionDay, width }: DayGroupProps): ReactElement {
  const navigation = useNavigation();
  const { viewFrames, expandDay } = useCurrentWeekInteractions();
  const longPressGesture = useDayLongPressGesture(sectionDay);
  const isMotionReduced = useReducedMotion();
  const windowWidth = useWindowDimensions().width;
  const [flippedWrapperId, setFlippedWrapperId] = useState<string | null>(null);
  const { day } = sectionDay;
  const size = windowWidth < LARGE_WRAPPER_MIN_WINDOW_WIDTH ? MIN_TOUCH_TARGET : LARGE_WRAPPER_SIZE;
  const stackedWrappers = sectionDay.wrappers.slice(-MAX_STACK_SIZE);

  return (
    <View
      ref={view => viewFrames.registerView(day, view)}
      testID={`day-${day}`}
      collapsable={false}
      style={[styles.cell, { width }, flippedWrapperId !== null && styles.raised]}
    >
      <GestureDetector gesture={longPressGesture}>
        <View testID='long-press-area' collapsable={false} style={styles.group}>
          <DayGroupTile
            sectionDay={sectionDay}
            artworkSize={size}
            onExpand={() => expandDay(day)}
            onOpenPack={packId => navigation.navigate('PackDetail', { packId })}
          />
          {stackedWrappers.map((wrapper, index) => {
            const isFlipped = wrapper.id === flippedWrapperId;
            const stepCount = index - (stackedWrappers.length - 1) / 2;
            // A tag moves to the tile's centre, where the screen's edge cannot cut it.
            const translateX = isFlipped ? 0 : stepCount * STACK_STEP_RATIO * windowWidth;
            const translateY = index % 2 === 0 ? STACK_STAGGER : -STACK_STAGGER;
            return (
              <View
                key={wrapper.id}
                style={[
                  layoutStyles.centered,
                  styles.stackLayer,
                  { height: size },
                  isFlipped && styles.raised,
                ]}
              >
                <Animated.View
                  style={[
                    styles.stackItem,
                    { transform: [{ translateX }, { translateY }] },
                    !isMotionReduced && STACK_TRANSITION,
                  ]}
                >
                  <DraggableWrapper
                    wrapper={wrapper}
                    sectionDay={sectionDay}
                    size={size}
                    isFlipped={isFlipped}
                    onFlip={() => setFlippedWrapperId(isFlipped ? null : wrapper.id)}
                  />
                </Animated.View>
              </View>
            );
          })}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: DAY_GROUP_PADDING },
  group: { flexGrow: 1 },
  // Wider than the tile, so that the longest tag fits. It must style a plain View: Animated.View
  // inlines its styles in a browser, where 'box-none' is not a valid CSS value.
  stackLayer: {
    position: 'absolute',
    top: TILE_PADDING_TOP - STACK_STAGGER,
    left: -SPACING.xl,
    right: -SPACING.xl,
    pointerEvents: 'box-none',
  },
  stackItem: { maxWidth: '100%' },
  raised: { zIndex: 1 },
});
