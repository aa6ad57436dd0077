import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  today: Day;
  onPack: () => void;
}

export function CurrentWeekHeader({
  sections,
  today,
  onPack,
}: CurrentWeekHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const count = sections.wrapperCount;
  const range = formatDayRange(
    sections.range,
    isShortScreen || isLargeText ? 'shortDayMonth' : 'dayMonth'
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
        {count > 0 ? t('currentWeek.caption', { range, count }) : range}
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
