import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getSquareFrame, type WrapperPlacement } from '../weekSummary/chartLayout';
import { ChartWrapper } from '../weekSummary/ChartWrapper';
import { getPhaseProgress, PHASES, type AnimationLayerProps } from './packTimeline';

/** The fraction of its distance to the centre that a wrapper covers. */
const GATHER_RATIO = 0.78;

/** Moves from its position on the chart to the centre, where the pack covers it. */
export function GatheringWrapper({
  placement,
  elapsedMs,
  scale,
}: AnimationLayerProps & { placement: WrapperPlacement }): ReactElement {
  const { wrapper, size, x, y } = placement;
  const gatherStyle = useAnimatedStyle(() => {
    const progress = getPhaseProgress(elapsedMs.get(), PHASES.gatherWrappers);
    const distanceScale = -GATHER_RATIO * progress * scale;
    return {
      opacity: getPhaseProgress(elapsedMs.get(), PHASES.showBox) < 1 ? 1 : 0,
      transform: [
        { translateX: x * distanceScale },
        { translateY: y * distanceScale },
        { rotate: `${(x / 2) * progress}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[getSquareFrame(placement, size, scale), gatherStyle]}>
      <ChartWrapper wrapper={wrapper} size={size * scale} />
    </Animated.View>
  );
}
