import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppIcon, DAY_PART_ICONS } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { getPeakDayPart } from '@domain/weekHighlights';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { DAY_PARTS, type DayPart } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, SPACING } from '@styles/spacing';

const BAR_HEIGHT = 12;
/** A shorter bar would be narrower than its rounded ends. */
const MIN_BAR_PERCENT = 10;

export function DayPartBars({ counts }: { counts: Record<DayPart, number> }): ReactElement {
  const { t } = useTranslation();
  const peakPart = getPeakDayPart(counts);
  const maxCount = Math.max(...Object.values(counts));

  return (
    <SurfaceCard>
      <AppText role='heading' variant='titleMedium'>
        {t(peakPart ? `weekSummary.peakPart.${peakPart}` : 'weekSummary.noPeakPart')}
      </AppText>
      {DAY_PARTS.map(part => (
        <DayPartRow key={part} part={part} count={counts[part]} maxCount={maxCount} />
      ))}
    </SurfaceCard>
  );
}

interface BarProps {
  count: number;
  maxCount: number;
}

function DayPartRow({ part, count, maxCount }: BarProps & { part: DayPart }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = t(`common.dayPart.${part}`);
  const bar = <Bar count={count} maxCount={maxCount} />;

  return (
    <View
      accessible
      role='img'
      aria-label={t('weekSummary.valueLabel', { name, value: t('common.wrapperCount', { count }) })}
      style={styles.row}
    >
      <View style={layoutStyles.row}>
        <AppIcon name={DAY_PART_ICONS[part]} size={ICON_SIZE.md} />
        <AppText
          variant='labelMedium'
          color='onSurfaceVariant'
          style={isLargeText ? layoutStyles.fill : styles.name}
        >
          {name}
        </AppText>
        {!isLargeText && <View style={layoutStyles.fill}>{bar}</View>}
        <AppText variant='titleSmall' style={styles.count}>
          {count}
        </AppText>
      </View>
      {isLargeText && bar}
    </View>
  );
}

function Bar({ count, maxCount }: BarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width='100%' height={BAR_HEIGHT}>
      <Rect width='100%' height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.surfaceVariant} />
      {count > 0 && (
        <Rect
          width={`${Math.max((100 * count) / maxCount, MIN_BAR_PERCENT)}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={colors.primary}
          opacity={count === maxCount ? 1 : 0.6}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: 2 },
  name: { minWidth: 66 },
  count: { minWidth: 22, textAlign: 'right' },
});
