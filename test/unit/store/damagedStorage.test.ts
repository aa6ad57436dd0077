import { buildStorageEntries } from '@dev/sampleJournals/journalBuilder';
import { getAllWrappers } from '@domain/wrapperHistory';

import { createHarness, createRange, launchEntries, launchJournal } from './storeHarness';

const CLEARING_DAY_TIME = '2027-01-17T10:00';

test.each([2, 3, 4, 5, 6])(
  'a rejected erase keeps the unread record of a commit that ended at call %d',
  async callNumber => {
    const wrappers = [{ day: '2027-01-12' }, { day: '2027-01-13' }];
    const interrupted = await launchJournal({ wrappers }, CLEARING_DAY_TIME);
    const processEnd = interrupted.storage.endProcessAtCall(callNumber);
    void interrupted.state.createPack(createRange('2027-01-11', '2027-01-17'));
    await processEnd;
    const harness = createHarness(
      Object.fromEntries(interrupted.storage.entries),
      CLEARING_DAY_TIME
    );
    harness.storage.setUnreadableKeys(['pendingTransaction']);
    await harness.state.loadJournal();

    harness.storage.failAtCall(2);
    await harness.state.eraseJournal();
    await harness.restart();
    await harness.state.loadHistory();

    expect(getAllWrappers(harness.state)).toHaveLength(2);
  }
);

test('an erase of a damaged journal that fails after its record is written shows as erased', async () => {
  const harness = await launchEntries({ ...buildStorageEntries({}), charms: '{' });
  harness.storage.failAtCall(3);

  await harness.state.eraseJournal();

  expect(harness.state).toMatchObject({ status: 'ready', settings: { onboarded: false } });
});

test('an archive whose length differs from the count of its pack is damaged', async () => {
  const archiveKey = 'archivedWrappers:pack-2027-01-04';
  const packs = [{ weekStart: '2027-01-04', wrappers: [{ day: '2027-01-05' }] }];
  const harness = await launchEntries({ ...buildStorageEntries({ packs }), [archiveKey]: '[]' });

  await harness.state.loadHistory();

  expect(harness.state.damagedKeys).toEqual([archiveKey]);
});
