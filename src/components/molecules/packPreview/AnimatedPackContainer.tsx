import type { PropsWithChildren, ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@hooks/useAppTheme';
import { PAPER_COLORS } from '@styles/artworkColors';

import { getSquareFrame } from '../weekSummary/chartLayout';
import { getPhaseProgress, PHASES, type AnimationLayerProps } from './packTimeline';

/** The centre of the closed container's front, below the chart's centre. */
export const CONTAINER_CENTER_Y = 180;

const LAYER_SIZE = 280;
const VIEW_BOX = `${-LAYER_SIZE / 2} ${-LAYER_SIZE / 2} ${LAYER_SIZE} ${LAYER_SIZE}`;
const OPEN_OFFSET = 50;
const OPEN_SCALE_GAIN = 0.14;

/** Draws `children` inside the container: above its cabinet and below its front. */
export function AnimatedPackContainer({
  elapsedMs,
  scale,
  children,
}: PropsWithChildren<AnimationLayerProps>): ReactElement {
  const { colors, dark } = useAppTheme();
  const frame = getSquareFrame({ x: 0, y: CONTAINER_CENTER_Y }, LAYER_SIZE, scale);
  const svgProps = { width: frame.width, height: frame.height, viewBox: VIEW_BOX };
  const outline = { stroke: colors.primary, strokeWidth: 2, strokeLinejoin: 'round' } as const;

  const openProgress = useDerivedValue(
    () =>
      getPhaseProgress(elapsedMs.get(), PHASES.openContainer) -
      getPhaseProgress(elapsedMs.get(), PHASES.closeContainer)
  );
  const cabinetStyle = useAnimatedStyle(() => ({
    opacity: getPhaseProgress(elapsedMs.get(), PHASES.showContainer),
  }));
  const sidesStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get() > 0 ? 1 : 0,
    transform: [{ scaleX: 1 - OPEN_SCALE_GAIN * (1 - openProgress.get()) }],
  }));
  const frontStyle = useAnimatedStyle(() => ({
    opacity: getPhaseProgress(elapsedMs.get(), PHASES.showContainer),
    transform: [
      { translateY: OPEN_OFFSET * openProgress.get() * scale },
      { scale: 1 + OPEN_SCALE_GAIN * openProgress.get() },
    ],
  }));

  return (
    <>
      <Animated.View style={[frame, cabinetStyle]}>
        <Svg {...svgProps}>
          <Ellipse cy={124} rx={128} ry={6} fill={PAPER_COLORS.shadow} opacity={0.1} />
          <G fill={colors.primaryContainer} {...outline}>
            <Path d='M-108 54l-2 70h10l16-70zM108 54l2 70h-10l-16-70z' />
            <Rect x={-118} y={-58} width={236} height={114} rx={10} fill={colors.surfaceVariant} />
            <Rect x={-130} y={-68} width={260} height={16} rx={8} />
          </G>
        </Svg>
      </Animated.View>
      <Animated.View style={[frame, sidesStyle]}>
        <Svg {...svgProps}>
          <Path d='M-101-40H101L116 12V40H-116V12z' fill={colors.primaryContainer} {...outline} />
          <Path
            d='M-93-39H93L107 12V39H-107V12z'
            fill={dark ? colors.background : colors.primary}
          />
        </Svg>
      </Animated.View>
      {children}
      <Animated.View style={[frame, frontStyle]}>
        <Svg {...svgProps}>
          <G {...outline}>
            <Rect x={-104} y={-42} width={208} height={86} rx={8} fill={colors.primaryContainer} />
            <Rect x={-92} y={-30} width={184} height={62} rx={5} fill='none' strokeOpacity={0.3} />
          </G>
          <Circle cy={4} r={12} fill={PAPER_COLORS.shadow} opacity={0.15} />
          <Circle cy={1} r={12} fill={colors.primary} />
          <Circle cx={-4} cy={-3} r={3} fill={PAPER_COLORS.gloss} opacity={0.7} />
        </Svg>
      </Animated.View>
    </>
  );
}
