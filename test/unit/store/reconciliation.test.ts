import { buildStorageEntries } from '@dev/sampleJournals/journalBuilder';
import { selectAutoPackedPacks } from '@store/selectors';

import {
  createHarness,
  createRange,
  launchJournal,
  listOtherSections,
  listPackRanges,
  WRAPPER_INPUT,
} from './storeHarness';

const FIRST_WEEK = createRange('2027-01-04', '2027-01-10');
const SECOND_WEEK = createRange('2027-01-11', '2027-01-17');
const TWO_WEEKS = { wrappers: [{ day: '2027-01-05' }, { day: '2027-01-12' }] };
const LATE_LAUNCH_TIME = '2027-01-27T09:30';

describe('a launch on Jan 27 with wrappers on Jan 5 and Jan 12', () => {
  test('packs Jan 4–10 and creates no empty pack', async () => {
    const { state } = await launchJournal(TWO_WEEKS, LATE_LAUNCH_TIME);
    expect(listPackRanges(state)).toEqual([FIRST_WEEK]);
  });

  test('leaves Jan 11–17 pending', async () => {
    const { state } = await launchJournal(TWO_WEEKS, LATE_LAUNCH_TIME);
    expect(listOtherSections(state)).toEqual([{ kind: 'pending', ...SECOND_WEEK }]);
  });

  test('lists the new pack in the notice', async () => {
    const { state } = await launchJournal(TWO_WEEKS, LATE_LAUNCH_TIME);
    expect(selectAutoPackedPacks(state).map(pack => pack.weekStart)).toEqual(['2027-01-04']);
  });

  test('has no notice after it is dismissed', async () => {
    const harness = await launchJournal(TWO_WEEKS, LATE_LAUNCH_TIME);
    harness.state.dismissAutoPackNotice();
    expect(selectAutoPackedPacks(harness.state)).toEqual([]);
  });

  test('keeps both sections on Feb 10 after Jan 4–10 was unpacked', async () => {
    const harness = await launchJournal(TWO_WEEKS, LATE_LAUNCH_TIME);
    await harness.state.restorePackWrappers('id-1');
    await harness.restart('2027-02-10T09:30');
    expect([harness.state.packs, listOtherSections(harness.state)]).toEqual([
      [],
      [
        { kind: 'pending', ...SECOND_WEEK },
        { kind: 'restored', ...FIRST_WEEK },
      ],
    ]);
  });
});

test('a wrapper created after packing joins the pack on the next day, with no notice', async () => {
  const wrappers = Array.from({ length: 5 }, () => ({ day: '2027-01-12' }));
  const harness = await launchJournal({ wrappers }, '2027-01-17T18:00');
  await harness.state.createPack(SECOND_WEEK);
  await harness.state.createWrapper(WRAPPER_INPUT);
  await harness.restart('2027-01-18T09:30');
  expect(harness.state).toMatchObject({
    wrappers: [],
    packs: [{ summary: { count: 6, bareDays: 5 } }],
    autoPackedIds: [],
  });
});

test('refreshNow reconciles when the date changed', async () => {
  const harness = await launchJournal(TWO_WEEKS, '2027-01-17T23:59');
  await harness.advanceTo('2027-01-18T00:00');
  expect(listPackRanges(harness.state)).toEqual([FIRST_WEEK]);
});

test('a write reconciles first when the date changed', async () => {
  const harness = await launchJournal(TWO_WEEKS, '2027-01-17T23:59');
  harness.clock.advanceMinutes(2);
  await harness.state.createWrapper(WRAPPER_INPUT);
  expect(listPackRanges(harness.state)).toEqual([FIRST_WEEK]);
});

test('wrappers dated after the current week are not packed', async () => {
  const { state } = await launchJournal(TWO_WEEKS, '2026-12-20T09:30');
  expect(listOtherSections(state).map(({ kind }) => kind)).toEqual(['future', 'future']);
});

test('changing the clearing day writes only the settings and does not reconcile', async () => {
  const harness = await launchJournal(TWO_WEEKS, '2027-01-14T09:30');
  await harness.state.updateSettings({ clearingDay: 3 });
  await harness.advanceTo('2027-01-14T12:00');
  expect(harness.getWrittenKeys()).toEqual(['settings']);
});

test('a launch with only a pending week writes nothing', async () => {
  const harness = await launchJournal(TWO_WEEKS, '2027-01-14T09:30');
  await harness.state.loadHistory();
  expect(harness.getWrittenKeys()).toEqual([]);
});

describe('a reconciliation whose commit fails', () => {
  async function launchWithRejectedWrites() {
    const harness = createHarness(buildStorageEntries(TWO_WEEKS), LATE_LAUNCH_TIME);
    harness.storage.setRejectWrites(true);
    await harness.state.loadJournal();
    return harness;
  }

  test('does not block the launch, and leaves every wrapper unpacked', async () => {
    const { state } = await launchWithRejectedWrites();
    expect([state.status, state.wrappers.length, state.autoPackedIds]).toEqual(['ready', 2, []]);
  });

  test('is tried again by refreshNow', async () => {
    const harness = await launchWithRejectedWrites();
    harness.storage.setRejectWrites(false);
    await harness.state.refreshNow();
    expect(listPackRanges(harness.state)).toEqual([FIRST_WEEK]);
  });
});
