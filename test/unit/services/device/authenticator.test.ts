import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createDeviceAuthenticator } from '@services/device/authenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const authenticator = createDeviceAuthenticator();

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_WEAK', true],
  ['BIOMETRIC_STRONG', true],
] as const)('hasDevicePasscode at security level %s is %s', async (levelName, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[levelName]);

  expect(await authenticator.hasDevicePasscode()).toBe(expected);
});

test('authenticate shows the prompt with the passcode fallback left on', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await authenticator.authenticate('Unlock your journal');

  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock your journal',
    requireConfirmation: false,
  });
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'app_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'authentication_failed' }, 'failed'],
] as const)('the result %j is reported as %s', async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await authenticator.authenticate('Unlock')).toBe(expected);
});
