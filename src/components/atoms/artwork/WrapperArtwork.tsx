import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Flavour, Shape } from '@schemas/wrapper';
import {
  FLAVOUR_COLORS,
  getGreyFlavourColors,
  PAPER_COLORS,
  type ArtworkColors,
} from '@styles/artworkColors';

import { BarDrawing } from './BarDrawing';
import { BearDrawing } from './BearDrawing';
import { DropDrawing } from './DropDrawing';
import { LollyDrawing } from './LollyDrawing';

/** Every drawing is laid out on a 96 by 96 grid. */
export const ARTWORK_VIEW_BOX = '0 0 96 96';

/** The gloss moves by at most this fraction of the artwork's size. */
const MAX_GLOSS_SHIFT = 0.045;

interface ShapeArtwork {
  Drawing: ComponentType<ArtworkColors>;
  glossPath: string;
  shadowPath: string;
}

const ARTWORK_BY_SHAPE: Record<Shape, ShapeArtwork> = {
  lolly: {
    Drawing: LollyDrawing,
    glossPath: 'M55 14q9 3 12 11',
    shadowPath: 'M22 37a26 26 0 1 0 52 0 26 26 0 1 0-52 0M46 63h6v28a3 3 0 0 1-6 0z',
  },
  drop: {
    Drawing: DropDrawing,
    glossPath: 'M32 44q4-8 13-9',
    shadowPath: 'M25 52a23 18.5 0 0 0 46 0zM30 52 7 68V50zM66 52l23 16V50z',
  },
  bear: {
    Drawing: BearDrawing,
    glossPath: 'M41 19q6-3 12-1M25 52q1-3 4-4',
    shadowPath: 'M23 83a11 9 0 0 0 22 3h6a11 9 0 0 0 22-3zM19 57a9 9 0 0 0 10 9h38a9 9 0 0 0 10-9z',
  },
  bar: {
    Drawing: BarDrawing,
    glossPath: 'M29 34.5h25',
    shadowPath: 'M8 60h80l2 9H80l-4 2H20l-4-2H6z',
  },
};

/** The direction of the light, from -1 to 1 on each axis. */
export type HighlightOffset = SharedValue<{ x: number; y: number }>;

interface WrapperArtworkProps {
  shape: Shape;
  flavour: Flavour;
  size: number;
  rotationDegrees?: number;
  /** Greys the colours. */
  isReadOnly?: boolean;
  highlightOffset?: HighlightOffset;
}

export function WrapperArtwork({
  shape,
  flavour,
  size,
  rotationDegrees = 0,
  isReadOnly = false,
  highlightOffset,
}: WrapperArtworkProps): ReactElement {
  const { Drawing, glossPath, shadowPath } = ARTWORK_BY_SHAPE[shape];
  const artworkColors = isReadOnly ? getGreyFlavourColors(flavour) : FLAVOUR_COLORS[flavour];

  return (
    <View
      aria-hidden
      style={[
        styles.artwork,
        { width: size, height: size, transform: [{ rotate: `${rotationDegrees}deg` }] },
      ]}
    >
      <Svg width={size} height={size} viewBox={ARTWORK_VIEW_BOX}>
        <Path d={shadowPath} fill={PAPER_COLORS.shadow} opacity={0.12} />
        <Drawing {...artworkColors} />
        {!highlightOffset && <Gloss path={glossPath} />}
      </Svg>
      {highlightOffset && <MovingGloss path={glossPath} size={size} offset={highlightOffset} />}
    </View>
  );
}

function Gloss({ path }: { path: string }): ReactElement {
  return (
    <Path
      d={path}
      fill='none'
      stroke={PAPER_COLORS.gloss}
      strokeOpacity={0.85}
      strokeWidth={2.8}
      strokeLinecap='round'
    />
  );
}

interface MovingGlossProps {
  path: string;
  size: number;
  offset: HighlightOffset;
}

/** A separate layer, so that a tilt moves one view and redraws no SVG. */
function MovingGloss({ path, size, offset }: MovingGlossProps): ReactElement {
  const maxShift = size * MAX_GLOSS_SHIFT;
  const shiftStyle = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    return { transform: [{ translateX: x * maxShift }, { translateY: y * maxShift }] };
  });

  return (
    <Animated.View testID='moving-gloss' style={[StyleSheet.absoluteFill, shiftStyle]}>
      <Svg width={size} height={size} viewBox={ARTWORK_VIEW_BOX}>
        <Gloss path={path} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  artwork: { pointerEvents: 'none' },
});
