import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import type { WeekSections } from '@domain/weekSections';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useIsShortScreen } from '@hooks/useIsShortScreen';
import type { Day } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';
import { formatDay, formatDayRange } from '@translations/dateFormats';

import { PackDragHandle } from './PackDragHandle';

interface CurrentWeekHeaderProps {
  sections: WeekSections;
  /** Follow the date range in the caption. */
  countLabels: string[];
  today: Day;
  onPack: () => void;
}

export function CurrentWeekHeader({
  sections,
  countLabels,
  today,
  onPack,
}: CurrentWeekHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const range = formatDayRange(
    sections.range,
    isShortScreen || isLargeText || countLabels.length > 1 ? 'shortDayMonth' : 'dayMonth'
  );

  return (
    // The shadow fades the content that scrolls under the header.
    <View style={[styles.header, { boxShadow: `0 2px 4px 2px ${colors.background}` }]}>
      <AppText
        variant='labelMedium'
        color='onSurfaceVariant'
        maxFontSizeMultiplier={1.3}
        style={sections.canPackCurrentWeek && styles.besideDragHandle}
      >
        {[range, ...countLabels].join(' · ')}
      </AppText>
      <View style={[layoutStyles.row, styles.titleRow]}>
        <AppText
          role='heading'
          variant={isShortScreen ? 'headlineMedium' : 'headlineLarge'}
          maxFontSizeMultiplier={1.15}
        >
          {formatDay(today, 'weekday')}
        </AppText>
        {sections.canPackCurrentWeek && <PackDragHandle onActivate={onPack} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The pulled handle is drawn above the content that follows the header.
  header: {
    zIndex: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
  besideDragHandle: { marginRight: SPACING.xxl },
  titleRow: { justifyContent: 'space-between' },
});
