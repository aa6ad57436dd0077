import type { Services } from '@services/services';
import { createFakeAccelerometer } from '@test/fakes/fakeAccelerometer';
import { createFakeAppLifecycle } from '@test/fakes/fakeAppLifecycle';
import { createFakeVoiceAssistant } from '@test/fakes/fakeVoiceAssistant';

import { createDebugController } from './debug/createDebugController';
import { createDebugServices } from './debug/createDebugServices';
import type { DebugConnection } from './debug/debugConnection';
import { loadDebugSettings, useDebugSettings } from './debug/debugSettings';
import { useDebugState } from './debug/debugState';
import { loadEnvironment } from './environment/loadEnvironment';

export interface DevelopmentSession {
  services: Services;
  connection: DebugConnection;
  isDebugPanelVisible: boolean;
}

/** Also publishes the controller as a global, and the connection to an embedding window. */
export async function startDevelopmentSession(): Promise<DevelopmentSession> {
  const { services, isDebugPanelVisible } = await loadEnvironment();
  await loadDebugSettings(services.storage);
  const simulators = {
    accelerometer: createFakeAccelerometer(),
    appLifecycle: createFakeAppLifecycle(),
    voiceAssistant: createFakeVoiceAssistant(),
  };
  const controller = createDebugController(services, simulators);
  const connection = { controller, settingsStore: useDebugSettings, stateStore: useDebugState };
  globalThis.debugController = controller;
  globalThis.parent?.onDebugConnection?.(connection);
  return { services: createDebugServices(services, simulators), connection, isDebugPanelVisible };
}
