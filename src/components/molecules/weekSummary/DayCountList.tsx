import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import type { WeekSummary } from '@domain/weekSummary';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { layoutStyles } from '@styles/layout';
import { formatDay } from '@translations/dateFormats';

/** Repeats the chart's counts when the system text is large, because its labels do not scale. */
export function DayCountList({ summary }: { summary: WeekSummary }): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const countedDays = summary.days.filter(({ wrappers }) => wrappers.length > 0);

  if (!isLargeText || countedDays.length === 0) {
    return null;
  }

  return (
    <SurfaceCard>
      <AppText role='heading' variant='titleMedium'>
        {t('weekSummary.dayCountsTitle')}
      </AppText>
      {countedDays.map(({ day, wrappers }) => (
        <View key={day} accessible style={[layoutStyles.row, styles.row]}>
          <AppText variant='labelMedium' color='onSurfaceVariant'>
            {formatDay(day, 'weekday')}
          </AppText>
          <AppText variant='titleSmall'>{wrappers.length}</AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
