import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { ArtworkText } from '@components/atoms/ArtworkText';
import { getTopTagWrappers } from '@domain/weekHighlights';
import type { WeekSummary } from '@domain/weekSummary';
import { useAppTheme } from '@hooks/useAppTheme';
import { WEEKDAYS } from '@schemas/calendar';
import { formatDayRange } from '@translations/dateFormats';

import { formatChartLabel } from '../weekSummary/formatWeekSummary';
import { WeekSummaryChart } from '../weekSummary/WeekSummaryChart';
import { CARD_GRID, PackCardBackground } from './PackCardBackground';
import { MAX_CARD_LABEL_COUNT, PackCardLabels } from './PackCardLabels';

const CHART_SIZE = 314;
/** A longer date range uses short month names. */
const MAX_TITLE_LENGTH = 28;

export interface PackCardProps {
  summary: WeekSummary;
  hasTags: boolean;
  width: number;
  ref?: Ref<ViewInstance>;
}

/** Opaque and rectangular. Every length is proportional to `width`, the text included. */
export function PackCard({ summary, hasTags, width, ref }: PackCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const scale = width / CARD_GRID.width;
  const longTitle = formatDayRange(summary.range, 'dayMonthYear');
  const isFullWeek = summary.days.length === WEEKDAYS.length;

  const wrappers = summary.days.flatMap(day => day.wrappers);
  const tagWrappers = hasTags ? getTopTagWrappers(wrappers, MAX_CARD_LABEL_COUNT) : [];
  const descriptions = [longTitle, formatChartLabel(t, summary)];
  if (tagWrappers.length > 0) {
    const tags = tagWrappers.map(({ tag }) => tag).join(', ');
    descriptions.push(t('packDetail.card.tagsLabel', { tags }));
  }

  return (
    <View
      ref={ref}
      accessible
      role='img'
      aria-label={descriptions.join('. ')}
      collapsable={false}
      style={{ width, height: CARD_GRID.height * scale, backgroundColor: colors.background }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <PackCardBackground />
        <View style={[styles.band, { top: 12 * scale }]}>
          <ArtworkText variant='labelMedium' color='onPrimary' fontSize={12 * scale}>
            {t(isFullWeek ? 'packDetail.card.eyebrow' : 'packDetail.card.shortRangeEyebrow')}
          </ArtworkText>
          <ArtworkText variant='titleLarge' color='onPrimary' fontSize={22 * scale}>
            {longTitle.length > MAX_TITLE_LENGTH
              ? formatDayRange(summary.range, 'shortDayMonthYear')
              : longTitle}
          </ArtworkText>
        </View>
        <View style={[styles.band, { top: 82 * scale }]}>
          <WeekSummaryChart summary={summary} size={CHART_SIZE * scale} rimColor='surface' />
        </View>
        <View style={[styles.band, { top: 402 * scale }]}>
          <PackCardLabels summary={summary} tagWrappers={tagWrappers} scale={scale} />
        </View>
        <View style={[styles.band, { top: 452 * scale }]}>
          <ArtworkText variant='titleMedium' color='primary' fontSize={15 * scale}>
            {t('common.appName')}
          </ArtworkText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', width: '100%' },
});
