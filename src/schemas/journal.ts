import { z } from 'zod';

import { type Day, type DayRange, dayRangeSchema, daySchema } from './calendar';
import type { Charm } from './charm';
import type { CravingPause } from './cravingPause';
import type { Pack } from './pack';
import type { Settings } from './settings';
import type { Vow } from './vow';
import type { Wrapper } from './wrapper';

export const SCHEMA_VERSION = 1;

export const journalMetadataSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  firstUseDay: daySchema,
  restoredRanges: z.array(dayRangeSchema),
});

/** The journal in memory. Values are immutable: storage detects a change by identity. */
export interface Journal {
  settings: Settings;
  firstUseDay: Day;
  /** Dates of former packs whose wrappers were restored, most recently restored first. */
  restoredRanges: DayRange[];
  /** Unpacked wrappers. */
  wrappers: Wrapper[];
  /** Newest first. Packs never overlap. */
  packs: Pack[];
  charms: Charm[];
  runningPause: CravingPause | null;
  /** Ended pauses that wait outside the archive because the key of their year is damaged. */
  unarchivedPauses: CravingPause[];
  /** `null` while the key is not loaded or is damaged. */
  vows: Vow[] | null;
  /** By pack id. An entry is absent while its key is not loaded or is damaged. */
  archivedWrappers: Record<string, Wrapper[]>;
  /** Ended pauses by year (`YYYY`). An entry is absent while its key is not loaded or is damaged. */
  archivedPauses: Record<string, CravingPause[]>;
}
