import moment from 'moment';

import { getWeekRange, listDays } from '@domain/days';
import { DEFAULT_SETTINGS, settingsSchema } from '@schemas/settings';
import type { Acceleration } from '@services/accelerometer';
import type { AppLifecycleState } from '@services/appLifecycle';
import type { Services } from '@services/services';
import type { VoiceActions } from '@services/voiceAssistant';
import type { WeekCountSnapshot } from '@services/weekCountPublisher';

import { buildStorageEntries } from '../sampleJournals/journalBuilder';
import type { Simulators } from './createDebugServices';
import {
  DEBUG_SETTINGS_KEY,
  type DebugSettings,
  getDebugTimestamp,
  saveDebugSettings,
  useDebugSettings,
} from './debugSettings';
import { type SharedImage, useDebugState } from './debugState';
import { SAMPLE_JOURNALS, type SampleJournalName } from './sampleJournalsByName';

type StorageEntries = Record<string, string>;

/** Parameters and results are JSON values, so that Playwright can call every method. */
export interface DebugController {
  updateSettings(changes: Partial<DebugSettings>): Promise<void>;
  /** In the foreground, each change of the clock emits the lifecycle event `active`. */
  advanceClock(durationMs: number): Promise<void>;
  /** Keeps the time of day. On the clearing day itself the clock does not move. */
  advanceToClearingDay(): Promise<void>;
  resetClock(): Promise<void>;
  /** `localDateTime` is `YYYY-MM-DDTHH:mm` in the device's time zone. The clock runs on from it. */
  setClock(localDateTime: string): Promise<void>;
  /** Replaces the journal with a sample that ends at the clock's time, and restarts the app. */
  loadSampleJournal(name: SampleJournalName): Promise<void>;
  /** Replaces every stored value and restarts the app. `{}` is a fresh install. */
  loadStorageEntries(entries: StorageEntries): Promise<void>;
  getStorageEntries(): Promise<StorageEntries>;
  /** Mounts a new `App` on the same storage, as a cold start does. */
  restartApp(): Promise<void>;
  setLifecycleState(state: AppLifecycleState): void;
  simulateShake(): void;
  /** `x` and `y` are the components of gravity along the screen, from -1 to 1. */
  simulateTilt(x: number, y: number): void;
  requestLayWrapper(): void;
  requestWeekCount(): ReturnType<VoiceActions['wrappersThisWeek']>;
  getPublishedSnapshot(): WeekCountSnapshot | null;
  getSharedImage(): SharedImage | null;
}

const SHAKE_ACCELERATION: Acceleration = { x: 2.5, y: 0, z: 1 };
const RESTING_ACCELERATION: Acceleration = { x: 0, y: 0, z: 1 };
/** Enough samples for a low-pass filter to reach the new angle. */
const TILT_SAMPLE_COUNT = 30;

/** Takes the environment's own services, so that simulated failures never affect the controller. */
export function createDebugController(
  { clock, storage }: Services,
  { accelerometer, appLifecycle, voiceAssistant }: Simulators
): DebugController {
  let launchCount = 0;

  async function getJournalKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key !== DEBUG_SETTINGS_KEY);
  }

  async function setClockOffset(clockOffsetMs: number): Promise<void> {
    await saveDebugSettings(storage, { clockOffsetMs });
    if (appLifecycle.getState() === 'active') {
      appLifecycle.setState('active');
    }
  }

  function advanceClock(durationMs: number): Promise<void> {
    return setClockOffset(useDebugSettings.getState().clockOffsetMs + durationMs);
  }

  async function restartApp(whileStopped?: () => Promise<void>): Promise<void> {
    useDebugState.setState({ launchId: null });
    await whileStopped?.();
    appLifecycle.setState('active');
    launchCount += 1;
    useDebugState.setState({ launchId: launchCount });
  }

  function loadStorageEntries(entries: StorageEntries): Promise<void> {
    return restartApp(async () => {
      await Promise.all((await getJournalKeys()).map(key => storage.removeItem(key)));
      await Promise.all(Object.entries(entries).map(([key, value]) => storage.setItem(key, value)));
    });
  }

  return {
    updateSettings: changes => saveDebugSettings(storage, changes),
    advanceClock,
    async advanceToClearingDay() {
      const json = await storage.getItem('settings');
      const { clearingDay } = json ? settingsSchema.parse(JSON.parse(json)) : DEFAULT_SETTINGS;
      const timestamp = getDebugTimestamp();
      const today = clock.getLocalDateTime(timestamp).day;
      const { endDay } = getWeekRange(today, clearingDay);
      const dayCount = listDays({ startDay: today, endDay }).length - 1;
      await advanceClock(moment(timestamp).add(dayCount, 'days').diff(timestamp));
    },
    resetClock: () => setClockOffset(0),
    async setClock(localDateTime) {
      const timestamp = Date.parse(localDateTime);
      if (Number.isNaN(timestamp)) {
        throw new RangeError(`localDateTime must be YYYY-MM-DDTHH:mm, received ${localDateTime}`);
      }
      await setClockOffset(timestamp - Date.now());
    },
    loadSampleJournal(name) {
      const today = clock.getLocalDateTime(getDebugTimestamp()).day;
      return loadStorageEntries(buildStorageEntries(SAMPLE_JOURNALS[name](today)));
    },
    loadStorageEntries,
    async getStorageEntries() {
      const entries: StorageEntries = {};
      for (const key of await getJournalKeys()) {
        entries[key] = (await storage.getItem(key)) ?? '';
      }
      return entries;
    },
    restartApp: () => restartApp(),
    setLifecycleState: state => appLifecycle.setState(state),
    simulateShake() {
      accelerometer.emit(SHAKE_ACCELERATION);
      accelerometer.emit(RESTING_ACCELERATION);
    },
    simulateTilt(x, y) {
      const z = Math.sqrt(Math.max(0, 1 - x ** 2 - y ** 2));
      for (let sampleCount = 0; sampleCount < TILT_SAMPLE_COUNT; sampleCount += 1) {
        accelerometer.emit({ x, y, z });
      }
    },
    requestLayWrapper: () => voiceAssistant.requestLayWrapper(),
    requestWeekCount: () => voiceAssistant.requestWeekCount(),
    getPublishedSnapshot: () => useDebugState.getState().publishedSnapshot,
    getSharedImage: () => useDebugState.getState().sharedImage,
  };
}
