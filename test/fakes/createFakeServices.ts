import type { Services } from '@services/services';

import { createFakeAccelerometer } from './fakeAccelerometer';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeAuthenticator } from './fakeAuthenticator';
import { createFakeClock } from './fakeClock';
import { createFakeDocuments } from './fakeDocuments';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeIdGenerator } from './fakeIdGenerator';
import { createFakeImageSharing } from './fakeImageSharing';
import { createFakeReminders } from './fakeReminders';
import { createFakeScreenPrivacy } from './fakeScreenPrivacy';
import { createFakeSounds } from './fakeSounds';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystemAppearance } from './fakeSystemAppearance';
import { createFakeSystemSettings } from './fakeSystemSettings';
import { createFakeVoiceAssistant } from './fakeVoiceAssistant';
import { createFakeWeekCountPublisher } from './fakeWeekCountPublisher';

interface FakeServicesOptions {
  storageEntries?: Record<string, string>;
  /** The local time, as `YYYY-MM-DDTHH:mm`. */
  now?: string;
  timeZone?: string;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices({ storageEntries, now, timeZone }: FakeServicesOptions = {}) {
  return {
    accelerometer: createFakeAccelerometer(),
    appLifecycle: createFakeAppLifecycle(),
    appVersion: '1.0.0',
    authenticator: createFakeAuthenticator(),
    clock: createFakeClock(now, timeZone),
    documents: createFakeDocuments(),
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    imageSharing: createFakeImageSharing(),
    reminders: createFakeReminders(),
    screenPrivacy: createFakeScreenPrivacy(),
    sounds: createFakeSounds(),
    storage: createFakeStorage(storageEntries),
    systemAppearance: createFakeSystemAppearance(),
    systemSettings: createFakeSystemSettings(),
    voiceAssistant: createFakeVoiceAssistant(),
    weekCountPublisher: createFakeWeekCountPublisher(),
  } satisfies Services;
}
