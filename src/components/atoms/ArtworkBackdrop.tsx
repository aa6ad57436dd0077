import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';

/** The tinted circle behind the artwork of a message. */
export function ArtworkBackdrop({
  size,
  children,
}: PropsWithChildren<{ size: number }>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        layoutStyles.centered,
        styles.backdrop,
        { width: size, height: size, backgroundColor: colors.surfaceVariant },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { borderRadius: RADIUS.full, marginBottom: SPACING.sm },
});
