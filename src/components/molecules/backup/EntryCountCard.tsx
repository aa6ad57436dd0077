import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { BACKUP_COLLECTIONS, type BackupCollection, type EntryCounts } from '@schemas/backup';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, RADIUS, SPACING } from '@styles/spacing';

const ARTWORK_SIZE = 40;

const COLLECTION_ICONS: Record<BackupCollection, IconName> = {
  wrappers: 'candy-outline',
  packs: 'gift-outline',
  pauses: 'timer-sand',
  vows: 'feather',
  charms: 'star-four-points-outline',
};

interface EntryCountCardProps {
  title: string;
  counts: EntryCounts;
}

export function EntryCountCard({ title, counts }: EntryCountCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.card, { borderColor: colors.outlineVariant }]}>
      <View style={[layoutStyles.row, styles.header, { backgroundColor: colors.primaryContainer }]}>
        {!isLargeText && <PackArtwork flavour='cherry' size={ARTWORK_SIZE} />}
        <AppText variant='titleSmall' color='onPrimaryContainer' style={layoutStyles.shrink}>
          {title}
        </AppText>
      </View>
      <View style={styles.rows}>
        {BACKUP_COLLECTIONS.map(collection => {
          const label = t(`backup.collection.${collection}`);
          const count = counts[collection];
          return (
            <View
              key={collection}
              accessible
              aria-label={t('backup.entryCount', { label, count })}
              style={[layoutStyles.row, styles.row]}
            >
              {!isLargeText && <AppIcon name={COLLECTION_ICONS[collection]} size={ICON_SIZE.md} />}
              <AppText variant='bodyMedium'>{label}</AppText>
              <AppText variant='titleSmall' style={styles.count}>
                {t('backup.number', { count })}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.md, overflow: 'hidden' },
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  rows: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexWrap: 'wrap', rowGap: 0 },
  count: { marginLeft: 'auto' },
});
