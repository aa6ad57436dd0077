import { buildStorageEntries, type JournalDescription } from '@dev/sampleJournals/journalBuilder';
import { getEndedPauses } from '@domain/pauses';
import { COMPLETE_JOURNAL, createBackup } from '@test/setup/backupSamples';

import {
  createRange,
  type Harness,
  launchEntries,
  launchJournal,
  listOtherSections,
  listPackRanges,
} from '../store/storeHarness';
import { importBackup, launchFreshInstall, NOW } from './backupHarness';

const PACK_ID = 'pack-2027-01-04';

async function restoreInto(existing: JournalDescription, restored = COMPLETE_JOURNAL) {
  const harness = await launchJournal(existing, NOW);
  await importBackup(harness, createBackup(restored));
  return harness;
}

const listIds = (entries: { id: string }[] = []) => entries.map(({ id }) => id);

const listPackContents = ({ state }: Harness) =>
  state.packs.map(({ id }) => listIds(state.archivedWrappers[id]));

describe('settings', () => {
  test('a fresh install takes the settings, except the lock and the reminder switch', async () => {
    const harness = await launchFreshInstall();
    const backup = createBackup({ settings: { icing: 'honey', lockOn: true, reminderOn: true } });
    await importBackup(harness, backup);
    expect(harness.state.settings).toEqual({
      ...backup.settings,
      lockOn: false,
      reminderOn: false,
    });
  });

  test('an existing journal keeps its settings', async () => {
    const { state } = await restoreInto({ settings: { icing: 'lilac' } });
    expect(state.settings).toMatchObject({ icing: 'lilac', sounds: true });
  });

  test.each([
    ['2026-01-01', '2026-01-01'],
    ['2027-01-11', '2026-12-15'],
  ])('an existing firstUseDay of %s becomes the earlier day %s', async (firstUseDay, expected) => {
    expect((await restoreInto({ firstUseDay })).state.firstUseDay).toBe(expected);
  });
});

describe('existing entries', () => {
  test('a wrapper with the same id keeps its content', async () => {
    const { state } = await restoreInto(
      { wrappers: [{ day: '2027-01-12', tag: 'edited tag' }] },
      { wrappers: [{ day: '2027-01-12', tag: 'older tag' }] }
    );
    expect(state.wrappers.map(({ tag }) => tag)).toEqual(['edited tag']);
  });

  test('a vow with the same date keeps its text', async () => {
    const vows = [{ date: '2027-01-12', text: 'Mine' }];
    expect((await restoreInto({ vows })).state.vows).toEqual(vows);
  });

  test('a restored charm keeps its date and is not announced as new', async () => {
    const { state } = await restoreInto({});
    expect(state).toMatchObject({ charms: createBackup().charms, newCharmIds: [] });
  });

  test('the report counts only the added entries', async () => {
    const harness = await launchJournal({ ...COMPLETE_JOURNAL, vows: [], pauses: [] }, NOW);
    const { addedCounts } = await importBackup(harness, createBackup());
    expect(addedCounts).toEqual({ wrappers: 0, packs: 0, pauses: 2, vows: 1, charms: 1 });
  });

  test('restoring the backup of the same journal writes nothing', async () => {
    expect((await restoreInto(COMPLETE_JOURNAL)).getWrittenKeys()).toEqual([]);
  });
});

describe('pack membership', () => {
  const describePack = (weekStart: string, days: string[]) => ({
    packs: [{ weekStart, wrappers: days.map(day => ({ day, id: `${weekStart}/${day}` })) }],
  });

  test('a pack that was unpacked since the backup stays unpacked', async () => {
    const harness = await launchJournal(COMPLETE_JOURNAL, NOW);
    await harness.state.restorePackWrappers(PACK_ID);
    await importBackup(harness, createBackup());
    expect(listIds(harness.state.packs)).toEqual(['pack-2026-12-28']);
  });

  test('a wrapper that was packed since the backup stays packed', async () => {
    const wrappers = [{ day: '2027-01-05', id: 'shared' }];
    const harness = await restoreInto(
      { packs: [{ weekStart: '2027-01-04', wrappers }] },
      { wrappers }
    );
    expect([harness.state.wrappers, listPackContents(harness)]).toEqual([[], [['shared']]]);
  });

  test('a missing wrapper joins the existing pack that covers its date', async () => {
    const { state } = await restoreInto(
      describePack('2027-01-04', ['2027-01-05']),
      describePack('2027-01-04', ['2027-01-05', '2027-01-06'])
    );
    expect(state.packs).toMatchObject([{ id: PACK_ID, summary: { count: 2 } }]);
  });

  test('the uncovered days of an overlapping pack become a shorter pack', async () => {
    const harness = await restoreInto(
      describePack('2027-01-04', []),
      describePack('2026-12-31', ['2027-01-01', '2027-01-05'])
    );
    expect(listPackRanges(harness.state)[1]).toEqual(createRange('2026-12-31', '2027-01-03'));
    expect(listPackContents(harness)).toEqual([
      ['2026-12-31/2027-01-05'],
      ['2026-12-31/2027-01-01'],
    ]);
  });

  test('uncovered days without a wrapper get no pack', async () => {
    const { state } = await restoreInto(
      describePack('2027-01-04', []),
      describePack('2026-12-31', ['2027-01-05'])
    );
    expect(listIds(state.packs)).toEqual([PACK_ID]);
  });

  test('a pack whose dates have unpacked wrappers is imported unpacked', async () => {
    const { state } = await restoreInto(
      { wrappers: [{ day: '2027-01-06' }] },
      describePack('2027-01-04', ['2027-01-05'])
    );
    expect(state).toMatchObject({ packs: [], wrappers: [{ packId: null }, { packId: null }] });
  });

  test('a pack with an existing id and other dates does not replace the existing pack', async () => {
    const { state } = await restoreInto(describePack('2027-01-04', ['2027-01-05']), {
      packs: [{ id: PACK_ID, weekStart: '2026-12-07', wrappers: [{ day: '2026-12-08' }] }],
    });
    expect(state.packs.map(({ summary }) => summary.count)).toEqual([1, 1]);
  });

  test('a restored range keeps its wrappers unpacked', async () => {
    const { state } = await restoreInto({});
    expect(listOtherSections(state)).toEqual([
      { kind: 'restored', ...createRange('2026-12-14', '2026-12-20') },
    ]);
  });

  test('a restored range that the journal has is not added again', async () => {
    const { restoredRanges } = COMPLETE_JOURNAL;
    const wrappers = [{ day: '2026-12-16', id: 'existing' }];
    const { state } = await restoreInto({ restoredRanges, wrappers });
    expect(state.restoredRanges).toEqual(restoredRanges);
  });

  test('overdue weeks of an old backup are packed, and the newest is pending', async () => {
    const wrappers = [{ day: '2026-11-03' }, { day: '2026-11-10' }];
    const { state } = await restoreInto({}, { wrappers });
    expect(listPackRanges(state)).toEqual([createRange('2026-11-02', '2026-11-08')]);
    expect(listOtherSections(state)).toMatchObject([{ kind: 'pending', startDay: '2026-11-09' }]);
  });
});

describe('a running pause in the file', () => {
  const describePause = (id: string, time: string): JournalDescription => ({
    pauses: [
      { id, day: '2027-01-13', outcome: 'running', startedAt: `2027-01-13T${time}:00.000Z` },
    ],
  });

  test('resumes if it has time left', async () => {
    const { state } = await restoreInto({}, describePause('restored', '09:59'));
    expect(state.runningPause?.id).toBe('restored');
  });

  test('is abandoned if it has expired', async () => {
    const { state } = await restoreInto({}, describePause('restored', '09:00'));
    expect(getEndedPauses(state)).toMatchObject([{ id: 'restored', outcome: 'abandoned' }]);
  });

  test('does not replace the pause that is running', async () => {
    const { state } = await restoreInto(
      describePause('existing', '09:58'),
      describePause('restored', '09:59')
    );
    expect(state.runningPause?.id).toBe('existing');
    expect(getEndedPauses(state)).toMatchObject([{ id: 'restored', outcome: 'abandoned' }]);
  });
});

describe.each([
  [`archivedWrappers:${PACK_ID}`, { packRanges: [createRange('2027-01-04', '2027-01-10')] }],
  ['archivedPauses:2026', { pauseYears: ['2026'] }],
  ['vows', { includesVows: true }],
])('with the damaged key %s', (key, expectedParts) => {
  const launchDamagedJournal = () =>
    launchEntries({ ...buildStorageEntries({ packs: COMPLETE_JOURNAL.packs }), [key]: '{' }, NOW);

  test('the key is not overwritten', async () => {
    const harness = await launchDamagedJournal();
    await importBackup(harness, createBackup());
    expect(harness.storage.entries.get(key)).toBe('{');
  });

  test('the report names what was skipped', async () => {
    const { skipped } = await importBackup(await launchDamagedJournal(), createBackup());
    expect(skipped).toEqual({
      packRanges: [],
      pauseYears: [],
      includesVows: false,
      ...expectedParts,
    });
  });
});

describe('a damaged pack', () => {
  const launchDamagedPack = () =>
    launchEntries(
      {
        ...buildStorageEntries({ packs: COMPLETE_JOURNAL.packs }),
        [`archivedWrappers:${PACK_ID}`]: '{',
      },
      NOW
    );

  test('blocks an unpacked wrapper on its dates, which it may already hold', async () => {
    const harness = await launchDamagedPack();
    await importBackup(harness, createBackup({ wrappers: [{ day: '2027-01-05' }] }));
    expect(harness.state.wrappers).toEqual([]);
  });

  test('comes back from the backup after it is deleted', async () => {
    const harness = await launchDamagedPack();
    await harness.state.deletePack(PACK_ID);
    await importBackup(harness, createBackup());
    expect(harness.state.archivedWrappers[PACK_ID]).toHaveLength(2);
  });
});
