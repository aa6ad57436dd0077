const PROJECTION_SECONDS = 0.08;

/** Adds the distance that a flick would cover in `PROJECTION_SECONDS` to `translation`. */
export function projectTranslation(translation: number, velocity: number): number {
  'worklet';
  return translation + velocity * PROJECTION_SECONDS;
}
