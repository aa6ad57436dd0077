import { buildStorageEntries, type JournalDescription } from '@dev/sampleJournals/journalBuilder';
import { getEndedPauses } from '@domain/pauses';
import { selectDamagedHistory, selectIsPackDamaged, selectWeekCounts } from '@store/selectors';

import { createRange, launchEntries, launchJournal } from './storeHarness';

const DAMAGED_DATA = { ok: false, reason: 'damagedData' };
const DAMAGED_VALUE = '[{"id":';
const PACK_KEY = 'archivedWrappers:damaged';
const PAUSE_KEY = 'archivedPauses:2027';
const DESCRIPTION: JournalDescription = {
  packs: [
    { id: 'damaged', weekStart: '2027-01-04', wrappers: [{ day: '2027-01-05' }] },
    { id: 'intact', weekStart: '2026-12-28' },
  ],
  pauses: [{ day: '2026-12-30' }, { day: '2027-01-05' }],
};

async function launchWithDamagedKey(
  key: string,
  extra: JournalDescription = {},
  localTime?: string
) {
  const entries = buildStorageEntries({ ...DESCRIPTION, ...extra });
  const harness = await launchEntries({ ...entries, [key]: DAMAGED_VALUE }, localTime);
  await harness.state.loadHistory();
  return harness;
}

describe('a damaged pack archive', () => {
  test('affects only that pack', async () => {
    const { state } = await launchWithDamagedKey(PACK_KEY);
    expect([state.status, state.isHistoryLoaded, selectDamagedHistory(state)]).toEqual([
      'ready',
      true,
      { packIds: ['damaged'], pauseYears: [], areVowsDamaged: false },
    ]);
  });

  test('includes a missing key', async () => {
    const entries = buildStorageEntries(DESCRIPTION);
    delete entries[PACK_KEY];
    const harness = await launchEntries(entries);
    await harness.state.loadHistory();
    expect(selectIsPackDamaged(harness.state, 'damaged')).toBe(true);
  });

  test('is not overwritten by reconciliation: the wrapper stays unpacked', async () => {
    const { state, storage } = await launchWithDamagedKey(PACK_KEY, {
      wrappers: [{ day: '2027-01-10' }],
    });
    expect([state.wrappers.length, storage.entries.get(PACK_KEY)]).toEqual([1, DAMAGED_VALUE]);
  });

  test('accepts no wrappers from createPack', async () => {
    const { state } = await launchWithDamagedKey(PACK_KEY, { wrappers: [{ day: '2027-01-10' }] });
    expect(await state.createPack(createRange('2027-01-04', '2027-01-10'))).toEqual(DAMAGED_DATA);
  });

  test('cannot be unpacked', async () => {
    const { state } = await launchWithDamagedKey(PACK_KEY);
    expect(await state.restorePackWrappers('damaged')).toEqual(DAMAGED_DATA);
  });

  test('can be deleted', async () => {
    const harness = await launchWithDamagedKey(PACK_KEY);
    await harness.state.deletePack('damaged');
    expect([harness.state.damagedKeys, harness.storage.entries.has(PACK_KEY)]).toEqual([[], false]);
  });

  test('still counts in the current week, through its summary', async () => {
    const { state } = await launchWithDamagedKey(PACK_KEY, {}, '2027-01-10T20:00');
    expect(selectWeekCounts(state)).toMatchObject([{ count: 1 }]);
  });

  test('is read again by loadPackWrappers', async () => {
    const harness = await launchJournal(DESCRIPTION);
    harness.storage.setUnreadableKeys([PACK_KEY]);
    await harness.state.loadHistory();
    harness.storage.setUnreadableKeys([]);
    await harness.state.loadPackWrappers('damaged');
    expect(selectIsPackDamaged(harness.state, 'damaged')).toBe(false);
  });
});

describe('a damaged pause archive', () => {
  test('affects only that year', async () => {
    const { state } = await launchWithDamagedKey(PAUSE_KEY);
    expect([selectDamagedHistory(state).pauseYears, getEndedPauses(state).length]).toEqual([
      ['2027'],
      1,
    ]);
  });

  test('is not overwritten by a pause that ends, which is stored elsewhere', async () => {
    const harness = await launchWithDamagedKey(PAUSE_KEY);
    await harness.state.startPause(3);
    await harness.state.finishPause('gaveIn');
    await harness.restart();
    expect(harness.storage.entries.get(PAUSE_KEY)).toBe(DAMAGED_VALUE);
    expect(harness.state).toMatchObject({
      runningPause: null,
      unarchivedPauses: [{ outcome: 'gaveIn' }],
    });
  });

  test('receives the waiting pauses once it is readable again', async () => {
    const harness = await launchJournal(DESCRIPTION);
    for (const unreadableKeys of [[PAUSE_KEY], []]) {
      harness.storage.setUnreadableKeys(unreadableKeys);
      await harness.state.startPause(3);
      await harness.state.finishPause('gaveIn');
    }
    const { archivedPauses, unarchivedPauses } = harness.state;
    expect([archivedPauses['2027']?.length, unarchivedPauses]).toEqual([3, []]);
  });
});

describe('a damaged vows key', () => {
  test('is reported', async () => {
    const { state } = await launchWithDamagedKey('vows');
    expect(selectDamagedHistory(state).areVowsDamaged).toBe(true);
  });

  test('is not treated as empty when iOS returns null after a failed read', async () => {
    const { state, storage } = await launchJournal({ vows: [{ date: '2027-01-05', text: 'Tea' }] });
    storage.imitateIosCache();
    storage.failAtCall(1);
    await state.loadHistory();
    expect(await state.saveVow('Savour it')).toEqual(DAMAGED_DATA);
  });
});

test('a vows key that was never written is empty', async () => {
  const entries = buildStorageEntries();
  delete entries.vows;
  const harness = await launchEntries(entries);
  await harness.state.loadHistory();
  expect(harness.state.vows).toEqual([]);
});
