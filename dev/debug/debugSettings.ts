import { z } from 'zod';
import { create } from 'zustand';

import type { KeyValueStorage } from '@services/keyValueStorage';

export const DEBUG_SETTINGS_KEY = 'debug:settings';
export const AUTHENTICATION_OUTCOMES = [
  'prompt',
  'success',
  'cancelled',
  'failed',
  'noPasscode',
] as const;

const debugSettingsSchema = z.object({
  clockOffsetMs: z.number().default(0),
  shouldFailWrites: z.boolean().default(false),
  shouldFailSharing: z.boolean().default(false),
  shouldFailScheduling: z.boolean().default(false),
  shouldCrashOnStart: z.boolean().default(false),
  isNotificationPermissionDenied: z.boolean().default(false),
  authenticationOutcome: z.enum(AUTHENTICATION_OUTCOMES).default('prompt'),
});

export type DebugSettings = z.infer<typeof debugSettingsSchema>;

export const useDebugSettings = create<DebugSettings>()(() => debugSettingsSchema.parse({}));

export function getDebugTimestamp(): number {
  return Date.now() + useDebugSettings.getState().clockOffsetMs;
}

export async function loadDebugSettings(storage: KeyValueStorage): Promise<void> {
  const json = await storage.getItem(DEBUG_SETTINGS_KEY);
  useDebugSettings.setState(debugSettingsSchema.parse(JSON.parse(json ?? '{}')));
}

export async function saveDebugSettings(
  storage: KeyValueStorage,
  changes: Partial<DebugSettings>
): Promise<void> {
  useDebugSettings.setState(changes);
  await storage.setItem(DEBUG_SETTINGS_KEY, JSON.stringify(useDebugSettings.getState()));
}
