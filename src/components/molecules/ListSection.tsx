import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@components/atoms/SectionLabel';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { SPACING } from '@styles/spacing';

export function ListSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.title}>
        <SectionLabel text={title} />
      </View>
      <SurfaceCard isFullBleed>{children}</SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
