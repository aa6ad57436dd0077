import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

import type { Authenticator } from '../authenticator';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export function createDeviceAuthenticator(): Authenticator {
  return {
    // Both systems require a passcode before biometrics can be enrolled.
    hasDevicePasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    async authenticate(promptMessage) {
      const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
      if (result.success) {
        return 'success';
      }
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    },
  };
}
