import type { AppLifecycleState } from '@services/appLifecycle';
import type { AuthenticationResult } from '@services/authenticator';
import { createLockStore } from '@store/lockStore';
import { createFakeAppLifecycle } from '@test/fakes/fakeAppLifecycle';
import { createFakeAuthenticator } from '@test/fakes/fakeAuthenticator';
import { createFakeClock } from '@test/fakes/fakeClock';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

function createLock(isLockOn = true) {
  const appLifecycle = createFakeAppLifecycle();
  const authenticator = createFakeAuthenticator();
  const clock = createFakeClock('2027-01-13T10:00');
  const onPasscodeRemoved = jest.fn();
  const store = createLockStore({
    appLifecycle,
    authenticator,
    clock,
    onPasscodeRemoved,
    promptMessage: 'Unlock',
    isLockOn: () => isLockOn,
  });
  appLifecycle.subscribe(store.getState().handleLifecycleState);

  async function enterStates(...states: AppLifecycleState[]) {
    for (const state of states) {
      appLifecycle.setState(state);
      await flushPromises();
    }
  }

  /** Keeps the next prompt open. Returns the function that closes it. */
  function deferPrompt() {
    const { promise, resolve } = Promise.withResolvers<AuthenticationResult>();
    authenticator.result = promise;
    return (result: AuthenticationResult) => {
      authenticator.result = 'cancelled';
      resolve(result);
      return flushPromises();
    };
  }

  return { store, authenticator, clock, onPasscodeRemoved, enterStates, deferPrompt };
}

/** Every later prompt is cancelled, so that a new lock stays observable. */
async function createUnlockedLock() {
  const lock = createLock();
  await lock.enterStates('active');
  lock.authenticator.result = 'cancelled';
  return lock;
}

test('the initial status is locked when the lock is on', () => {
  expect(createLock().store.getState().status).toBe('locked');
});

test('the background does not cover a journal whose lock is off', async () => {
  const { store, enterStates } = createLock(false);
  await enterStates('background');
  expect(store.getState().status).toBe('unlocked');
});

test('a launch in the background does not prompt', async () => {
  const { authenticator, enterStates } = createLock();
  await enterStates('background', 'inactive');
  expect(authenticator.promptMessages).toEqual([]);
});

test('the background suspends an unlocked journal at once', async () => {
  const { store, enterStates } = await createUnlockedLock();
  await enterStates('background');
  expect(store.getState().status).toBe('suspended');
});

test('a return from the inactive state does not lock', async () => {
  const { store, enterStates } = await createUnlockedLock();
  await enterStates('inactive', 'active');
  expect(store.getState().status).toBe('unlocked');
});

test('each return to a locked journal prompts once', async () => {
  const { authenticator, enterStates } = await createUnlockedLock();
  await enterStates('background', 'active', 'inactive', 'active', 'background', 'active');
  expect(authenticator.promptMessages).toHaveLength(3);
});

test('a second unlock call does not open a second prompt', async () => {
  const { store, authenticator } = createLock();
  await Promise.all([store.getState().unlock(), store.getState().unlock()]);
  expect(authenticator.promptMessages).toHaveLength(1);
});

test('a rejected prompt counts as a failure', async () => {
  const { store, authenticator } = createLock();
  authenticator.authenticate = () => Promise.reject(new Error('Simulated failure'));
  await store.getState().unlock();
  expect(store.getState()).toMatchObject({ status: 'locked', hasUnlockFailed: true });
});

test('a failed passcode check does not open the lock', async () => {
  const { store, authenticator } = createLock();
  authenticator.hasDevicePasscode = () => Promise.reject(new Error('Simulated failure'));
  authenticator.result = 'cancelled';
  await store.getState().unlock();
  expect(store.getState().status).toBe('locked');
});

test('a device without a passcode unlocks and reports it', async () => {
  const { store, authenticator, onPasscodeRemoved } = createLock();
  authenticator.hasPasscode = false;
  await store.getState().unlock();
  expect(store.getState().status).toBe('unlocked');
  expect(onPasscodeRemoved).toHaveBeenCalledTimes(1);
});

describe('after a system sheet opened', () => {
  test.each([
    [60, 'unlocked'],
    [61, 'locked'],
    [-1, 'locked'],
  ])('a return %i seconds later is %s', async (seconds, expectedStatus) => {
    const { store, clock, enterStates } = await createUnlockedLock();
    store.getState().recordSystemSheet();
    await enterStates('background');
    clock.advanceMinutes(seconds / 60);
    await enterStates('active');
    expect(store.getState().status).toBe(expectedStatus);
  });

  test('a journal that was already locked stays locked', async () => {
    const { store, enterStates } = await createUnlockedLock();
    await enterStates('background', 'active');
    store.getState().recordSystemSheet();
    await enterStates('background', 'active');
    expect(store.getState().status).toBe('locked');
  });
});

describe('when the prompt itself backgrounds the app', () => {
  async function openBackgroundingPrompt() {
    const lock = createLock();
    const closePrompt = lock.deferPrompt();
    await lock.enterStates('active', 'background');
    return { ...lock, closePrompt };
  }

  test('a success before the return unlocks', async () => {
    const { store, closePrompt, enterStates } = await openBackgroundingPrompt();
    await closePrompt('success');
    await enterStates('active');
    expect(store.getState().status).toBe('unlocked');
  });

  test('a success after the return unlocks', async () => {
    const { store, closePrompt, enterStates } = await openBackgroundingPrompt();
    await enterStates('active');
    await closePrompt('success');
    expect(store.getState().status).toBe('unlocked');
  });

  test('a cancellation does not reopen the prompt', async () => {
    const { authenticator, closePrompt, enterStates } = await openBackgroundingPrompt();
    await closePrompt('cancelled');
    await enterStates('active');
    expect(authenticator.promptMessages).toHaveLength(1);
  });

  test('a success expires if the app stays in the background', async () => {
    const { store, clock, closePrompt, enterStates } = await openBackgroundingPrompt();
    await closePrompt('success');
    clock.advanceMinutes(2);
    await enterStates('active');
    expect(store.getState().status).toBe('locked');
  });

  test('a success covers only the first return', async () => {
    const { store, closePrompt, enterStates } = await openBackgroundingPrompt();
    await closePrompt('success');
    await enterStates('active', 'background', 'active');
    expect(store.getState().status).toBe('locked');
  });
});

test('setting the clock back does not reopen an expired grace period', async () => {
  const { store, clock, enterStates } = await createUnlockedLock();
  store.getState().recordSystemSheet();
  await enterStates('background');
  clock.advanceMinutes(300);
  clock.setLocalTime('2027-01-13T10:00');

  await enterStates('active');

  expect(store.getState().status).toBe('locked');
});
