import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';

import { AppButton } from '@components/atoms/AppButton';
import { AppText } from '@components/atoms/AppText';
import { PageIndicator } from '@components/atoms/PageIndicator';
import { SectionLabel } from '@components/atoms/SectionLabel';
import {
  OnboardingPanel,
  ONBOARDING_TOPICS,
} from '@components/molecules/onboarding/OnboardingPanel';
import { WeekdayPicker } from '@components/molecules/WeekdayPicker';
import { RestoreBackupButton } from '@components/organisms/journalData/RestoreBackupButton';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { useOnboarding } from '@hooks/startup/useOnboarding';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { usePressDelay } from '@hooks/usePressDelay';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { useToast } from '@hooks/useToast';
import type { ScreenProps } from '@navigation/routes';
import type { Weekday } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';

const LAST_PAGE_INDEX = ONBOARDING_TOPICS.length - 1;
const PAGE_SNAP_TOLERANCE = 1;

export function OnboardingScreen({
  navigation,
  route,
}: ScreenProps<'Onboarding' | 'OnboardingReplay'>): ReactElement {
  const { t } = useTranslation();
  const { width: pageWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { showFailure, hideToast } = useToast();
  const { savedClearingDay, completeOnboarding } = useOnboarding();
  const pagerRef = useRef<ScrollViewInstance>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [clearingDay, setClearingDay] = useState<Weekday>(savedClearingDay);
  const isPressDelayed = usePressDelay(pageIndex);
  const isReplay = route.name === 'OnboardingReplay';

  function showNextPage(): void {
    setPageIndex(pageIndex + 1);
    pagerRef.current?.scrollTo({ x: (pageIndex + 1) * pageWidth, animated: !isMotionReduced });
  }

  /** Ignores offsets between two pages, so a scroll started by "Next" never moves the index back. */
  function handlePagerScroll(offsetX: number): void {
    const nearestIndex = Math.round(offsetX / pageWidth);
    if (Math.abs(offsetX - nearestIndex * pageWidth) < PAGE_SNAP_TOLERANCE) {
      setPageIndex(nearestIndex);
    }
  }

  const { runAction: handleStart } = useAsyncAction(async () => {
    hideToast();
    const result = await completeOnboarding(clearingDay);
    if (!result.ok) {
      showFailure(result.reason);
    } else if (isReplay) {
      navigation.popToTop();
    }
  });

  return (
    <ScreenTemplate
      isScrollable={false}
      header={
        <View style={styles.header}>
          <AppText variant='titleLarge' color='primary' allowFontScaling={false}>
            {t('common.appName')}
          </AppText>
          {isReplay ? (
            <AppButton
              mode='text'
              isCompact
              label={t('common.close')}
              onPress={() => navigation.goBack()}
            />
          ) : (
            <RestoreBackupButton />
          )}
        </View>
      }
      footer={
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <PageIndicator
              pageCount={ONBOARDING_TOPICS.length}
              pageIndex={pageIndex}
              accessibilityLabel={t('onboarding.pagePosition', {
                pageNumber: pageIndex + 1,
                pageCount: ONBOARDING_TOPICS.length,
              })}
            />
          </View>
          <View style={[styles.mainButton, isPressDelayed && layoutStyles.inert]}>
            {pageIndex < LAST_PAGE_INDEX ? (
              <AppButton label={t('onboarding.next')} onPress={showNextPage} />
            ) : (
              <AppButton label={t('onboarding.start')} onPress={handleStart} />
            )}
          </View>
        </View>
      }
    >
      <ScrollView
        ref={pagerRef}
        testID='onboarding-pager'
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => handlePagerScroll(event.nativeEvent.contentOffset.x)}
      >
        {ONBOARDING_TOPICS.map((topic, index) => (
          <OnboardingPanel
            key={topic}
            topic={topic}
            width={pageWidth}
            isActive={index === pageIndex}
          >
            {index === LAST_PAGE_INDEX && (
              <>
                <SectionLabel text={t('onboarding.clearingDayLabel')} />
                <WeekdayPicker
                  accessibilityLabel={t('onboarding.clearingDayLabel')}
                  selectedWeekday={clearingDay}
                  onSelect={setClearingDay}
                />
              </>
            )}
          </OnboardingPanel>
        ))}
      </ScrollView>
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.xs,
  },
  mainButton: { minWidth: 120 },
});
