import type { AuthenticationResult, Authenticator } from '@services/authenticator';

import { useDebugState } from '../debug/debugState';

/** Asks for the result through `AuthenticationPrompt`. */
export function createPromptAuthenticator(): Authenticator {
  return {
    hasDevicePasscode: async () => true,
    async authenticate(message) {
      const result = await new Promise<AuthenticationResult>(respond => {
        useDebugState.setState({ authenticationPrompt: { message, respond } });
      });
      useDebugState.setState({ authenticationPrompt: null });
      return result;
    },
  };
}
