export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface Authenticator {
  hasDevicePasscode(): Promise<boolean>;
  /** Shows the system's biometric or passcode prompt. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
