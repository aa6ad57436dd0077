import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PendingWeekBanner } from '@components/molecules/currentWeek/PendingWeekBanner';
import { SectionDivider } from '@components/molecules/SectionDivider';
import { CharmNotice } from '@components/organisms/insights/CharmNotice';
import type { WeekSections } from '@domain/weekSections';
import { useCurrentWeekInteractions } from '@hooks/currentWeek/useCurrentWeekInteractions';
import type { CurrentWeekScroll } from '@hooks/currentWeek/useCurrentWeekScroll';
import { VIEWPORT_KEY } from '@hooks/currentWeek/useViewFrames';
import type { Day, DayRange } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';

import { AutoPackNotice } from './AutoPackNotice';
import { DayGroupGrid } from './DayGroupGrid';
import { OtherWeekSection } from './OtherWeekSection';
import { TOAST_CLEARANCE } from './toastClearance';
import { TodayGroup } from './TodayGroup';

interface WeekSectionListProps {
  sections: WeekSections;
  today: Day;
  scroll: CurrentWeekScroll;
  onPack: (range: DayRange) => void;
}

/** The scrolling content: notices, today, the other six days, and every other unpacked range. */
export function WeekSectionList({
  sections,
  today,
  scroll,
  onPack,
}: WeekSectionListProps): ReactElement {
  const { t } = useTranslation();
  const { viewFrames } = useCurrentWeekInteractions();
  const { scrollViewRef, scrollGesture, handleScroll } = scroll;
  const currentDay = sections.days.find(({ isToday }) => isToday);
  const pendingSection = sections.otherSections.find(({ kind }) => kind === 'pending');

  return (
    <View
      ref={view => viewFrames.registerView(VIEWPORT_KEY, view)}
      testID='current-week-viewport'
      collapsable={false}
      style={layoutStyles.fill}
    >
      <GestureDetector gesture={scrollGesture}>
        <Animated.ScrollView
          ref={scrollViewRef}
          onScroll={handleScroll}
          contentContainerStyle={[
            styles.content,
            sections.otherSections.length > 0 && styles.toastClearance,
          ]}
        >
          <AutoPackNotice />
          {pendingSection && (
            <PendingWeekBanner
              section={pendingSection}
              onPress={() => onPack(pendingSection.range)}
            />
          )}
          {currentDay && (
            <TodayGroup
              key={today}
              sectionDay={currentDay}
              isWeekEmpty={sections.wrapperCount === 0}
              packCoverage={sections.packCoverage}
            />
          )}
          <CharmNotice />
          <SectionDivider label={t('currentWeek.otherDaysLabel')} />
          <DayGroupGrid sectionDays={sections.days.filter(({ isToday }) => !isToday)} />
          {sections.otherSections.map(section => (
            <OtherWeekSection
              key={section.range.startDay}
              section={section}
              today={today}
              onPack={() => onPack(section.range)}
            />
          ))}
        </Animated.ScrollView>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  toastClearance: { paddingBottom: TOAST_CLEARANCE + SPACING.md },
});
