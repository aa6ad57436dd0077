import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLAVOUR_COLORS } from '@styles/artworkColors';
import { RADIUS } from '@styles/spacing';

const PARTICLES = [
  { flavour: 'lemon', left: '8%', top: 14, rotate: '-35deg' },
  { flavour: 'strawberry', left: '24%', top: 32, rotate: '25deg' },
  { flavour: 'lime', left: '41%', top: 12, rotate: '50deg' },
  { flavour: 'grape', left: '55%', top: 34, rotate: '-20deg' },
  { flavour: 'orange', left: '72%', top: 17, rotate: '-60deg' },
  { flavour: 'cherry', left: '88%', top: 35, rotate: '35deg' },
] as const;

/** Still particles that decorate the free width of today's header. */
export function HeaderParticles(): ReactElement {
  return (
    <View aria-hidden style={styles.area}>
      {PARTICLES.map(({ flavour, left, top, rotate }) => (
        <View
          key={flavour}
          style={[
            styles.particle,
            { left, top, backgroundColor: FLAVOUR_COLORS[flavour].fill, transform: [{ rotate }] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch' },
  particle: { position: 'absolute', width: 11, height: 4, borderRadius: RADIUS.full },
});
