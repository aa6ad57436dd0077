import type { AppLifecycle } from '@services/appLifecycle';
import type { Authenticator } from '@services/authenticator';
import type { ImageSharing } from '@services/imageSharing';
import type { KeyValueStorage } from '@services/keyValueStorage';
import type { Reminders } from '@services/reminders';
import type { Services } from '@services/services';
import type { WeekCountPublisher } from '@services/weekCountPublisher';
import type { FakeAccelerometer } from '@test/fakes/fakeAccelerometer';
import type { FakeAppLifecycle } from '@test/fakes/fakeAppLifecycle';
import type { FakeVoiceAssistant } from '@test/fakes/fakeVoiceAssistant';

import { DEBUG_SETTINGS_KEY, getDebugTimestamp, useDebugSettings } from './debugSettings';
import { useDebugState } from './debugState';

/** Event sources that the debug controller drives, in addition to the environment's own. */
export interface Simulators {
  accelerometer: FakeAccelerometer;
  appLifecycle: FakeAppLifecycle;
  voiceAssistant: FakeVoiceAssistant;
}

const getSettings = useDebugSettings.getState;

function combineCleanups(...cleanups: (() => void)[]): () => void {
  return () => cleanups.forEach(cleanup => cleanup());
}

function wrapStorage(storage: KeyValueStorage): KeyValueStorage {
  function assertWritable(key: string): void {
    if (getSettings().shouldFailWrites) {
      throw new Error(`Simulated failure to write key ${key}`);
    }
  }
  return {
    getItem: key => storage.getItem(key),
    async setItem(key, value) {
      assertWritable(key);
      await storage.setItem(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      await storage.removeItem(key);
    },
    getAllKeys: async () => (await storage.getAllKeys()).filter(key => key !== DEBUG_SETTINGS_KEY),
  };
}

/** The app subscribes in an effect, so an error thrown here reaches its error boundary. */
function wrapAppLifecycle(appLifecycle: AppLifecycle): AppLifecycle {
  return {
    getState: () => appLifecycle.getState(),
    subscribe(listener) {
      if (getSettings().shouldCrashOnStart) {
        throw new Error('Simulated crash in AppLifecycle.subscribe');
      }
      return appLifecycle.subscribe(listener);
    },
  };
}

function wrapAuthenticator(authenticator: Authenticator): Authenticator {
  return {
    async hasDevicePasscode() {
      const outcome = getSettings().authenticationOutcome;
      return outcome === 'prompt' ? authenticator.hasDevicePasscode() : outcome !== 'noPasscode';
    },
    async authenticate(promptMessage) {
      const outcome = getSettings().authenticationOutcome;
      if (outcome === 'prompt') {
        return authenticator.authenticate(promptMessage);
      }
      return outcome === 'noPasscode' ? 'failed' : outcome;
    },
  };
}

function wrapImageSharing(imageSharing: ImageSharing): ImageSharing {
  return {
    async shareViewAsImage(request) {
      if (getSettings().shouldFailSharing) {
        throw new Error(`Simulated failure to share ${request.fileName}`);
      }
      await imageSharing.shareViewAsImage(request);
    },
    deleteSharedImages: () => imageSharing.deleteSharedImages(),
  };
}

function wrapReminders(reminders: Reminders): Reminders {
  return {
    async schedule(weekday, time, text) {
      if (getSettings().shouldFailScheduling) {
        throw new Error(`Simulated failure to schedule weekday ${weekday} at ${time}`);
      }
      await reminders.schedule(weekday, time, text);
    },
    cancel: () => reminders.cancel(),
    requestPermission: async () =>
      getSettings().isNotificationPermissionDenied ? 'denied' : reminders.requestPermission(),
    getPermission: async () =>
      getSettings().isNotificationPermissionDenied ? 'denied' : reminders.getPermission(),
  };
}

function wrapWeekCountPublisher(publisher: WeekCountPublisher): WeekCountPublisher {
  return {
    async publishSnapshot(snapshot) {
      await publisher.publishSnapshot(snapshot);
      useDebugState.setState({ publishedSnapshot: snapshot });
    },
    async deleteSnapshot() {
      await publisher.deleteSnapshot();
      useDebugState.setState({ publishedSnapshot: null });
    },
  };
}

/** Makes `services` obey the debug settings and deliver the events of `simulators`. */
export function createDebugServices(services: Services, simulators: Simulators): Services {
  simulators.appLifecycle.setState(services.appLifecycle.getState());
  services.appLifecycle.subscribe(state => simulators.appLifecycle.setState(state));

  return {
    ...services,
    accelerometer: {
      subscribe: listener =>
        combineCleanups(
          services.accelerometer.subscribe(listener),
          simulators.accelerometer.subscribe(listener)
        ),
    },
    appLifecycle: wrapAppLifecycle(simulators.appLifecycle),
    authenticator: wrapAuthenticator(services.authenticator),
    clock: {
      getLocalDateTime: (timestamp = getDebugTimestamp()) =>
        services.clock.getLocalDateTime(timestamp),
      getMonotonicTime: () => services.clock.getMonotonicTime(),
      uses24HourFormat: () => services.clock.uses24HourFormat(),
    },
    imageSharing: wrapImageSharing(services.imageSharing),
    reminders: wrapReminders(services.reminders),
    storage: wrapStorage(services.storage),
    voiceAssistant: {
      connect: actions =>
        combineCleanups(
          services.voiceAssistant.connect(actions),
          simulators.voiceAssistant.connect(actions)
        ),
    },
    weekCountPublisher: wrapWeekCountPublisher(services.weekCountPublisher),
  };
}
