import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { CharmTile, type CharmStatus } from '@components/molecules/insights/CharmTile';
import { useCharms } from '@hooks/insights/useCharms';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useIsNarrowScreen } from '@hooks/useIsNarrowScreen';
import { CHARM_IDS, type CharmId } from '@schemas/charm';
import { SPACING } from '@styles/spacing';

/** Large text and a narrow screen each remove one column. */
const MAX_COLUMN_COUNT = 3;

/** A new charm is marked for as long as the grid is mounted. */
export function CharmGrid(): ReactElement {
  const { t } = useTranslation();
  const { charms, newCharmIds, dismissNewCharms } = useCharms();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const columnCount = MAX_COLUMN_COUNT - Number(isLargeText) - Number(isNarrowScreen);

  useEffect(() => dismissNewCharms, [dismissNewCharms]);

  function getStatus(charmId: CharmId): CharmStatus {
    if (newCharmIds.includes(charmId)) {
      return 'new';
    }
    return charms.some(({ id }) => id === charmId) ? 'earned' : 'unearned';
  }

  return (
    <SurfaceCard>
      <View style={styles.header}>
        <AppText role='heading' variant='titleMedium'>
          {t('insights.charms.title')}
        </AppText>
        {charms.length > 0 && (
          <AppText variant='labelMedium' color='onSurfaceVariant'>
            {t('insights.charms.earnedCount', {
              earnedCount: charms.length,
              totalCount: CHARM_IDS.length,
            })}
          </AppText>
        )}
      </View>
      {charms.length === 0 && (
        <AppText variant='bodySmall' color='onSurfaceVariant'>
          {t('insights.charms.emptyBody')}
        </AppText>
      )}
      <View style={styles.grid}>
        {CHARM_IDS.map(charmId => (
          <CharmTile
            key={charmId}
            charmId={charmId}
            status={getStatus(charmId)}
            width={`${Math.floor(100 / columnCount)}%`}
          />
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.xl,
    paddingTop: SPACING.sm,
  },
});
