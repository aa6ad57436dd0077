import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useAppTheme } from '@hooks/useAppTheme';
import type { Flavour } from '@schemas/wrapper';
import { FLAVOUR_COLORS } from '@styles/artworkColors';
import { layoutStyles } from '@styles/layout';
import { RADIUS } from '@styles/spacing';

const SCENE_WIDTH = 340;

/** Each entry is x and y in percent of the frame, and an angle in degrees. */
const PARTICLES: readonly (readonly [x: number, y: number, angle: number, flavour: Flavour])[] = [
  [7, 9, 25, 'lemon'],
  [29, 4, -30, 'strawberry'],
  [54, 7, 35, 'orange'],
  [78, 4, -15, 'grape'],
  [92, 14, 70, 'cherry'],
  [3, 43, -60, 'lime'],
  [94, 52, 20, 'lemon'],
  [6, 88, 50, 'orange'],
  [31, 94, -20, 'cherry'],
  [62, 93, 40, 'grape'],
  [89, 90, -45, 'lime'],
];

/** A tinted frame that scales a drawing of `SCENE_WIDTH` by `height` to the free space. */
export function Scene({ height, children }: PropsWithChildren<{ height: number }>): ReactElement {
  const { colors } = useAppTheme();
  const [scale, setScale] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / SCENE_WIDTH, layout.height / height));
  }

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[layoutStyles.centered, styles.frame, { backgroundColor: colors.primaryContainer }]}
    >
      {PARTICLES.map(([x, y, angle, flavour]) => (
        <View
          key={`${x},${y}`}
          style={[
            styles.particle,
            {
              left: `${x}%`,
              top: `${y}%`,
              backgroundColor: FLAVOUR_COLORS[flavour].fill,
              transform: [{ rotate: `${angle}deg` }],
            },
          ]}
        />
      ))}
      <View style={[styles.drawing, { height, transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

interface SceneItemProps {
  x: number;
  y: number;
  rotationDegrees?: number;
}

export function SceneItem({
  x,
  y,
  rotationDegrees = 0,
  children,
}: PropsWithChildren<SceneItemProps>): ReactElement {
  return (
    <View
      style={[styles.item, { left: x, top: y, transform: [{ rotate: `${rotationDegrees}deg` }] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 104, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  particle: { position: 'absolute', width: 13, height: 5, borderRadius: RADIUS.full },
  drawing: { position: 'absolute', width: SCENE_WIDTH },
  item: { position: 'absolute' },
});
