import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { layoutStyles } from '@styles/layout';
import { SPACING } from '@styles/spacing';

export const FAVOURITE_ARTWORK_SIZE = 40;

interface FavouriteCardProps {
  artwork: ReactNode;
  name: string;
  value: string;
}

export function FavouriteCard({ artwork, name, value }: FavouriteCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SurfaceCard
      accessible
      role='img'
      aria-label={t('weekSummary.valueLabel', { name, value })}
      style={[layoutStyles.row, styles.card]}
    >
      <View style={[layoutStyles.centered, styles.artwork]}>{artwork}</View>
      <View style={layoutStyles.shrink}>
        <AppText variant='labelSmall' color='onSurfaceVariant'>
          {name}
        </AppText>
        <AppText variant='titleMedium'>{value}</AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: SPACING.md },
  artwork: { width: FAVOURITE_ARTWORK_SIZE },
});
