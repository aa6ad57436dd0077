import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import type { FavouriteSummary } from '@hooks/insights/useInsights';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useIsNarrowScreen } from '@hooks/useIsNarrowScreen';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';

import { FavouriteArtwork } from './FavouriteArtwork';
import { LoadingPlaceholder } from './LoadingPlaceholder';

/** `favourites` is `null` while the history is loading. */
export function FavouritesCard({
  favourites,
}: {
  favourites: FavouriteSummary | null;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const wrapper = favourites?.wrapper ?? null;

  return (
    <View
      style={[
        styles.card,
        !isLargeText && styles.row,
        { backgroundColor: colors.primaryContainer },
      ]}
    >
      <FavouriteArtwork wrapper={wrapper} size={isNarrowScreen ? 96 : 124} />
      <View style={[styles.text, !isLargeText && layoutStyles.fill]}>
        <AppText role='heading' variant='labelMedium' color='onPrimaryContainer'>
          {t('insights.favourites.label')}
        </AppText>
        {favourites ? (
          <>
            <AppText
              variant={isNarrowScreen ? 'headlineSmall' : 'headlineMedium'}
              color='onPrimaryContainer'
            >
              {wrapper
                ? t('insights.favourites.value', {
                    flavour: t(`common.flavour.${wrapper.flavour}`),
                    shapes: t(`common.shapePlural.${wrapper.shape}`),
                  })
                : t('insights.favourites.emptyTitle')}
            </AppText>
            <AppText variant='bodyMedium' color='onPrimaryContainer'>
              {wrapper
                ? t('insights.favourites.source', { count: favourites.wrapperCount })
                : t('insights.favourites.emptyBody')}
            </AppText>
          </>
        ) : (
          <LoadingPlaceholder color='surface' />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
});
