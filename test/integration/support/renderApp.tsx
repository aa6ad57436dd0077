import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@src/App';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { createInitialEntries, DEFAULT_NOW, type InitialState } from '@test/setup/initialState';

import { advanceMinutes, settleApp } from './advanceTime';
import { configureDevice, type DeviceSettings } from './configureDevice';

interface RenderAppOptions extends InitialState, DeviceSettings {
  timeZone?: string;
  /** Runs before the app mounts. */
  configureServices?(services: FakeServices): void;
}

/** Mounts the whole app on fake services, and resolves when it has loaded. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { now = DEFAULT_NOW, timeZone } = options;
  const storageEntries = createInitialEntries(options);
  const services = createFakeServices({ storageEntries, now, timeZone });
  options.configureServices?.(services);
  configureDevice(options);

  async function mountApp() {
    await render(<App services={services} />);
    await settleApp();
  }

  /** A cold start on the same storage, at the local time `restartTime` if it is given. */
  async function restartApp(restartTime?: string) {
    await screen.unmount();
    services.storage.restartProcess();
    services.appLifecycle.setState('active');
    if (restartTime) {
      services.clock.setLocalTime(restartTime);
    }
    await mountApp();
  }

  async function sendToBackground() {
    if (Platform.OS === 'ios') {
      await act(() => services.appLifecycle.setState('inactive'));
    }
    await act(() => services.appLifecycle.setState('background'));
  }

  async function bringToForeground() {
    await act(() => services.appLifecycle.setState('active'));
    await settleApp();
  }

  /** The clock advances but no timer fires, because a phone suspends a background app. */
  async function passMinutesInBackground(minutes: number) {
    await sendToBackground();
    services.clock.advanceMinutes(minutes);
    await bringToForeground();
  }

  await mountApp();

  return {
    services,
    user: userEvent.setup(),
    restartApp,
    sendToBackground,
    bringToForeground,
    passMinutes: advanceMinutes,
    passMinutesInBackground,
  };
}
