import { z } from 'zod';

import { charmSchema } from '@schemas/charm';
import { cravingPauseSchema } from '@schemas/cravingPause';
import { type Journal, journalMetadataSchema, SCHEMA_VERSION } from '@schemas/journal';
import { packSchema } from '@schemas/pack';
import { settingsSchema } from '@schemas/settings';
import { vowSchema } from '@schemas/vow';
import { wrapperSchema } from '@schemas/wrapper';

import { isJournalKey, parsePackId, parsePauseYear, VOWS_KEY } from './storageKeys';
import type { TransactionalStorage } from './transactionalStorage';

const newerMetadataSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });
const wrappersSchema = z.array(wrapperSchema);
const packsSchema = z.array(packSchema);
const pausesSchema = z.array(cravingPauseSchema);
const charmsSchema = z.array(charmSchema);
const vowsSchema = z.array(vowSchema);

export type LaunchResult =
  { status: 'loaded'; journal: Journal } | { status: 'empty' | 'damaged' | 'unsupportedVersion' };

/** The content of one or more history keys. */
export type HistoryValues = Partial<Pick<Journal, 'vows' | 'archivedWrappers' | 'archivedPauses'>>;

async function readJson(storage: TransactionalStorage, key: string): Promise<unknown> {
  const value = await storage.getItem(key);
  if (value === null) throw new Error(`The required key "${key}" is missing`);
  return JSON.parse(value);
}

async function readValue<Value>(
  storage: TransactionalStorage,
  key: string,
  schema: z.ZodType<Value>
): Promise<Value> {
  return schema.parse(await readJson(storage, key));
}

async function readLaunchKeys(storage: TransactionalStorage): Promise<LaunchResult> {
  await storage.open();
  if (![...storage.getKeys()].some(isJournalKey)) return { status: 'empty' };

  const metadata = await readJson(storage, 'journalMetadata');
  if (newerMetadataSchema.safeParse(metadata).success) return { status: 'unsupportedVersion' };
  const { firstUseDay, restoredRanges } = journalMetadataSchema.parse(metadata);

  const [settings, wrappers, packs, pauses, charms] = await Promise.all([
    readValue(storage, 'settings', settingsSchema),
    readValue(storage, 'wrappers', wrappersSchema),
    readValue(storage, 'packs', packsSchema),
    readValue(storage, 'pauses', pausesSchema),
    readValue(storage, 'charms', charmsSchema),
  ]);
  const runningPause = pauses.find(pause => pause.outcome === 'running') ?? null;
  return {
    status: 'loaded',
    journal: {
      settings,
      firstUseDay,
      restoredRanges,
      wrappers,
      packs,
      charms,
      runningPause,
      unarchivedPauses: pauses.filter(pause => pause !== runningPause),
      vows: null,
      archivedWrappers: {},
      archivedPauses: {},
    },
  };
}

/** Reads and validates the launch keys. It writes nothing and never rejects. */
export function readJournal(storage: TransactionalStorage): Promise<LaunchResult> {
  return readLaunchKeys(storage).catch(() => ({ status: 'damaged' }));
}

/**
 * Reads `vows` or an archive key, and rejects if it is damaged. The archive of a pack must exist.
 * The other keys are empty until their first write.
 */
export async function readHistoryKey(
  storage: TransactionalStorage,
  key: string
): Promise<HistoryValues> {
  const packId = parsePackId(key);
  if (packId !== null) {
    return { archivedWrappers: { [packId]: await readValue(storage, key, wrappersSchema) } };
  }
  const isStored = storage.getKeys().has(key);
  const year = parsePauseYear(key);
  if (year !== null) {
    return {
      archivedPauses: { [year]: isStored ? await readValue(storage, key, pausesSchema) : [] },
    };
  }
  return { vows: isStored ? await readValue(storage, VOWS_KEY, vowsSchema) : [] };
}
