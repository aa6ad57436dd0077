import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import {
  PackBoxDrawing,
  PackBindingDrawing,
  BINDING_PATHS,
} from '@components/atoms/artwork/PackDrawing';
import { ARTWORK_VIEW_BOX } from '@components/atoms/artwork/WrapperArtwork';
import { usePackColors } from '@hooks/packs/usePackColors';
import type { Flavour } from '@schemas/wrapper';

import { getSquareFrame } from '../weekSummary/chartLayout';
import { CONTAINER_CENTER_Y } from './AnimatedPackContainer';
import { getPhaseProgress, PHASES, type AnimationLayerProps, type Phase } from './packTimeline';

const PACK_SIZE = 190;
/** Puts the centre of the box, which is below that of its drawing, at the chart's centre. */
const PACK_CENTER = { x: 0, y: -12 };
const STORED_PACK_SCALE = 0.46;

export function AnimatedPack({
  flavour,
  elapsedMs,
  scale,
}: AnimationLayerProps & { flavour: Flavour | null }): ReactElement {
  const colors = usePackColors(flavour);
  const layerProps = { elapsedMs, size: PACK_SIZE * scale };

  const packStyle = useAnimatedStyle(() => {
    const showProgress = getPhaseProgress(elapsedMs.get(), PHASES.showBox);
    const dropProgress = getPhaseProgress(elapsedMs.get(), PHASES.dropPack);
    const dropDistance = CONTAINER_CENTER_Y - PACK_CENTER.y;
    return {
      opacity: Math.min(2 * showProgress, 1),
      transform: [
        { translateY: interpolate(dropProgress, [0, 0.12, 1], [0, -10, dropDistance]) * scale },
        { rotate: `${interpolate(dropProgress, [0, 0.5, 1], [0, -8, 0])}deg` },
        { scale: interpolate(showProgress, [0, 0.8, 1], [0.5, 1.06, 1]) },
        { scale: interpolate(dropProgress, [0, 1], [1, STORED_PACK_SCALE]) },
      ],
    };
  });

  return (
    <Animated.View style={[getSquareFrame(PACK_CENTER, PACK_SIZE, scale), packStyle]}>
      <Svg width={layerProps.size} height={layerProps.size} viewBox={ARTWORK_VIEW_BOX}>
        <PackBoxDrawing {...colors} />
      </Svg>
      <GrowingLayer {...layerProps} phase={PHASES.verticalBinding} axis='y' origin='50% 87%'>
        <PackBindingDrawing path={BINDING_PATHS.vertical} stroke={colors.stroke} />
      </GrowingLayer>
      <GrowingLayer {...layerProps} phase={PHASES.horizontalBinding} axis='x' origin='10% 50%'>
        <PackBindingDrawing path={BINDING_PATHS.horizontal} stroke={colors.stroke} />
      </GrowingLayer>
      <GrowingLayer {...layerProps} phase={PHASES.bow} axis='both' origin='50% 25%'>
        <PackBindingDrawing path={BINDING_PATHS.bow} stroke={colors.stroke} />
      </GrowingLayer>
    </Animated.View>
  );
}

interface GrowingLayerProps extends Pick<AnimationLayerProps, 'elapsedMs'> {
  size: number;
  phase: Phase;
  axis: 'x' | 'y' | 'both';
  origin: string;
}

/** Scales its SVG `children` up from `origin` during `phase`, without redrawing them. */
function GrowingLayer({
  elapsedMs,
  size,
  phase,
  axis,
  origin,
  children,
}: PropsWithChildren<GrowingLayerProps>): ReactElement {
  const growStyle = useAnimatedStyle(() => {
    const progress = getPhaseProgress(elapsedMs.get(), phase);
    return {
      opacity: progress > 0 ? 1 : 0,
      transform: [{ scaleX: axis === 'y' ? 1 : progress }, { scaleY: axis === 'x' ? 1 : progress }],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: origin }, growStyle]}>
      <Svg width={size} height={size} viewBox={ARTWORK_VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}
