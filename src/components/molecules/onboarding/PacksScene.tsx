import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import { useAppTheme } from '@hooks/useAppTheme';
import { PAPER_COLORS } from '@styles/artworkColors';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';

import { Scene, SceneItem } from './Scene';

export function PacksScene(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Scene height={260}>
      <SceneItem x={34} y={78} rotationDegrees={-11}>
        <PackArtwork flavour='lime' size={112} />
      </SceneItem>
      <SceneItem x={196} y={76} rotationDegrees={10}>
        <PackArtwork flavour='lemon' size={112} />
      </SceneItem>
      <SceneItem x={96} y={32} rotationDegrees={-3}>
        <PackArtwork flavour='cherry' size={148} />
      </SceneItem>
      <SceneItem x={30} y={156}>
        <View style={[styles.container, { backgroundColor: colors.surface }]}>
          <View
            style={[
              layoutStyles.fill,
              layoutStyles.centered,
              styles.panel,
              { borderColor: colors.outlineVariant },
            ]}
          >
            <View style={[styles.handle, { backgroundColor: colors.primary }]} />
          </View>
        </View>
      </SceneItem>
    </Scene>
  );
}

const styles = StyleSheet.create({
  container: {
    width: 280,
    height: 78,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    boxShadow: `0 4px 10px ${PAPER_COLORS.shadow}22`,
  },
  panel: { borderWidth: 2, borderRadius: RADIUS.sm },
  handle: { width: 64, height: 14, borderRadius: RADIUS.full },
});
