import type { Services } from '@services/services';
import { createFakeAccelerometer } from '@test/fakes/fakeAccelerometer';
import { createFakeAppLifecycle } from '@test/fakes/fakeAppLifecycle';
import { createFakeVoiceAssistant } from '@test/fakes/fakeVoiceAssistant';

import { createDebugController, type DebugController } from './debug/createDebugController';
import { createDebugServices } from './debug/createDebugServices';
import { loadDebugSettings } from './debug/debugSettings';
import { loadEnvironment } from './environment/loadEnvironment';

export interface DevelopmentSession {
  services: Services;
  controller: DebugController;
  isDebugPanelVisible: boolean;
}

/** Also publishes the controller as `globalThis.debugController`, for Playwright and consoles. */
export async function startDevelopmentSession(): Promise<DevelopmentSession> {
  const { services, isDebugPanelVisible } = await loadEnvironment();
  await loadDebugSettings(services.storage);
  const simulators = {
    accelerometer: createFakeAccelerometer(),
    appLifecycle: createFakeAppLifecycle(),
    voiceAssistant: createFakeVoiceAssistant(),
  };
  const controller = createDebugController(services, simulators);
  Object.assign(globalThis, { debugController: controller });
  return { services: createDebugServices(services, simulators), controller, isDebugPanelVisible };
}
