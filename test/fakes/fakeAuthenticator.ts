import type { AuthenticationResult, Authenticator } from '@services/authenticator';

export interface FakeAuthenticator extends Authenticator {
  hasPasscode: boolean;
  /** A pending promise keeps the prompt open until it resolves. */
  result: AuthenticationResult | Promise<AuthenticationResult>;
  promptMessages: string[];
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    hasPasscode: true,
    result: 'success',
    promptMessages: [],
    hasDevicePasscode: async () => authenticator.hasPasscode,
    async authenticate(promptMessage) {
      authenticator.promptMessages.push(promptMessage);
      return authenticator.result;
    },
  };
  return authenticator;
}
