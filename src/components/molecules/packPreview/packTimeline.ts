import { Extrapolation, interpolate, type SharedValue } from 'react-native-reanimated';

export type Phase = readonly [startMs: number, endMs: number];

export const PACK_ANIMATION_DURATION_MS = 2900;

export const PHASES = {
  gatherWrappers: [0, 560],
  hideChart: [150, 600],
  centerScene: [150, 900],
  showBox: [430, 720],
  verticalBinding: [720, 920],
  horizontalBinding: [860, 1060],
  bow: [1020, 1240],
  showContainer: [560, 960],
  openContainer: [1060, 1400],
  dropPack: [1360, 1860],
  closeContainer: [1900, 2200],
  showTitle: [1860, 2160],
} satisfies Record<string, Phase>;

export interface AnimationLayerProps {
  elapsedMs: SharedValue<number>;
  /** The dp per unit of the chart's grid. */
  scale: number;
}

/** Returns 0 before `phase`, 1 after it, and eases in and out between the two. */
export function getPhaseProgress(elapsedMs: number, phase: Phase): number {
  'worklet';
  const progress = interpolate(elapsedMs, phase, [0, 1], Extrapolation.CLAMP);
  return progress * progress * (3 - 2 * progress);
}
