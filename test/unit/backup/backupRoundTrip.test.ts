import * as fc from 'fast-check';

import {
  fiveYearJournal,
  type SampleJournal,
  tenYearJournal,
} from '@dev/sampleJournals/sampleJournals';
import { WEEKDAYS } from '@schemas/calendar';
import { FLAVOURS } from '@schemas/wrapper';
import { selectWeekSections } from '@store/selectors';

import { getValue, type Harness, launchJournal, WRAPPER_INPUT } from '../store/storeHarness';
import {
  exportThroughFile,
  importBackup,
  launchFreshInstall,
  NOW,
  readStoredJournal,
} from './backupHarness';

const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 60 };

const pickItem = <Item>(items: readonly Item[], value: number) => items[value % items.length];

/** `value` selects the target or the amount of an operation. */
const OPERATIONS: Record<string, (harness: Harness, value: number) => Promise<unknown>> = {
  async createWrapperLater({ clock, state }, value) {
    clock.advanceMinutes(value * 90);
    await state.createWrapper({ ...WRAPPER_INPUT, flavour: pickItem(FLAVOURS, value) ?? 'lime' });
  },
  async createWrapperEarlier({ clock, state }, value) {
    clock.advanceMinutes(value * -30);
    await state.createWrapper(WRAPPER_INPUT);
  },
  async packSection({ state }, value) {
    const { range, otherSections } = selectWeekSections(state);
    await state.createPack(pickItem(otherSections, value)?.range ?? range);
  },
  restorePack: ({ state }, value) =>
    state.restorePackWrappers(pickItem(state.packs, value)?.id ?? ''),
  deletePack: ({ state }, value) => state.deletePack(pickItem(state.packs, value)?.id ?? ''),
  changeClearingDay: ({ state }, value) =>
    state.updateSettings({ clearingDay: pickItem(WEEKDAYS, value) }),
  startPause: ({ state }) => state.startPause(10),
  finishPause: ({ state }, value) => state.finishPause(value % 2 === 0 ? 'held' : 'gaveIn'),
  saveVow: ({ state }, value) => state.saveVow(`Vow ${value}`),
};

type Step = [operationName: string, value: number];

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.oneof(fc.constant('createWrapperLater'), fc.constantFrom(...Object.keys(OPERATIONS))),
    fc.nat(83)
  ),
  { maxLength: 40, size: 'max' }
);

async function runSteps(harness: Harness, steps: Step[]) {
  for (const [name, value] of steps) await OPERATIONS[name]?.(harness, value);
  await harness.restart();
  return harness;
}

async function eraseAndRestore(harness: Harness) {
  const backup = await exportThroughFile(harness);
  getValue(await harness.state.eraseJournal());
  await importBackup(harness, backup);
}

test('backup, erase and restore return the same journal', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const harness = await runSteps(await launchJournal({ firstUseDay: '2026-01-01' }), steps);
      const expectedJournal = await readStoredJournal(harness);
      await eraseAndRestore(harness);
      expect(await readStoredJournal(harness)).toEqual(expectedJournal);
    }),
    PROPERTY_OPTIONS
  ));

describe('restoring into a journal that has diverged from the backup', () => {
  /** Both journals take `sharedSteps`, and then different steps from the same time. */
  async function mergeJournals(sharedSteps: Step[], savedSteps: Step[], existingSteps: Step[]) {
    const harness = await runSteps(await launchJournal(), sharedSteps);
    const sharedEntries = new Map(harness.storage.entries);
    const sharedTime = new Date(harness.clock.getLocalDateTime().timestamp).toISOString();
    const backup = await exportThroughFile(await runSteps(harness, savedSteps));
    harness.storage.entries.clear();
    sharedEntries.forEach((value, key) => harness.storage.entries.set(key, value));
    await harness.restart(sharedTime.slice(0, 16));
    const previous = await readStoredJournal(await runSteps(harness, existingSteps));
    await importBackup(harness, backup);
    return { harness, backup, previous, merged: await readStoredJournal(harness) };
  }

  function checkMerge(checkResult: (merge: Awaited<ReturnType<typeof mergeJournals>>) => unknown) {
    const property = fc.asyncProperty(
      stepsArbitrary,
      stepsArbitrary,
      stepsArbitrary,
      async (...steps) => {
        await checkResult(await mergeJournals(...steps));
      }
    );
    return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
  }

  test('gives the union of both sets of wrappers', () =>
    checkMerge(({ backup, previous, merged }) => {
      const expectedIds = new Set([...previous.wrappers, ...backup.wrappers].map(({ id }) => id));
      expect(merged.wrappers.map(({ id }) => id)).toEqual([...expectedIds].sort());
    }));

  test('keeps every packed wrapper in its pack', () =>
    checkMerge(({ previous, merged }) => {
      const packedWrappers = previous.wrappers.filter(({ packId }) => packId !== null);
      expect(merged.wrappers).toEqual(expect.arrayContaining(packedWrappers));
    }));

  test('changes nothing the second time', () =>
    checkMerge(async ({ harness, backup, merged }) => {
      await importBackup(harness, backup);
      expect(await readStoredJournal(harness)).toEqual(merged);
    }));
});

test('tenYearJournal survives backup, erase and restore', async () => {
  const harness = await launchJournal(tenYearJournal('2027-01-13'), NOW);
  const expectedText = JSON.stringify(await readStoredJournal(harness));
  await eraseAndRestore(harness);
  // Comparing the strings directly would print 15 MB on a failure.
  expect(JSON.stringify(await readStoredJournal(harness)) === expectedText).toBe(true);
});

describe.each([
  ['fiveYearJournal', fiveYearJournal],
  ['tenYearJournal', tenYearJournal],
])('restoring %s', (_name, sample: SampleJournal) => {
  let fileSize: number;
  let writtenSizes: number[];

  beforeAll(async () => {
    const backup = await exportThroughFile(await launchJournal(sample('2027-01-13'), NOW));
    const harness = await launchFreshInstall();
    const setItem = jest.spyOn(harness.storage, 'setItem');
    await importBackup(harness, backup);
    fileSize = JSON.stringify(backup).length;
    writtenSizes = setItem.mock.calls.map(([, value]) => value.length);
  });

  test('writes no value over 512 KB', () => {
    expect(Math.max(...writtenSizes)).toBeLessThanOrEqual(512_000);
  });

  test('writes less than four times the size of the file', () => {
    expect(writtenSizes.reduce((sum, size) => sum + size)).toBeLessThan(4 * fileSize);
  });
});
