import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { CharmArtwork } from '@components/atoms/artwork/charms/CharmArtwork';
import { useAppTheme } from '@hooks/useAppTheme';
import type { CharmId } from '@schemas/charm';
import { RADIUS, SPACING } from '@styles/spacing';

const CHARM_SIZE = 84;

export type CharmStatus = 'unearned' | 'earned' | 'new';

interface CharmTileProps {
  charmId: CharmId;
  status: CharmStatus;
  width: DimensionValue;
}

/** The top borders of neighbouring tiles form the rail from which the charms hang. */
export function CharmTile({ charmId, status, width }: CharmTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isEarned = status !== 'unearned';
  const name = t(`insights.charms.name.${charmId}`);
  const condition = t(`insights.charms.condition.${charmId}`);

  return (
    <View
      accessible
      role='img'
      aria-label={t('insights.charms.itemLabel', {
        name,
        status: t(`insights.charms.status.${status}`),
        condition,
      })}
      style={[styles.tile, { width, borderColor: colors.outlineVariant }]}
    >
      <View style={styles.charm}>
        <CharmArtwork charmId={charmId} size={CHARM_SIZE} isEarned={isEarned} />
        {status === 'new' && (
          <View style={[styles.badge, { backgroundColor: colors.primary }]}>
            <AppText variant='labelSmall' color='onPrimary' maxFontSizeMultiplier={1.25}>
              {t('insights.charms.newBadge')}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant='labelMedium' color={isEarned ? 'onSurface' : 'onSurfaceVariant'} isCentered>
        {name}
      </AppText>
      <AppText variant='bodySmall' color='onSurfaceVariant' isCentered>
        {condition}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: SPACING.sm, borderTopWidth: 3 },
  charm: { marginTop: -5, marginBottom: SPACING.xs },
  badge: {
    position: 'absolute',
    right: -SPACING.sm,
    bottom: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
  },
});
