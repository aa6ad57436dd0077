import type { AppLifecycle, AppLifecycleState } from '@services/appLifecycle';

import { createEmitter } from './createEmitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: AppLifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const emitter = createEmitter<AppLifecycleState>();
  let currentState: AppLifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe: listener => emitter.subscribe(listener),
    setState(state) {
      currentState = state;
      emitter.emit(state);
    },
  };
}
