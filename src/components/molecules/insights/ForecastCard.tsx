import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppIcon, DAY_PART_ICONS } from '@components/atoms/AppIcon';
import type { PauseInsights } from '@domain/insights';
import { useAppTheme } from '@hooks/useAppTheme';
import { DAY_PARTS } from '@schemas/calendar';
import { ICON_SIZE, SPACING } from '@styles/spacing';

import { CHART_HEIGHT, StatisticCard, type Statistic } from './StatisticCard';

type Forecast = PauseInsights['forecast'];

const BAR_RADIUS = 7;
const MAX_BAR_HEIGHT = CHART_HEIGHT - ICON_SIZE.sm - SPACING.xs;

function describeForecast(t: TFunction, { peakPart }: Forecast): Statistic {
  if (!peakPart) {
    return { value: t('insights.forecast.emptyTitle'), caption: t('insights.forecast.emptyBody') };
  }
  return {
    value: t(`common.dayPart.${peakPart}`),
    caption: t('insights.forecast.caption'),
    footnote: t('insights.forecast.period'),
  };
}

/** `forecast` is `null` while the history is loading. */
export function ForecastCard({ forecast }: { forecast: Forecast | null }): ReactElement {
  const { t } = useTranslation();

  return (
    <StatisticCard
      label={t('insights.forecast.label')}
      chart={<ForecastChart forecast={forecast} />}
      statistic={forecast && describeForecast(t, forecast)}
    />
  );
}

function ForecastChart({ forecast }: { forecast: Forecast | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { peakPart = null, byPart = { morning: 0, noon: 0, evening: 0 } } = forecast ?? {};
  const peakCount = peakPart ? byPart[peakPart] : 1;

  return (
    <View
      accessible
      role='img'
      aria-hidden={!peakPart}
      aria-label={t('insights.forecast.chartLabel', byPart)}
      style={styles.chart}
    >
      {DAY_PARTS.map(part => {
        const height = (byPart[part] / peakCount) * MAX_BAR_HEIGHT;
        const isPeak = part === peakPart;
        return (
          <View key={part} style={styles.column}>
            <Svg width='100%' height={MAX_BAR_HEIGHT}>
              <Rect
                width='100%'
                height={MAX_BAR_HEIGHT}
                rx={BAR_RADIUS}
                fill={colors.surfaceVariant}
              />
              <Rect
                y={MAX_BAR_HEIGHT - height}
                width='100%'
                height={height}
                rx={BAR_RADIUS}
                fill={colors.primary}
                opacity={isPeak ? 1 : 0.35}
              />
            </Svg>
            <AppIcon
              name={DAY_PART_ICONS[part]}
              size={ICON_SIZE.sm}
              color={isPeak ? 'primary' : 'onSurfaceVariant'}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
