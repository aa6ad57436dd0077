import type { Backup } from '@schemas/backup';
import type { CravingPause } from '@schemas/cravingPause';
import type { Pack } from '@schemas/pack';
import type { Vow } from '@schemas/vow';
import type { Wrapper } from '@schemas/wrapper';

import { compareAscending } from '../days';

/** Measured in characters of JSON. */
const MAX_BATCH_SIZE = 150_000;

export interface PackContent {
  pack: Pack;
  wrappers: Wrapper[];
}

export interface BackupBatch {
  packs: PackContent[];
  /** Unpacked wrappers. */
  wrappers: Wrapper[];
  pauses: CravingPause[];
  vows: Vow[];
}

function createEmptyBatch(): BackupBatch {
  return { packs: [], wrappers: [], pauses: [], vows: [] };
}

function getPackContents({ packs, wrappers }: Backup): PackContent[] {
  const contentsByPackId = new Map<string | null, PackContent>(
    packs.map(({ wrapperIds, ...pack }) => [pack.id, { pack, wrappers: [] }])
  );
  for (const wrapper of wrappers) contentsByPackId.get(wrapper.packId)?.wrappers.push(wrapper);
  return [...contentsByPackId.values()];
}

function sortByDay<Entry extends { day: string }>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((first, second) => compareAscending(first.day, second.day));
}

/**
 * Returns at least one batch. The result depends only on `backup`, so a repeated restore replays
 * the same steps. A pack is never split. Packs precede unpacked wrappers, so that reconciliation
 * between two batches cannot take the dates of a pack that is still to come.
 */
export function splitIntoBatches(backup: Backup): BackupBatch[] {
  let batch = createEmptyBatch();
  let batchSize = 0;
  const batches = [batch];

  function reserveBatch(entry: object): BackupBatch {
    const entrySize = JSON.stringify(entry).length;
    if (batchSize > 0 && batchSize + entrySize > MAX_BATCH_SIZE) {
      batch = createEmptyBatch();
      batchSize = 0;
      batches.push(batch);
    }
    batchSize += entrySize;
    return batch;
  }

  const unpackedWrappers = backup.wrappers.filter(wrapper => wrapper.packId === null);
  for (const content of getPackContents(backup)) reserveBatch(content).packs.push(content);
  for (const wrapper of sortByDay(unpackedWrappers)) reserveBatch(wrapper).wrappers.push(wrapper);
  for (const pause of sortByDay(backup.pauses)) reserveBatch(pause).pauses.push(pause);
  for (const vow of backup.vows) reserveBatch(vow).vows.push(vow);
  return batches;
}
