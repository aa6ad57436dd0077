import Constants from 'expo-constants';

import type { Services } from '../services';
import { createDeviceAccelerometer } from './accelerometer';
import { createDeviceAppLifecycle } from './appLifecycle';
import { createDeviceAuthenticator } from './authenticator';
import { createDeviceClock } from './clock';
import { createDeviceDocuments } from './documents';
import { createDeviceHaptics } from './haptics';
import { createDeviceIdGenerator } from './idGenerator';
import { createDeviceImageSharing } from './imageSharing';
import { createDeviceKeyValueStorage } from './keyValueStorage';
import { createDeviceReminders } from './reminders';
import { createDeviceScreenPrivacy } from './screenPrivacy';
import { createDeviceSounds } from './sounds';
import { createDeviceSystemAppearance } from './systemAppearance';
import { createDeviceSystemSettings } from './systemSettings';
import { createDeviceVoiceAssistant } from './voiceAssistant';
import { createDeviceWeekCountPublisher } from './weekCountPublisher';

export function createDeviceServices(): Services {
  return {
    accelerometer: createDeviceAccelerometer(),
    appLifecycle: createDeviceAppLifecycle(),
    appVersion: Constants.expoConfig?.version ?? '',
    authenticator: createDeviceAuthenticator(),
    clock: createDeviceClock(),
    documents: createDeviceDocuments(),
    haptics: createDeviceHaptics(),
    idGenerator: createDeviceIdGenerator(),
    imageSharing: createDeviceImageSharing(),
    reminders: createDeviceReminders(),
    screenPrivacy: createDeviceScreenPrivacy(),
    sounds: createDeviceSounds(),
    storage: createDeviceKeyValueStorage(),
    systemAppearance: createDeviceSystemAppearance(),
    systemSettings: createDeviceSystemSettings(),
    voiceAssistant: createDeviceVoiceAssistant(),
    weekCountPublisher: createDeviceWeekCountPublisher(),
  };
}
