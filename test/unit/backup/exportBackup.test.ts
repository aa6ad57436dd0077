import { buildStorageEntries } from '@dev/sampleJournals/journalBuilder';
import { hasSkippedHistory } from '@domain/backup/buildBackup';
import { COMPLETE_JOURNAL, createBackup } from '@test/setup/backupSamples';

import { createRange, getValue, launchEntries, launchJournal } from '../store/storeHarness';
import { exportThroughFile, NOW } from './backupHarness';

const PACK_KEY = 'archivedWrappers:pack-2027-01-04';

function launchDamagedJournal(damagedKey: string) {
  return launchEntries({ ...buildStorageEntries(COMPLETE_JOURNAL), [damagedKey]: '{' }, NOW);
}

test('exportBackup includes the history that has not loaded yet', async () => {
  const { state } = await launchJournal(COMPLETE_JOURNAL, NOW);
  expect(getValue(await state.exportBackup()).backup).toEqual(createBackup());
});

test('exportBackup includes the running pause', async () => {
  const harness = await launchJournal({}, NOW);
  const pause = getValue(await harness.state.startPause(5));
  expect((await exportThroughFile(harness)).pauses).toEqual([pause]);
});

test('exportBackup writes nothing', async () => {
  const harness = await launchJournal(COMPLETE_JOURNAL, NOW);
  await harness.state.exportBackup();
  expect(harness.getWrittenKeys()).toEqual([]);
});

test.each([
  [PACK_KEY, { packRanges: [createRange('2027-01-04', '2027-01-10')] }],
  ['archivedPauses:2026', { pauseYears: ['2026'] }],
  ['vows', { includesVows: true }],
])('exportBackup names the damaged key %s as skipped', async (key, expectedParts) => {
  const { state } = await launchDamagedJournal(key);
  const { skipped } = getValue(await state.exportBackup());
  expect(skipped).toEqual({
    packRanges: [],
    pauseYears: [],
    includesVows: false,
    ...expectedParts,
  });
  expect(hasSkippedHistory(skipped)).toBe(true);
});

test('a damaged pack is omitted from a file that is still valid', async () => {
  const { packs } = await exportThroughFile(await launchDamagedJournal(PACK_KEY));
  expect(packs.map(({ id }) => id)).toEqual(['pack-2026-12-28']);
});

test('exportBackup reads a key again whose earlier read failed', async () => {
  const { state, storage } = await launchJournal(COMPLETE_JOURNAL, NOW);
  storage.setUnreadableKeys([PACK_KEY]);
  await state.loadHistory();
  storage.setUnreadableKeys([]);
  expect(hasSkippedHistory(getValue(await state.exportBackup()).skipped)).toBe(false);
});
