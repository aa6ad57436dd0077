import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CurrentWeekHeader } from '@components/molecules/currentWeek/CurrentWeekHeader';
import { NavigationToolbar } from '@components/molecules/currentWeek/NavigationToolbar';
import { ParticleAnimation } from '@components/molecules/currentWeek/ParticleAnimation';
import { PressBlocker } from '@components/molecules/currentWeek/PressBlocker';
import { CurrentWeekFooter } from '@components/organisms/currentWeek/CurrentWeekFooter';
import { DayWrapperSheet } from '@components/organisms/currentWeek/DayWrapperSheet';
import { DragOverlay } from '@components/organisms/currentWeek/DragOverlay';
import { WeekSectionList } from '@components/organisms/currentWeek/WeekSectionList';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { useCreatedWrapperReveal } from '@hooks/currentWeek/useCreatedWrapperReveal';
import { CurrentWeekInteractionsContext } from '@hooks/currentWeek/useCurrentWeekInteractions';
import { useCurrentWeekScroll } from '@hooks/currentWeek/useCurrentWeekScroll';
import { useExpandedDay } from '@hooks/currentWeek/useExpandedDay';
import { useRestoredRangeReveal } from '@hooks/currentWeek/useRestoredRangeReveal';
import { useShakeAnimation } from '@hooks/currentWeek/useShakeAnimation';
import { useTiltHighlight } from '@hooks/currentWeek/useTiltHighlight';
import { SCREEN_KEY, useViewFrames } from '@hooks/currentWeek/useViewFrames';
import { useWeekCountLabels } from '@hooks/currentWeek/useWeekCountLabels';
import { useWeekSections } from '@hooks/currentWeek/useWeekSections';
import { useWrapperDrag } from '@hooks/currentWeek/useWrapperDrag';
import { useToday } from '@hooks/useToday';
import type { ScreenProps } from '@navigation/routes';
import type { DayRange } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';

export function CurrentWeekScreen({ navigation, route }: ScreenProps<'CurrentWeek'>): ReactElement {
  const today = useToday();
  const sections = useWeekSections();
  const countLabels = useWeekCountLabels(sections);
  const viewFrames = useViewFrames();
  const scroll = useCurrentWeekScroll();
  const drag = useWrapperDrag(sections, viewFrames, scroll.scrollOffset);
  const { expandedDay, isExpanded, expandDay, collapseDay } = useExpandedDay(sections);
  const { isShaking, shakeProgress } = useShakeAnimation();
  const highlightOffset = useTiltHighlight();
  const createdWrapperId = route.params?.createdWrapperId;

  useCreatedWrapperReveal(createdWrapperId, viewFrames, scroll, () =>
    navigation.setParams({ createdWrapperId: undefined })
  );
  useRestoredRangeReveal({
    restoredRange: route.params?.restoredRange,
    sections,
    viewFrames,
    scroll,
    onRevealed: () => navigation.setParams({ restoredRange: undefined }),
  });

  function openPackPreview(range: DayRange): void {
    navigation.navigate('PackPreview', { range });
  }

  return (
    <CurrentWeekInteractionsContext
      value={{
        drag,
        viewFrames,
        scrollGesture: scroll.scrollGesture,
        highlightOffset,
        shakeProgress,
        createdWrapperId,
        expandDay,
      }}
    >
      <View
        ref={view => viewFrames.registerView(SCREEN_KEY, view)}
        collapsable={false}
        style={layoutStyles.fill}
      >
        <ScreenTemplate
          isScrollable={false}
          avoidsKeyboard={false}
          isCovered={isExpanded}
          header={
            <CurrentWeekHeader
              sections={sections}
              countLabels={countLabels}
              today={today}
              onPack={() => openPackPreview(sections.range)}
            />
          }
          footer={<CurrentWeekFooter />}
          bottomBar={<NavigationToolbar />}
        >
          <WeekSectionList
            sections={sections}
            today={today}
            scroll={scroll}
            onPack={openPackPreview}
          />
        </ScreenTemplate>
        <DayWrapperSheet sectionDay={expandedDay} isVisible={isExpanded} onDismiss={collapseDay} />
        {/* A deletion moves the other rows, the backdrop or Undo under the pointer. */}
        {expandedDay && (
          <PressBlocker key={expandedDay.day} contentKey={expandedDay.wrappers.length} />
        )}
        {drag.activeDrag && (
          <DragOverlay key={drag.activeDrag.id} activeDrag={drag.activeDrag} scroll={scroll} />
        )}
        {isShaking && <ParticleAnimation progress={shakeProgress} />}
      </View>
    </CurrentWeekInteractionsContext>
  );
}
