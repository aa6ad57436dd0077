import type { DayRange } from '@schemas/calendar';
import type { Journal } from '@schemas/journal';
import type { Pack } from '@schemas/pack';
import type { Wrapper } from '@schemas/wrapper';

import { isDayInRange } from '../days';
import { getOverlappingPacks, getPackRange, splitByPacks } from '../packRanges';
import { type CreatePackIdentity, putPack, sortPacks } from '../packs';
import { getWrappersInRange } from '../wrappers';
import type { PackContent } from './backupBatches';

function hasUnpackedWrapper(journal: Journal, range: DayRange): boolean {
  return journal.wrappers.some(wrapper => isDayInRange(wrapper.day, range));
}

function conflictsWithJournal(journal: Journal, pack: Pack): boolean {
  const range = getPackRange(pack);
  return (
    journal.packs.some(({ id }) => id === pack.id) ||
    getOverlappingPacks(journal.packs, range).length > 0 ||
    hasUnpackedWrapper(journal, range)
  );
}

function addPacks(journal: Journal, contents: readonly PackContent[]): Journal {
  if (contents.length === 0) return journal;
  return {
    ...journal,
    packs: sortPacks([...journal.packs, ...contents.map(({ pack }) => pack)]),
    archivedWrappers: {
      ...journal.archivedWrappers,
      ...Object.fromEntries(contents.map(({ pack, wrappers }) => [pack.id, wrappers])),
    },
  };
}

/**
 * Each of `wrappers` joins the pack that covers its date, or a new pack for its run of uncovered
 * days. A run that has unpacked wrappers gets no pack, because they would have to join it.
 */
function distributeWrappers(
  journal: Journal,
  range: DayRange,
  wrappers: readonly Wrapper[],
  createIdentity: CreatePackIdentity
): Journal {
  if (wrappers.length === 0) return journal;
  return splitByPacks(range, journal.packs).reduce((result, { range: run, match: pack }) => {
    const runWrappers = getWrappersInRange(wrappers, run);
    if (runWrappers.length === 0) return result;
    if (pack) {
      // A pack with a damaged archive takes no wrapper.
      const packedWrappers = result.archivedWrappers[pack.id];
      return packedWrappers ? putPack(result, pack, [...packedWrappers, ...runWrappers]) : result;
    }
    if (hasUnpackedWrapper(result, run)) {
      const unpackedWrappers = runWrappers.map(wrapper => ({ ...wrapper, packId: null }));
      return { ...result, wrappers: [...result.wrappers, ...unpackedWrappers] };
    }
    const newPack = { ...createIdentity(), weekStart: run.startDay, weekEnd: run.endDay };
    return putPack(result, newPack, runWrappers);
  }, journal);
}

/** Adds a pack unchanged if nothing of it or on its dates exists, and otherwise only its wrappers. */
export function mergePacks(
  journal: Journal,
  contents: readonly PackContent[],
  existingWrapperIds: ReadonlySet<string>,
  createIdentity: CreatePackIdentity
): Journal {
  const newContents: PackContent[] = [];
  let result = journal;
  for (const content of contents) {
    const { pack, wrappers } = content;
    const missingWrappers = wrappers.filter(({ id }) => !existingWrapperIds.has(id));
    if (missingWrappers.length === wrappers.length && !conflictsWithJournal(journal, pack)) {
      newContents.push(content);
    } else {
      result = distributeWrappers(result, getPackRange(pack), missingWrappers, createIdentity);
    }
  }
  return addPacks(result, newContents);
}
