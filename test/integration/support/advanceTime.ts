import { act } from '@testing-library/react-native';

const STEP_MS = 100;
const MINUTE_MS = 60_000;
/** Longer than any transition of Paper or React Navigation, and shorter than any toast. */
const SETTLE_DURATION_MS = 1000;

/**
 * Runs the timers, animation frames and promises of the next `durationMs`. React renders after
 * each step, so a timer that an effect starts also runs.
 */
export async function advanceTimers(durationMs: number, stepMs = STEP_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, durationMs - elapsedMs)));
  }
}

/** Lets pending saves and short animations finish. */
export function settleApp() {
  return advanceTimers(SETTLE_DURATION_MS);
}

/** Passes time with the app open, in steps that are long enough for hours to pass quickly. */
export async function advanceMinutes(minutes: number) {
  await advanceTimers(minutes * MINUTE_MS, MINUTE_MS);
  await settleApp();
}
