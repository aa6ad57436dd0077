import { createDeviceAppLifecycle } from '@services/device/appLifecycle';
import { createDeviceClock } from '@services/device/clock';
import { createDeviceIdGenerator } from '@services/device/idGenerator';
import type { Services } from '@services/services';
import { createFakeAccelerometer } from '@test/fakes/fakeAccelerometer';
import { createFakeHaptics } from '@test/fakes/fakeHaptics';
import { createFakeReminders } from '@test/fakes/fakeReminders';
import { createFakeScreenPrivacy } from '@test/fakes/fakeScreenPrivacy';
import { createFakeSounds } from '@test/fakes/fakeSounds';
import { createFakeSystemAppearance } from '@test/fakes/fakeSystemAppearance';
import { createFakeSystemSettings } from '@test/fakes/fakeSystemSettings';
import { createFakeVoiceAssistant } from '@test/fakes/fakeVoiceAssistant';
import { createFakeWeekCountPublisher } from '@test/fakes/fakeWeekCountPublisher';

import { version } from '../../package.json';
import { createBrowserDocuments } from '../standIns/browserDocuments';
import { createBrowserImageSharing } from '../standIns/browserImageSharing';
import { createBrowserStorage } from '../standIns/browserStorage';
import { createPromptAuthenticator } from '../standIns/promptAuthenticator';

export function createBrowserServices(): Services {
  return {
    accelerometer: createFakeAccelerometer(),
    appLifecycle: createDeviceAppLifecycle(),
    appVersion: version,
    authenticator: createPromptAuthenticator(),
    clock: createDeviceClock(),
    documents: createBrowserDocuments(),
    haptics: createFakeHaptics(),
    idGenerator: createDeviceIdGenerator(),
    imageSharing: createBrowserImageSharing(),
    reminders: createFakeReminders(),
    screenPrivacy: createFakeScreenPrivacy(),
    sounds: createFakeSounds(),
    storage: createBrowserStorage(),
    systemAppearance: createFakeSystemAppearance(),
    systemSettings: createFakeSystemSettings(),
    voiceAssistant: createFakeVoiceAssistant(),
    weekCountPublisher: createFakeWeekCountPublisher(),
  };
}
