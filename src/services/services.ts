import type { Accelerometer } from './accelerometer';
import type { AppLifecycle } from './appLifecycle';
import type { Authenticator } from './authenticator';
import type { Clock } from './clock';
import type { Documents } from './documents';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { ImageSharing } from './imageSharing';
import type { KeyValueStorage } from './keyValueStorage';
import type { Reminders } from './reminders';
import type { ScreenPrivacy } from './screenPrivacy';
import type { Sounds } from './sounds';
import type { SystemAppearance } from './systemAppearance';
import type { SystemSettings } from './systemSettings';
import type { VoiceAssistant } from './voiceAssistant';
import type { WeekCountPublisher } from './weekCountPublisher';

/** Every capability that `App` takes from its environment. An entry point supplies them. */
export interface Services {
  accelerometer: Accelerometer;
  appLifecycle: AppLifecycle;
  appVersion: string;
  authenticator: Authenticator;
  clock: Clock;
  documents: Documents;
  haptics: Haptics;
  idGenerator: IdGenerator;
  imageSharing: ImageSharing;
  reminders: Reminders;
  screenPrivacy: ScreenPrivacy;
  sounds: Sounds;
  storage: KeyValueStorage;
  systemAppearance: SystemAppearance;
  systemSettings: SystemSettings;
  voiceAssistant: VoiceAssistant;
  weekCountPublisher: WeekCountPublisher;
}
