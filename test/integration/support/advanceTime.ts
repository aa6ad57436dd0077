import { act } from '@testing-library/react-native';

const STEP_MS = 100;
/** Longer than any transition of Paper or React Navigation, and shorter than any toast. */
const SETTLE_DURATION_MS = 1000;

/**
 * Runs the timers, animation frames and promises of the next `durationMs`. React renders after
 * each step, so a timer that an effect starts also runs.
 */
export async function advanceTimers(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(STEP_MS, durationMs - elapsedMs)));
  }
}

/** Lets pending saves and short animations finish. */
export function settleApp() {
  return advanceTimers(SETTLE_DURATION_MS);
}
