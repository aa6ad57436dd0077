import type { JournalDescription } from '@dev/sampleJournals/journalBuilder';
import { splitIntoBatches } from '@domain/backup/backupBatches';
import { COMPLETE_JOURNAL, createBackup } from '@test/setup/backupSamples';

import { type Harness, launchJournal, listOtherSections } from '../store/storeHarness';
import { importBackup, launchFreshInstall, NOW, readStoredJournal } from './backupHarness';

const repeatWrapper = (day: string, count: number) =>
  Array.from({ length: count }, () => ({ day }));

const MULTI_BATCH_JOURNAL: JournalDescription = {
  ...COMPLETE_JOURNAL,
  wrappers: [
    ...repeatWrapper('2026-10-06', 1),
    ...repeatWrapper('2026-10-13', 1),
    ...repeatWrapper('2026-12-15', 500),
    ...repeatWrapper('2027-01-12', 1),
  ],
  packs: [
    { weekStart: '2026-11-02', wrappers: repeatWrapper('2026-11-03', 500) },
    { weekStart: '2026-11-09', wrappers: repeatWrapper('2026-11-10', 500) },
    ...(COMPLETE_JOURNAL.packs ?? []),
  ],
};
const OVERLAPPING_JOURNAL: JournalDescription = {
  wrappers: [{ id: 'existing', day: '2027-01-11' }],
  packs: [{ weekStart: '2026-11-10', wrappers: [{ day: '2026-11-12' }] }],
};
const backup = createBackup(MULTI_BATCH_JOURNAL);

/** A failed commit consumes generated ids, so packs are compared by their dates. */
async function readComparableJournal(harness: Harness) {
  const { packs, wrappers, ...journal } = await readStoredJournal(harness);
  return JSON.stringify({
    ...journal,
    packs: packs.map(({ id, ...pack }) => pack),
    wrappers: wrappers.map(({ packId, ...wrapper }) => wrapper),
  });
}

const INTERRUPTIONS = {
  'a process end': (harness: Harness, callNumber: number) =>
    Promise.race([
      harness.storage.endProcessAtCall(callNumber),
      harness.state.importBackup(backup),
    ]),
  'a rejected call'(harness: Harness, callNumber: number) {
    harness.storage.imitateIosCache();
    harness.storage.failAtCall(callNumber);
    return harness.state.importBackup(backup);
  },
};

test('the interrupted backup has several batches', () => {
  expect(splitIntoBatches(backup)).toHaveLength(3);
});

describe.each([
  ['a fresh install', launchFreshInstall],
  ['an overlapping journal', () => launchJournal(OVERLAPPING_JOURNAL, NOW)],
])('on %s', (_target, launchTarget) => {
  async function runUninterrupted() {
    const harness = await launchTarget();
    const previousCallCount = harness.storage.calls.length;
    await importBackup(harness, backup);
    const callCount = harness.storage.calls.length - previousCallCount;
    return { callCount, expectedJournal: await readComparableJournal(harness) };
  }

  test.each(Object.entries(INTERRUPTIONS))(
    'a restore repeated after %s at any storage call gives the same journal',
    async (_kind, runInterrupted) => {
      const { callCount, expectedJournal } = await runUninterrupted();
      for (let callNumber = 1; callNumber <= callCount; callNumber += 1) {
        const harness = await launchTarget();
        await runInterrupted(harness, callNumber);
        await harness.restart();
        await importBackup(harness, backup);
        expect(await readComparableJournal(harness)).toBe(expectedJournal);
      }
    }
  );

  test('the journal is consistent after a process end at any storage call', async () => {
    const { callCount } = await runUninterrupted();
    const existingIds = (await readStoredJournal(await launchTarget())).wrappers.map(
      ({ id }) => id
    );
    for (let callNumber = 1; callNumber <= callCount; callNumber += 1) {
      const harness = await launchTarget();
      await INTERRUPTIONS['a process end'](harness, callNumber);
      // Reading validates that ids are unique, packs are disjoint and memberships agree.
      const { wrappers } = await readStoredJournal(harness);
      expect(wrappers.map(({ id }) => id)).toEqual(expect.arrayContaining(existingIds));
      expect(listOtherSections(harness.state).map(({ kind }) => kind)).not.toContain('overdue');
    }
  });
});

test('the first batch stores the settings', async () => {
  const harness = await launchFreshInstall();
  const storedSettings: unknown[] = [];
  await harness.state.importBackup(backup, () =>
    storedSettings.push(JSON.parse(harness.storage.entries.get('settings') ?? 'null'))
  );
  expect(storedSettings[0]).toMatchObject({ onboarded: true, icing: 'sky' });
});

test('progress is reported after each batch', async () => {
  const onProgress = jest.fn();
  await (await launchFreshInstall()).state.importBackup(backup, onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
});

test('a restore that cannot write reports saveFailed and changes nothing', async () => {
  const harness = await launchFreshInstall();
  harness.storage.setRejectWrites(true);
  expect(await harness.state.importBackup(backup)).toEqual({ ok: false, reason: 'saveFailed' });
  expect(harness.state).toMatchObject({ packs: [], settings: { onboarded: false } });
});
