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

type RecentPauses = PauseInsights['recentPauses'];

const BAR_RADIUS = 7;
const MAX_BAR_HEIGHT = CHART_HEIGHT - ICON_SIZE.sm - SPACING.xs;

function describePeakPart(t: TFunction, { peakPart }: RecentPauses): Statistic {
  if (!peakPart) {
    return {
      value: t('insights.peakPausePart.emptyTitle'),
      caption: t('insights.peakPausePart.emptyBody'),
    };
  }
  return {
    value: t(`common.dayPart.${peakPart}`),
    caption: t('insights.peakPausePart.caption'),
    footnote: t('insights.peakPausePart.period'),
  };
}

/** `recentPauses` is `null` while the history is loading. */
export function PeakPausePartCard({
  recentPauses,
}: {
  recentPauses: RecentPauses | null;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <StatisticCard
      label={t('insights.peakPausePart.label')}
      chart={<PeakPausePartChart recentPauses={recentPauses} />}
      statistic={recentPauses && describePeakPart(t, recentPauses)}
    />
  );
}

function PeakPausePartChart({ recentPauses }: { recentPauses: RecentPauses | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { peakPart = null, byPart = { morning: 0, noon: 0, evening: 0 } } = recentPauses ?? {};
  const peakCount = peakPart ? byPart[peakPart] : 1;

  return (
    <View
      accessible
      role='img'
      aria-hidden={!peakPart}
      aria-label={t('insights.peakPausePart.chartLabel', byPart)}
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
