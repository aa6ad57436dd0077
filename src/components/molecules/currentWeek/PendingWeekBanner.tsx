import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import type { OtherSection } from '@domain/weekSections';
import { getFavourites } from '@domain/weekSummary';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';
import { formatDayRange } from '@translations/dateFormats';

interface PendingWeekBannerProps {
  section: OtherSection;
  onPress: () => void;
}

export function PendingWeekBanner({ section, onPress }: PendingWeekBannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { topFlavour } = getFavourites(section.days.flatMap(({ wrappers }) => wrappers));
  const caption = t('currentWeek.caption', {
    range: formatDayRange(section.range, 'shortDayMonth'),
    count: section.wrapperCount,
  });

  return (
    <TouchableRipple
      borderless
      role='button'
      aria-label={t('currentWeek.pack.pendingLabel', { caption })}
      onPress={() => onPress()}
      style={[styles.banner, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[layoutStyles.row, styles.content]}>
        <PackArtwork flavour={topFlavour} size={44} />
        <View style={layoutStyles.fill}>
          <AppText maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} variant='labelLarge' color='primary'>
            {t('currentWeek.pack.pendingAction')}
          </AppText>
          <AppText
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            variant='bodySmall'
            color='onSurfaceVariant'
          >
            {caption}
          </AppText>
        </View>
        <AppIcon name='chevron-right' color='primary' />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card },
  content: { gap: SPACING.md, paddingLeft: SPACING.md, padding: SPACING.sm },
});
