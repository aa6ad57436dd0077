import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  LinearTransition,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { AppIcon } from '@components/atoms/AppIcon';
import { DayPartLabel } from '@components/molecules/currentWeek/DayPartLabel';
import type { SectionDay } from '@domain/weekSections';
import { useCurrentDayPart } from '@hooks/currentWeek/useCurrentDayPart';
import { useCurrentWeekInteractions } from '@hooks/currentWeek/useCurrentWeekInteractions';
import type { DragSource } from '@hooks/currentWeek/useWrapperDrag';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useReducedMotion } from '@hooks/useReducedMotion';
import type { DayPart } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { FIRM_SPRING, SHORT_TIMING } from '@styles/motion';
import { MIN_TOUCH_TARGET, RADIUS, SCREEN_MARGIN, SPACING } from '@styles/spacing';

import { DraggableWrapper } from './DraggableWrapper';

const LABEL_WIDTH = 72;
const ROW_PADDING = SPACING.md;
const WRAPPERS_PER_LINE = 4;
const MAX_WRAPPER_SIZE = 68;
const REFLOW_TRANSITION = LinearTransition.duration(180);

function getWrapperSize(windowWidth: number): number {
  const lineWidth = windowWidth - 2 * (SCREEN_MARGIN + ROW_PADDING + 1) - LABEL_WIDTH;
  return clamp(Math.floor(lineWidth / WRAPPERS_PER_LINE), MIN_TOUCH_TARGET, MAX_WRAPPER_SIZE);
}

interface DayPartRowProps {
  sectionDay: SectionDay;
  part: DayPart;
}

export function DayPartRow({ sectionDay, part }: DayPartRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { drag, viewFrames } = useCurrentWeekInteractions();
  const { dropPreview } = drag;
  const currentPart = useCurrentDayPart();
  const isLargeText = useIsLargeText();
  const size = getWrapperSize(useWindowDimensions().width);
  const wrappers = sectionDay.wrappers.filter(wrapper => wrapper.part === part);

  const isTarget = useDerivedValue(() => dropPreview.get()?.part === part);
  const tintStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTarget.get() ? 1 : 0, SHORT_TIMING),
  }));

  return (
    <View
      ref={view => viewFrames.registerView(part, view)}
      testID={`day-part-${part}`}
      collapsable={false}
      style={styles.row}
    >
      <Animated.View
        testID={`drop-tint-${part}`}
        style={[
          styles.tint,
          { backgroundColor: colors.surfaceVariant, borderColor: colors.primary },
          tintStyle,
        ]}
      />
      <View style={!isLargeText && styles.inlineContent}>
        <View style={!isLargeText && [styles.labelColumn, { height: size }]}>
          <DayPartLabel
            part={part}
            wrapperCount={wrappers.length}
            isCurrent={part === currentPart}
            isInline={isLargeText}
          />
        </View>
        <View style={[styles.wrappers, isLargeText ? styles.belowLabel : styles.besideLabel]}>
          {wrappers.length === 0 && (
            <View
              style={[
                layoutStyles.centered,
                { width: size, height: isLargeText ? SPACING.xxl : size },
              ]}
            >
              <AppIcon name='dots-horizontal' color='outlineVariant' />
            </View>
          )}
          {wrappers.map(wrapper => (
            <DayPartItem key={wrapper.id} wrapper={wrapper} sectionDay={sectionDay} size={size} />
          ))}
        </View>
      </View>
    </View>
  );
}

function DayPartItem(source: DragSource): ReactElement {
  const { activeDrag, dropPreview } = useCurrentWeekInteractions().drag;
  const isMotionReduced = useReducedMotion();
  const [isFlipped, setIsFlipped] = useState(false);
  const wrapperId = source.wrapper.id;
  // The overlay carries the dragged wrapper to its new index.
  const hasTransition = !isMotionReduced && activeDrag?.wrapper.id !== wrapperId;

  const shift = useDerivedValue(() => dropPreview.get()?.itemShifts[wrapperId] ?? 0);
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isMotionReduced ? shift.get() : withSpring(shift.get(), FIRM_SPRING) },
    ],
  }));

  return (
    <Animated.View layout={hasTransition ? REFLOW_TRANSITION : undefined} style={styles.item}>
      <Animated.View testID={`wrapper-shift-${wrapperId}`} style={shiftStyle}>
        <DraggableWrapper
          {...source}
          isFlipped={isFlipped}
          onFlip={() => setIsFlipped(!isFlipped)}
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.sm,
  },
  inlineContent: { flexDirection: 'row' },
  tint: {
    position: 'absolute',
    inset: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  labelColumn: { width: LABEL_WIDTH, justifyContent: 'center' },
  wrappers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  besideLabel: { flex: 1 },
  // The margin leaves room to start a scroll beside a full row.
  belowLabel: { marginLeft: SPACING.xxl },
  item: { maxWidth: '100%' },
});
