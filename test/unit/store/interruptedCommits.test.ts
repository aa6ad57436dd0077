import { buildStorageEntries } from '@dev/sampleJournals/journalBuilder';
import type { ActionResult } from '@store/actionResult';

import {
  createHarness,
  createRange,
  type Harness,
  launchEntries,
  readWholeJournal,
  WRAPPER_INPUT,
} from './storeHarness';

const LOCAL_TIME = '2027-01-17T18:00';
const ENTRIES = buildStorageEntries({
  wrappers: [{ day: '2027-01-12' }, { id: 'today', day: '2027-01-17' }],
  packs: [{ id: 'pack', weekStart: '2027-01-04', wrappers: [{ day: '2027-01-05' }] }],
  pauses: [
    { day: '2027-01-05' },
    { day: '2027-01-17', outcome: 'running', startedAt: '2027-01-17T17:59:00.000Z' },
  ],
});

type RunAction = (state: Harness['state']) => Promise<ActionResult<unknown>>;

async function readJournalAfterRestart(harness: Harness) {
  await harness.restart();
  return readWholeJournal(harness);
}

const listCallNumbers = (callCount: number) =>
  Array.from({ length: callCount }, (_, index) => index + 1);

/** Runs the action without interruption, to learn its storage calls and both valid outcomes. */
async function recordAction(entries: Record<string, string>, runAction: RunAction) {
  const journalBefore = await readWholeJournal(await launchEntries(entries, LOCAL_TIME));
  const harness = await launchEntries(entries, LOCAL_TIME);
  harness.storage.calls.length = 0;
  await runAction(harness.state);
  const calls = [...harness.storage.calls];
  const journalAfter = await readJournalAfterRestart(harness);
  expect(journalAfter).not.toEqual(journalBefore);
  return {
    journalBefore,
    journalAfter,
    callNumbers: listCallNumbers(calls.length),
    recordCallNumber: calls.findIndex(({ key }) => key === 'pendingTransaction') + 1,
  };
}

const ACTIONS: [string, RunAction, Record<string, string>][] = [
  ['completeOnboarding', state => state.completeOnboarding(3), {}],
  ['createWrapper', state => state.createWrapper(WRAPPER_INPUT), ENTRIES],
  ['moveWrapper', state => state.moveWrapper('today', { part: 'noon' }), ENTRIES],
  ['deleteWrapper', state => state.deleteWrapper('today'), ENTRIES],
  ['deleteCurrentWeekWrappers', state => state.deleteCurrentWeekWrappers(), ENTRIES],
  ['createPack', state => state.createPack(createRange('2027-01-11', '2027-01-17')), ENTRIES],
  ['restorePackWrappers', state => state.restorePackWrappers('pack'), ENTRIES],
  ['deletePack', state => state.deletePack('pack'), ENTRIES],
  ['finishPause', state => state.finishPause('gaveIn'), ENTRIES],
  ['saveVow', state => state.saveVow('Tea first'), ENTRIES],
];

describe.each(ACTIONS)('%s, when each storage call fails in turn', (_name, runAction, entries) => {
  async function runWithFailure(callNumber: number) {
    const harness = await launchEntries(entries, LOCAL_TIME);
    harness.storage.imitateIosCache();
    harness.storage.failAtCall(callNumber);
    return { harness, result: await runAction(harness.state) };
  }

  test('stores what the result reported', async () => {
    const { journalBefore, journalAfter, callNumbers } = await recordAction(entries, runAction);
    for (const callNumber of callNumbers) {
      const { harness, result } = await runWithFailure(callNumber);
      expect(await readJournalAfterRestart(harness)).toEqual(
        result.ok ? journalAfter : journalBefore
      );
    }
  });

  test('loses neither that outcome nor the next commit', async () => {
    const { journalBefore, journalAfter, callNumbers } = await recordAction(entries, runAction);
    for (const callNumber of callNumbers) {
      const { harness, result } = await runWithFailure(callNumber);
      await harness.state.updateSettings({ icing: 'sky' });
      const journal = result.ok ? journalAfter : journalBefore;
      expect(await readJournalAfterRestart(harness)).toEqual({
        ...journal,
        settings: { ...journal.settings, icing: 'sky' },
      });
    }
  });
});

test.each<(typeof ACTIONS)[number]>([
  ...ACTIONS,
  ['eraseJournal', state => state.eraseJournal(), ENTRIES],
])(
  '%s is stored exactly if the process ends after the write of its record',
  async (_name, runAction, entries) => {
    const recording = await recordAction(entries, runAction);
    for (const callNumber of recording.callNumbers) {
      const harness = await launchEntries(entries, LOCAL_TIME);
      await Promise.race([harness.storage.endProcessAtCall(callNumber), runAction(harness.state)]);
      expect(await readJournalAfterRestart(harness)).toEqual(
        callNumber > recording.recordCallNumber ? recording.journalAfter : recording.journalBefore
      );
    }
  }
);

describe('a launch that applies a record, reconciles and abandons a pause', () => {
  const { wrappers, ...otherEntries } = buildStorageEntries({
    wrappers: ['2026-12-22', '2026-12-29', '2027-01-05'].map(day => ({ day })),
    packs: [{ id: 'pack', weekStart: '2026-12-21', wrappers: [{ day: '2026-12-21' }] }],
    pauses: [{ day: '2027-01-04' }, { day: '2027-01-05', outcome: 'running' }],
  });
  const entries = {
    ...otherEntries,
    wrappers: '[]',
    pendingTransaction: JSON.stringify({ wrappers }),
  };

  // The id of the new pack depends on the number of attempts.
  const removeGeneratedIds = (journal: unknown): unknown =>
    JSON.parse(JSON.stringify(journal).replace(/"id-\d+"/g, '"generated"'));

  test.each<[string, (harness: Harness, callNumber: number) => Promise<void>]>([
    [
      'a failure of',
      ({ storage, state }, callNumber) => {
        storage.failAtCall(callNumber);
        return state.loadJournal();
      },
    ],
    [
      'the end of the process at',
      ({ storage, state }, callNumber) =>
        Promise.race([storage.endProcessAtCall(callNumber), state.loadJournal()]),
    ],
  ])('gives the same journal after %s each storage call', async (_name, interruptLaunch) => {
    const reference = await launchEntries(entries, LOCAL_TIME);
    const callNumbers = listCallNumbers(reference.storage.calls.length);
    const expectedJournal = removeGeneratedIds(await readJournalAfterRestart(reference));
    for (const callNumber of callNumbers) {
      const harness = createHarness(entries, LOCAL_TIME);
      await interruptLaunch(harness, callNumber);
      expect(removeGeneratedIds(await readJournalAfterRestart(harness))).toEqual(expectedJournal);
    }
  });
});
