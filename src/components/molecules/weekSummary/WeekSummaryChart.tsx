import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkText } from '@components/atoms/ArtworkText';
import type { WeekSummary } from '@domain/weekSummary';
import type { Day } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import type { ColorRole } from '@styles/theme';

import { ChartBackground } from './ChartBackground';
import { ChartDayLabel } from './ChartDayLabel';
import { CHART_GRID_SIZE, getSquareFrame, getWrapperPlacements } from './chartLayout';
import { ChartWrapper } from './ChartWrapper';
import { formatChartLabel } from './formatWeekSummary';

interface WeekSummaryChartProps {
  summary: WeekSummary;
  size: number;
  /** The day whose label is highlighted. */
  today?: Day;
  rimColor?: ColorRole;
  /** False when the parent draws the wrappers itself, to animate them. */
  hasWrappers?: boolean;
}

/** Its labels are native text above the SVG, so they use the bundled fonts on every platform. */
export function WeekSummaryChart({
  summary,
  size,
  today,
  rimColor = 'primaryContainer',
  hasWrappers = true,
}: WeekSummaryChartProps): ReactElement {
  const { t } = useTranslation();
  const { days, count } = summary;
  const scale = size / CHART_GRID_SIZE;

  return (
    <View accessible role='img' aria-label={formatChartLabel(t, summary)} style={styles.chart}>
      <View aria-hidden style={{ width: size, height: size }}>
        <ChartBackground days={days} size={size} rimColor={rimColor} />
        {days.map((daySummary, index) => (
          <ChartDayLabel
            key={daySummary.day}
            daySummary={daySummary}
            turns={index / days.length}
            scale={scale}
            isToday={daySummary.day === today}
          />
        ))}
        {hasWrappers &&
          getWrapperPlacements(days).map(placement => (
            <View
              key={placement.wrapper.id}
              style={getSquareFrame(placement, placement.size, scale)}
            >
              <ChartWrapper wrapper={placement.wrapper} size={placement.size * scale} />
            </View>
          ))}
        <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
          <ArtworkText
            variant='headlineLarge'
            fontSize={30 * scale}
            style={{ marginTop: -6 * scale }}
          >
            {count}
          </ArtworkText>
          <ArtworkText
            variant='labelSmall'
            color='onSurfaceVariant'
            fontSize={12.5 * scale}
            style={{ marginTop: -6 * scale }}
          >
            {t('weekSummary.countUnit', { count })}
          </ArtworkText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
});
