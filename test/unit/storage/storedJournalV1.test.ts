import { getEndedPauses } from '@domain/pauses';
import { serializeJournal } from '@storage/journalChanges';
import storedValues from '@test/fixtures/storedJournalV1.json';

import { launchEntries } from '../store/storeHarness';

const entries = Object.fromEntries(
  Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)])
);

async function openFixture() {
  const harness = await launchEntries(entries, '2027-01-12T09:30');
  await harness.state.loadHistory();
  return harness;
}

test('a version 1 journal opens with every collection', async () => {
  const { state } = await openFixture();
  expect({
    status: state.status,
    damagedKeys: state.damagedKeys,
    wrapperCount: state.wrappers.length,
    packedCounts: state.packs.map(pack => state.archivedWrappers[pack.id]?.length),
    outcomes: getEndedPauses(state).map(pause => pause.outcome),
    runningMinutes: state.runningPause?.minutes,
    vowCount: state.vows?.length,
  }).toEqual({
    status: 'ready',
    damagedKeys: [],
    wrapperCount: 3,
    packedCounts: [2, 0],
    outcomes: ['held', 'gaveIn', 'abandoned'],
    runningMinutes: 10,
    vowCount: 1,
  });
});

test('a version 1 journal loses no stored field', async () => {
  const { state } = await openFixture();
  expect(serializeJournal(state)).toEqual(entries);
});
