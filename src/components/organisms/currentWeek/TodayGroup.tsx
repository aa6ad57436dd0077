import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { ScallopedEdge } from '@components/atoms/artwork/ScallopedEdge';
import { EmptyWeekMessage } from '@components/molecules/currentWeek/EmptyWeekMessage';
import { HeaderParticles } from '@components/molecules/currentWeek/HeaderParticles';
import type { PackCoverage, SectionDay } from '@domain/weekSections';
import { useCurrentWeekInteractions } from '@hooks/currentWeek/useCurrentWeekInteractions';
import { useDayLongPressGesture } from '@hooks/currentWeek/useDayLongPressGesture';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { DAY_PARTS } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';

import { DayPartRow } from './DayPartRow';

interface TodayGroupProps {
  sectionDay: SectionDay;
  isWeekEmpty: boolean;
  packCoverage: PackCoverage;
}

export function TodayGroup({
  sectionDay,
  isWeekEmpty,
  packCoverage,
}: TodayGroupProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { expandDay } = useCurrentWeekInteractions();
  const longPressGesture = useDayLongPressGesture(sectionDay);
  const isLargeText = useIsLargeText();
  const count = sectionDay.wrappers.length;

  return (
    <GestureDetector gesture={longPressGesture}>
      <View testID='long-press-area' collapsable={false} style={styles.group}>
        <View
          style={[
            styles.background,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        />
        <View
          style={[layoutStyles.row, styles.header, { backgroundColor: colors.primaryContainer }]}
        >
          <AppText
            role='heading'
            variant='titleMedium'
            color='onPrimaryContainer'
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {t('common.today')}
          </AppText>
          {sectionDay.packId !== undefined && !isWeekEmpty && (
            <View accessible role='img' aria-label={t('currentWeek.day.packed')}>
              <AppIcon name='gift-outline' size={ICON_SIZE.md} color='onPrimaryContainer' />
            </View>
          )}
          {!isLargeText && <HeaderParticles />}
          {count > 0 && (
            <Pressable
              role='button'
              aria-label={t('currentWeek.day.expandToday', { count })}
              onPress={() => expandDay(sectionDay.day)}
              style={({ pressed }) => [styles.expandButton, pressed && styles.pressed]}
            >
              <AppText
                variant='labelMedium'
                color='onPrimaryContainer'
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                style={layoutStyles.shrink}
              >
                {t('common.wrapperCount', { count })}
              </AppText>
              <AppIcon name='chevron-right' size={ICON_SIZE.md} color='onPrimaryContainer' />
            </Pressable>
          )}
        </View>
        <ScallopedEdge color={colors.primaryContainer} />
        {isWeekEmpty ? (
          <EmptyWeekMessage packCoverage={packCoverage} />
        ) : (
          DAY_PARTS.map((part, index) => (
            <Fragment key={part}>
              {index > 0 && <DashedDivider color={colors.outlineVariant} />}
              <DayPartRow sectionDay={sectionDay} part={part} />
            </Fragment>
          ))
        )}
      </View>
    </GestureDetector>
  );
}

/** Drawn in SVG, because iOS cannot dash a single side of a border. It takes no height. */
function DashedDivider({ color }: { color: string }): ReactElement {
  return (
    <View style={styles.divider}>
      <Svg aria-hidden width='100%' height={2}>
        <Line x1={0} x2='100%' y1={1} y2={1} stroke={color} strokeDasharray='4 4' />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1 },
  // A separate layer, so that the header covers the border and nothing is clipped.
  background: {
    position: 'absolute',
    inset: 0,
    top: RADIUS.card,
    borderWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  expandButton: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    paddingHorizontal: SPACING.sm,
  },
  pressed: { opacity: 0.6 },
  divider: { height: 2, marginVertical: -1, marginHorizontal: SPACING.lg, pointerEvents: 'none' },
});
