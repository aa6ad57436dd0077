import { z } from 'zod';

import { daySchema, timeOfDaySchema, weekdaySchema } from './calendar';

export const COLOR_SCHEME_SETTINGS = ['light', 'dark', 'system'] as const;
export const THEME_NAMES = ['rose', 'sky', 'honey', 'lilac'] as const;

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  window: z.enum(COLOR_SCHEME_SETTINGS),
  icing: z.enum(THEME_NAMES),
  clearingDay: weekdaySchema,
  reminderOn: z.boolean(),
  reminderWeekday: weekdaySchema,
  reminderTime: timeOfDaySchema,
  haptics: z.boolean(),
  sounds: z.boolean(),
  tiltLight: z.boolean(),
  lockOn: z.boolean(),
  lastTiedWeekStart: daySchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ColorSchemeSetting = Settings['window'];
export type ThemeName = Settings['icing'];

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  window: 'system',
  icing: 'rose',
  clearingDay: 0,
  reminderOn: false,
  reminderWeekday: 0,
  reminderTime: '18:00',
  haptics: true,
  sounds: true,
  tiltLight: true,
  lockOn: false,
  lastTiedWeekStart: null,
};
