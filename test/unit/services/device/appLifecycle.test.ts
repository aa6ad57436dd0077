import { AppState } from 'react-native';

import { createDeviceAppLifecycle } from '@services/device/appLifecycle';

function subscribeListener() {
  const remove = jest.fn();
  const listener = jest.fn();
  const addEventListener = jest.mocked(AppState.addEventListener).mockReturnValue({ remove });
  const unsubscribe = createDeviceAppLifecycle().subscribe(listener);
  return { listener, remove, unsubscribe, emitState: addEventListener.mock.lastCall![1] };
}

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('a change to %s is reported as %s', (appState, expectedState) => {
  const { listener, emitState } = subscribeListener();

  emitState(appState);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

test('getState reads the state at the time of the call', () => {
  const appLifecycle = createDeviceAppLifecycle();

  AppState.currentState = 'background';

  expect(appLifecycle.getState()).toBe('background');
});

test('unsubscribing removes the AppState listener', () => {
  const { remove, unsubscribe } = subscribeListener();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
