import { create } from 'zustand';

import type { AuthenticationResult } from '@services/authenticator';
import type { WeekCountSnapshot } from '@services/weekCountPublisher';

export interface SharedImage {
  fileName: string;
  dataUri: string;
}

export interface DebugState {
  /** The React key of the mounted `App`, or `null` while it is unmounted for a restart. */
  launchId: number | null;
  publishedSnapshot: WeekCountSnapshot | null;
  /** The PNG that the stand-in share sheet last received. */
  sharedImage: SharedImage | null;
  shareSheet: { close(): void } | null;
  authenticationPrompt: { message: string; respond(result: AuthenticationResult): void } | null;
}

export const useDebugState = create<DebugState>()(() => ({
  launchId: 0,
  publishedSnapshot: null,
  sharedImage: null,
  shareSheet: null,
  authenticationPrompt: null,
}));
