import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useAppTheme } from '@hooks/useAppTheme';
import { RADIUS, SPACING } from '@styles/spacing';

interface TransferProgressProps {
  accessibilityLabel: string;
  /** From 0 to 1. Omit it while the amount of work is unknown. */
  completedFraction?: number;
}

export function TransferProgress({
  accessibilityLabel,
  completedFraction,
}: TransferProgressProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.container}>
      <ProgressBar
        aria-label={accessibilityLabel}
        indeterminate={completedFraction === undefined}
        progress={completedFraction}
        style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: SPACING.sm, marginTop: SPACING.sm },
  bar: { height: SPACING.sm, borderRadius: RADIUS.full },
});
