import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycleState } from '@services/appLifecycle';
import { authenticateOwner } from '@services/authenticateOwner';
import type { Services } from '@services/services';

const GRACE_PERIOD_MS = 60_000;

/** `suspended`: the app is in the background, and the time of its return decides whether it locks. */
export type LockStatus = 'unlocked' | 'suspended' | 'locked';

export interface LockStore {
  status: LockStatus;
  hasUnlockFailed: boolean;
  /** Shows the system's prompt, unless it is already open. */
  unlock: () => Promise<void>;
  handleLifecycleState: (state: AppLifecycleState) => void;
  /** Starts the grace period. Call it when the app opens a share sheet or a file picker. */
  recordSystemSheet: () => void;
}

interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

interface LockDependencies extends Pick<Services, 'appLifecycle' | 'authenticator' | 'clock'> {
  promptMessage: string;
  isLockOn: () => boolean;
  onPasscodeRemoved: () => void;
}

export function createLockStore({
  appLifecycle,
  authenticator,
  clock,
  promptMessage,
  isLockOn,
  onPasscodeRemoved,
}: LockDependencies): StoreApi<LockStore> {
  let isAuthenticating = false;
  /** The prompt opens by itself once per launch or return. After that the user asks for it. */
  let isPromptDue = true;
  let sheetTime: ClockReading | null = null;
  /** Android's passcode prompt can succeed before the app is active again. */
  let backgroundUnlockTime: ClockReading | null = null;

  function readClocks(): ClockReading {
    return {
      wallTime: clock.getLocalDateTime().timestamp,
      monotonicTime: clock.getMonotonicTime(),
    };
  }

  /** Both clocks must agree: the wall clock can be set back, and the monotonic one stops in sleep. */
  function isInGracePeriod(start: ClockReading | null): boolean {
    if (start === null) return false;
    const now = readClocks();
    return [now.wallTime - start.wallTime, now.monotonicTime - start.monotonicTime].every(
      elapsedMs => elapsedMs >= 0 && elapsedMs <= GRACE_PERIOD_MS
    );
  }

  return createStore<LockStore>((setState, getState) => {
    async function unlock(): Promise<void> {
      if (isAuthenticating) return;
      isAuthenticating = true;
      isPromptDue = false;
      setState({ hasUnlockFailed: false });
      const result = await authenticateOwner(authenticator, promptMessage);
      isAuthenticating = false;
      if (result === 'failed' || result === 'cancelled') {
        setState({ hasUnlockFailed: result === 'failed' });
        return;
      }
      if (result === 'noPasscode') onPasscodeRemoved();
      const isInBackground = appLifecycle.getState() === 'background';
      backgroundUnlockTime = isInBackground ? readClocks() : null;
      setState({ status: isInBackground ? 'suspended' : 'unlocked' });
    }

    function handleBackground(): void {
      // On Android the prompt itself can background the app. Prompting on that return would loop.
      if (isAuthenticating) return;
      isPromptDue = true;
      if (getState().status === 'unlocked' && isLockOn()) setState({ status: 'suspended' });
    }

    function handleForeground(): void {
      if (getState().status === 'suspended') {
        const isExempt = [sheetTime, backgroundUnlockTime].some(isInGracePeriod);
        backgroundUnlockTime = null;
        setState({ status: isExempt ? 'unlocked' : 'locked' });
        isPromptDue = true;
      }
      if (getState().status === 'locked' && isPromptDue) void unlock();
    }

    return {
      status: isLockOn() ? 'locked' : 'unlocked',
      hasUnlockFailed: false,
      unlock,
      handleLifecycleState(state) {
        if (state === 'background') handleBackground();
        if (state === 'active') handleForeground();
      },
      recordSystemSheet() {
        sheetTime = readClocks();
      },
    };
  });
}
