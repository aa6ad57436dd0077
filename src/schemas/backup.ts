import { z } from 'zod';

import { dayRangeSchema, daySchema, instantSchema } from './calendar';
import { charmSchema } from './charm';
import { cravingPauseSchema } from './cravingPause';
import { packSchema } from './pack';
import { settingsSchema } from './settings';
import { tagSchema } from './tag';
import { vowInputSchema, vowSchema } from './vow';
import { wrapperSchema } from './wrapper';

export const BACKUP_FORMAT = 'crinkle-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const BACKUP_COLLECTIONS = ['wrappers', 'packs', 'pauses', 'vows', 'charms'] as const;

/** A JSON tool can rewrite an instant with an offset or another precision. Storage holds UTC. */
const backupInstantSchema = z.iso
  .datetime({ offset: true })
  .transform(instant => new Date(instant).toISOString())
  .pipe(instantSchema);

/** The fields that every version of the format has. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export const backupSchema = backupHeaderSchema.extend({
  version: z.literal(BACKUP_VERSION),
  savedDay: daySchema,
  firstUseDay: daySchema,
  settings: settingsSchema,
  restoredRanges: z.array(dayRangeSchema),
  wrappers: z.array(
    // Years 1000 to 2999 and 32 bits keep a derived week range or `order` valid in storage.
    wrapperSchema.extend({
      tag: tagSchema,
      laidAt: backupInstantSchema,
      day: daySchema.regex(/^[12]/),
      order: z.int32(),
    })
  ),
  packs: z.array(
    packSchema.extend({
      // The id is a property name of `archivedWrappers`.
      id: packSchema.shape.id.refine(id => !(id in Object.prototype)),
      tiedAt: backupInstantSchema,
      wrapperIds: z.array(wrapperSchema.shape.id),
    })
  ),
  pauses: z.array(
    cravingPauseSchema.extend({ startedAt: backupInstantSchema, endsAt: backupInstantSchema })
  ),
  vows: z.array(vowSchema.extend({ text: vowInputSchema })),
  charms: z.array(charmSchema.extend({ earnedAt: backupInstantSchema })),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupCollection = (typeof BACKUP_COLLECTIONS)[number];
export type EntryCounts = Record<BackupCollection, number>;

export interface BackupError {
  cause:
    | 'unreadableFile'
    | 'fileTooLarge'
    | 'emptyFile'
    | 'unknownFormat'
    | 'malformedJson'
    | 'newerVersion'
    | 'invalidValue'
    | 'invalidTag'
    | 'vowTooLong'
    | 'duplicateEntry'
    | 'invalidRange'
    | 'overlappingPacks'
    | 'packMismatch'
    | 'multipleRunningPauses';
  /** The location of the value in the file, such as `wrappers[11].tag`. */
  path?: string;
}
