import type { Backup, BackupError } from '@schemas/backup';
import type { DayRange } from '@schemas/calendar';

import { compareAscending, isDayInRange, isValidWeekRange } from '../days';
import { getPackRange } from '../packRanges';

type ConsistencyCheck = (backup: Backup) => BackupError | null;

/** Returns an error for the first of `entries` that `isInvalid`. `name` is their field in the file. */
function findEntryError<Entry>(
  cause: BackupError['cause'],
  name: keyof Backup,
  entries: readonly Entry[],
  isInvalid: (entry: Entry) => boolean
): BackupError | null {
  const index = entries.findIndex(isInvalid);
  return index === -1 ? null : { cause, path: `${name}[${index}]` };
}

function findDuplicateKey(name: keyof Backup, keys: readonly string[]): BackupError | null {
  const seenKeys = new Set<string>();
  return findEntryError('duplicateEntry', name, keys, key => {
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}

const getIds = (entries: readonly { id: string }[]): string[] => entries.map(({ id }) => id);

const findDuplicateEntry: ConsistencyCheck = ({ wrappers, packs, pauses, vows, charms }) =>
  findDuplicateKey('wrappers', getIds(wrappers)) ??
  findDuplicateKey('packs', getIds(packs)) ??
  findDuplicateKey('pauses', getIds(pauses)) ??
  findDuplicateKey('charms', getIds(charms)) ??
  findDuplicateKey(
    'vows',
    vows.map(({ date }) => date)
  );

const isRangeInvalid = (range: DayRange): boolean => !isValidWeekRange(range);

const findInvalidRange: ConsistencyCheck = ({ packs, restoredRanges, pauses }) =>
  findEntryError('invalidRange', 'packs', packs.map(getPackRange), isRangeInvalid) ??
  findEntryError('invalidRange', 'restoredRanges', restoredRanges, isRangeInvalid) ??
  findEntryError('invalidRange', 'pauses', pauses, pause => pause.endsAt < pause.startedAt);

const findOverlappingPack: ConsistencyCheck = ({ packs }) => {
  const oldestFirst = [...packs].sort((first, second) =>
    compareAscending(first.weekStart, second.weekStart)
  );
  const overlappingPack = oldestFirst.find((pack, index) => {
    const previousPack = oldestFirst[index - 1];
    return previousPack !== undefined && pack.weekStart <= previousPack.weekEnd;
  });
  return findEntryError('overlappingPacks', 'packs', packs, pack => pack === overlappingPack);
};

/** `packId`, `wrapperIds`, `summary.count` and the dates must describe the same membership. */
const findPackMismatch: ConsistencyCheck = ({ packs, wrappers }) => {
  const packIdsByWrapperId = new Map(wrappers.map(({ id, packId }) => [id, packId]));
  const membersByPackId = new Map(
    packs.map(pack => [pack.id, { range: getPackRange(pack), ids: new Set(pack.wrapperIds) }])
  );
  return (
    findEntryError('packMismatch', 'wrappers', wrappers, ({ id, day, packId }) => {
      if (packId === null) return false;
      const members = membersByPackId.get(packId);
      return !members?.ids.has(id) || !isDayInRange(day, members.range);
    }) ??
    findEntryError(
      'packMismatch',
      'packs',
      packs,
      ({ id, wrapperIds, summary }) =>
        summary.count !== new Set(wrapperIds).size ||
        wrapperIds.some(wrapperId => packIdsByWrapperId.get(wrapperId) !== id)
    )
  );
};

const findSecondRunningPause: ConsistencyCheck = ({ pauses }) => {
  const [, secondPause] = pauses.filter(pause => pause.outcome === 'running');
  return findEntryError('multipleRunningPauses', 'pauses', pauses, pause => pause === secondPause);
};

/** Checks the rules that relate one value of `backup` to another. */
export const findConsistencyError: ConsistencyCheck = backup =>
  findDuplicateEntry(backup) ??
  findInvalidRange(backup) ??
  findOverlappingPack(backup) ??
  findPackMismatch(backup) ??
  findSecondRunningPause(backup);
