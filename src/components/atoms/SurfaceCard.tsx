import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '@hooks/useAppTheme';
import { RADIUS, SPACING } from '@styles/spacing';

interface SurfaceCardProps extends ViewProps {
  /** Removes the padding and clips the children, for rows that reach the card's edges. */
  isFullBleed?: boolean;
}

export function SurfaceCard({
  isFullBleed = false,
  style,
  ...viewProps
}: SurfaceCardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.card,
        isFullBleed ? styles.fullBleed : styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1 },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  fullBleed: { overflow: 'hidden' },
});
