import type { AuthenticationResult, Authenticator } from './authenticator';

export type OwnerAuthenticationResult = AuthenticationResult | 'noPasscode';

/** Shows the system's prompt, unless the device has no passcode. It never rejects. */
export async function authenticateOwner(
  authenticator: Authenticator,
  promptMessage: string
): Promise<OwnerAuthenticationResult> {
  // A failed check must not open the lock, so it counts as a device with a passcode.
  if (!(await authenticator.hasDevicePasscode().catch(() => true))) return 'noPasscode';
  return authenticator.authenticate(promptMessage).catch(() => 'failed');
}
