import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIconButton } from '@components/atoms/AppIconButton';
import { AppText } from '@components/atoms/AppText';
import { ReadOnlyBadge } from '@components/atoms/artwork/ReadOnlyBadge';
import { ScallopedEdge } from '@components/atoms/artwork/ScallopedEdge';
import type { SectionDay } from '@domain/weekSections';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';
import { formatDay } from '@translations/dateFormats';

const BADGE_SIZE = 32;
const DRAG_INDICATOR_WIDTH = 32;

interface DaySheetHeaderProps {
  title: string;
  sectionDay: SectionDay;
  onClose: () => void;
}

export function DaySheetHeader({ title, sectionDay, onClose }: DaySheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { day, isToday, isReadOnly } = sectionDay;
  const backgroundColor = isReadOnly ? colors.surfaceDisabled : colors.primaryContainer;
  const textColor = isReadOnly ? 'onSurface' : 'onPrimaryContainer';
  const dateCaption = t(
    isReadOnly ? 'currentWeek.list.readOnlyCaption' : 'currentWeek.list.futureCaption',
    { date: formatDay(day, 'dayMonth') }
  );

  return (
    <>
      <View style={[layoutStyles.row, styles.header, { backgroundColor }]}>
        <View style={[styles.dragIndicator, { backgroundColor: colors[textColor] }]} />
        {isReadOnly && <ReadOnlyBadge size={BADGE_SIZE} />}
        <View style={layoutStyles.fill}>
          <AppText
            role='heading'
            variant='titleLarge'
            color={textColor}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          <AppText variant='bodySmall' color={textColor} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {isToday ? t('currentWeek.list.todayCaption') : dateCaption}
          </AppText>
        </View>
        <AppIconButton
          icon='close'
          color={textColor}
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
      </View>
      <View style={styles.edge}>
        <ScallopedEdge color={backgroundColor} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  dragIndicator: {
    position: 'absolute',
    top: SPACING.sm,
    left: '50%',
    marginLeft: -DRAG_INDICATOR_WIDTH / 2,
    width: DRAG_INDICATOR_WIDTH,
    height: SPACING.xs,
    borderRadius: RADIUS.full,
    opacity: 0.35,
  },
  // It takes no height, so the rows scroll under the scallops.
  edge: { height: 0 },
});
