import { buildJournal } from '@dev/sampleJournals/journalBuilder';
import { addDays } from '@domain/days';
import { getEndedPauses } from '@domain/pauses';
import { pickJournal } from '@store/journalState';

import { type Harness, launchJournal, WRAPPER_INPUT } from './storeHarness';

const PACK_COUNT = 150;
const description = {
  packs: Array.from({ length: PACK_COUNT }, (_, index) => {
    const weekStart = addDays('2027-01-04', -7 * index);
    return { id: `pack-${index}`, weekStart, wrappers: [{ day: weekStart }] };
  }),
  pauses: [{ day: '2026-05-01' }, { day: '2027-01-05' }],
  vows: [{ date: '2027-01-05', text: 'Tea first' }],
};

async function launchLongJournal() {
  const harness = await launchJournal(description);
  harness.storage.calls.length = 0;
  return harness;
}

/** Loads the history, and starts `runAction` during the read of the second newest pack. */
async function runDuringHistoryLoad(harness: Harness, runAction: () => Promise<unknown>) {
  const { storage } = harness;
  const getItem = storage.getItem.bind(storage);
  let action: Promise<unknown> | undefined;
  storage.getItem = key => {
    if (key === 'archivedWrappers:pack-1') action ??= runAction();
    return getItem(key);
  };
  await harness.state.loadHistory();
  await action;
}

describe('loadHistory', () => {
  test('loads the whole journal', async () => {
    const harness = await launchLongJournal();
    await harness.state.loadHistory();
    expect(pickJournal(harness.state)).toEqual(buildJournal(description));
    expect(harness.state.isHistoryLoaded).toBe(true);
  });

  test('reads each key once, newest first, also when called twice', async () => {
    const { state, storage } = await launchLongJournal();
    await Promise.all([state.loadHistory(), state.loadHistory()]);
    await state.loadHistory();
    expect(storage.calls.map(({ key }) => key)).toEqual([
      'vows',
      'archivedPauses:2027',
      'archivedPauses:2026',
      ...description.packs.map(({ id }) => `archivedWrappers:${id}`),
    ]);
  });

  test('notifies subscribers per batch, not per key', async () => {
    const { store, state } = await launchLongJournal();
    const listener = jest.fn();
    store.subscribe(listener);
    await state.loadHistory();
    expect(listener.mock.calls.length).toBeLessThan(PACK_COUNT / 20);
  });

  test('lets an action write right after the current key', async () => {
    const harness = await launchLongJournal();
    await runDuringHistoryLoad(harness, () => harness.state.createWrapper(WRAPPER_INPUT));
    const keys = harness.storage.calls.map(({ key }) => key);
    expect(keys[keys.indexOf('archivedWrappers:pack-1') + 1]).toBe('pendingTransaction');
  });

  test('does not revert a key that an action changed after it was read', async () => {
    const harness = await launchLongJournal();
    await harness.state.startPause(3);
    await runDuringHistoryLoad(harness, () => harness.state.finishPause('gaveIn'));
    expect(getEndedPauses(harness.state)).toHaveLength(3);
  });

  test.each(['pack-0', 'pack-5'])('ignores %s if it is deleted during the load', async packId => {
    const harness = await launchLongJournal();
    await runDuringHistoryLoad(harness, () => harness.state.deletePack(packId));
    expect([packId in harness.state.archivedWrappers, harness.state.damagedKeys]).toEqual([
      false,
      [],
    ]);
  });

  test('adds nothing to a journal that is erased during the load', async () => {
    const harness = await launchLongJournal();
    await runDuringHistoryLoad(harness, () => harness.state.eraseJournal());
    const { archivedWrappers, archivedPauses, vows } = harness.state;
    expect([archivedWrappers, archivedPauses, vows]).toEqual([{}, {}, []]);
  });

  test('finishes if the commit of a charm fails', async () => {
    const harness = await launchJournal({ ...description, charmIds: [] });
    harness.storage.setRejectWrites(true);
    await harness.state.loadHistory();
    expect(harness.state).toMatchObject({ isHistoryLoaded: true, charms: [] });
  });
});

describe('loadPackWrappers', () => {
  test('loads only that pack', async () => {
    const harness = await launchLongJournal();
    await harness.state.loadPackWrappers('pack-99');
    expect(Object.keys(harness.state.archivedWrappers)).toEqual(['pack-99']);
  });

  test('reads nothing for an unknown pack', async () => {
    const { state, storage } = await launchLongJournal();
    await state.loadPackWrappers('unknown');
    expect(storage.calls).toEqual([]);
  });
});
