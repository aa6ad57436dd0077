import AsyncStorage from '@react-native-async-storage/async-storage';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import { createDeviceServices } from '@services/device/createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6' } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-from-expo-crypto' }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const services = createDeviceServices();

test('appVersion is the version in the app config', () => {
  expect(services.appVersion).toBe('4.5.6');
});

test('idGenerator returns a UUID from expo-crypto', () => {
  expect(services.idGenerator.createId()).toBe('uuid-from-expo-crypto');
});

test('storage writes to AsyncStorage', async () => {
  await services.storage.setItem('wrappers', '[]');

  expect(await AsyncStorage.getItem('wrappers')).toBe('[]');
});

test("systemSettings opens the app's settings page", async () => {
  await services.systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'auto'],
] as const)('systemAppearance passes the color scheme %s as %s', (setting, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  services.systemAppearance.setColorScheme(setting);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test("systemAppearance sets the root view's color", async () => {
  await services.systemAppearance.setBackgroundColor('#1D1417');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#1D1417');
});
