import { Fragment, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import { AppIcon, DAY_PART_ICONS } from '@components/atoms/AppIcon';
import { SectionLabel } from '@components/atoms/SectionLabel';
import type { SectionDay } from '@domain/weekSections';
import { useReducedMotion } from '@hooks/useReducedMotion';
import type { DayPart } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { FIRM_SPRING } from '@styles/motion';
import { ICON_SIZE, SCREEN_MARGIN, SPACING } from '@styles/spacing';

import { DayWrapperRow } from './DayWrapperRow';

const EXPAND_SPRING = { ...FIRM_SPRING, duration: 700 };
/** The rows wait until the sheet has mostly faded in. */
const EXPAND_DELAY_MS = 100;
const APPROXIMATE_ROW_HEIGHT = 64;
const DEGREES_PER_ROW = 3;
/** Rows after this index start as far from their position as the row at this index does. */
const MAX_ANIMATED_INDEX = 8;

/** The wrappers of one day by part. The rows start as one stack and spread out. */
export function DayWrapperList({ sectionDay }: { sectionDay: SectionDay }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  const { wrappers } = sectionDay;

  useEffect(() => {
    progress.set(
      isMotionReduced
        ? 1
        : withDelay(EXPAND_DELAY_MS, withSpring(1, EXPAND_SPRING), ReduceMotion.Never)
    );
  }, [isMotionReduced, progress]);

  return (
    <>
      {wrappers.map((wrapper, index) => (
        <Fragment key={`${wrapper.part}:${wrapper.id}`}>
          {wrapper.part !== wrappers[index - 1]?.part && (
            <PartLabel part={wrapper.part} progress={progress} />
          )}
          <ExpandingRow index={Math.min(index, MAX_ANIMATED_INDEX)} progress={progress}>
            <DayWrapperRow wrapper={wrapper} sectionDay={sectionDay} />
          </ExpandingRow>
        </Fragment>
      ))}
    </>
  );
}

function PartLabel({
  part,
  progress,
}: {
  part: DayPart;
  progress: SharedValue<number>;
}): ReactElement {
  const { t } = useTranslation();
  // Appears after the rows have passed over it.
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.8, 1], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View style={[layoutStyles.row, styles.partLabel, fadeStyle]}>
      <AppIcon name={DAY_PART_ICONS[part]} size={ICON_SIZE.sm} />
      <SectionLabel text={t(`common.dayPart.${part}`)} />
    </Animated.View>
  );
}

function ExpandingRow({
  index,
  progress,
  children,
}: PropsWithChildren<{ index: number; progress: SharedValue<number> }>): ReactElement {
  const expandStyle = useAnimatedStyle(() => {
    const distance = (1 - progress.get()) * index;
    return {
      opacity: Math.min(progress.get(), 1),
      transform: [
        { translateY: -distance * APPROXIMATE_ROW_HEIGHT },
        { rotate: `${distance * DEGREES_PER_ROW}deg` },
      ],
    };
  });

  return <Animated.View style={[styles.row, expandStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  partLabel: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  row: { transformOrigin: 'left' },
});
