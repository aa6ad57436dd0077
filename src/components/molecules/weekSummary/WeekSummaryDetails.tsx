import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { FlavourSwatch } from '@components/atoms/artwork/FlavourSwatch';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import type { WeekSummary } from '@domain/weekSummary';
import { SPACING } from '@styles/spacing';

import { DayPartBars } from './DayPartBars';
import { FAVOURITE_ARTWORK_SIZE, FavouriteCard } from './FavouriteCard';
import { formatEmptyDays } from './formatWeekSummary';

/** The figures that accompany a `WeekSummaryChart`. A week without wrappers has none. */
export function WeekSummaryDetails({ summary }: { summary: WeekSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { days, bareDays, byPart, topShape, topFlavour } = summary;

  if (!topShape || !topFlavour) {
    return null;
  }

  return (
    <>
      {bareDays > 0 && (
        <AppText variant='bodyMedium' color='onSurfaceVariant' isCentered>
          {formatEmptyDays(t, days)}
        </AppText>
      )}
      <DayPartBars counts={byPart} />
      <View style={styles.favourites}>
        <FavouriteCard
          name={t('weekSummary.topShape')}
          value={t(`common.shape.${topShape}`)}
          artwork={
            <WrapperArtwork
              shape={topShape}
              flavour={topFlavour}
              size={FAVOURITE_ARTWORK_SIZE}
              rotationDegrees={-10}
            />
          }
        />
        <FavouriteCard
          name={t('weekSummary.topFlavour')}
          value={t(`common.flavour.${topFlavour}`)}
          artwork={
            <FlavourSwatch flavour={topFlavour} size={FAVOURITE_ARTWORK_SIZE - SPACING.xs} />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  favourites: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
