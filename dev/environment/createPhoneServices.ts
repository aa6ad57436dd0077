import { isRunningInExpoGo } from 'expo';

import { createDeviceServices } from '@services/device/createDeviceServices';
import type { Services } from '@services/services';
import { createFakeWeekCountPublisher } from '@test/fakes/fakeWeekCountPublisher';

import { createPromptAuthenticator } from '../standIns/promptAuthenticator';

/** A debug build has every device service. Expo Go lacks the app's native module and Face ID. */
export function createPhoneServices(): Services {
  const services = createDeviceServices();
  if (!isRunningInExpoGo()) {
    return services;
  }
  return {
    ...services,
    authenticator: createPromptAuthenticator(),
    weekCountPublisher: createFakeWeekCountPublisher(),
  };
}
