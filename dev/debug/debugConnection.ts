import type { StoreApi } from 'zustand';

import type { DebugController } from './createDebugController';
import type { DebugSettings } from './debugSettings';
import type { DebugState } from './debugState';

/** What the debug panel needs from the running app, which may be in another window. */
export interface DebugConnection {
  controller: DebugController;
  settingsStore: StoreApi<DebugSettings>;
  stateStore: StoreApi<DebugState>;
}

declare global {
  /** For Playwright and consoles. */
  var debugController: DebugController | undefined;

  interface Window {
    /** Defined by the window that embeds the app in an iframe. */
    onDebugConnection?: (connection: DebugConnection) => void;
  }
}
