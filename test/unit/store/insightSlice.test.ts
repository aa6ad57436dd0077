import { FLAVOURS } from '@schemas/wrapper';
import { selectTodayVow } from '@store/selectors';

import { createRange, getValue, launchJournal, WRAPPER_INPUT } from './storeHarness';

describe('saveVow', () => {
  const earlierVow = { date: '2027-01-10', text: 'Tea first' };
  const description = { vows: [earlierVow, { date: '2027-01-11', text: 'Share one' }] };

  test('replaces the vow of today and keeps earlier ones, before the history has loaded', async () => {
    const harness = await launchJournal(description);
    await harness.state.saveVow(' Savour it ');
    await harness.restart();
    await harness.state.loadHistory();
    expect(harness.state.vows).toEqual([earlierVow, { date: '2027-01-11', text: 'Savour it' }]);
  });

  test('removes the vow for blank text', async () => {
    const harness = await launchJournal(description);
    await harness.state.saveVow('  ');
    expect(harness.state.vows).toEqual([earlierVow]);
  });

  test('rejects more than 40 characters', async () => {
    const { state } = await launchJournal();
    expect(await state.saveVow('a'.repeat(41))).toEqual({ ok: false, reason: 'invalidInput' });
  });

  test('shows the vow on its date only', async () => {
    const harness = await launchJournal();
    await harness.state.saveVow('Savour it');
    const vowOnSameDay = selectTodayVow(harness.state);
    await harness.advanceTo('2027-01-12T00:00');
    expect([vowOnSameDay, selectTodayVow(harness.state)]).toEqual(['Savour it', '']);
  });
});

describe('charms', () => {
  test('are stored with the action that earns them', async () => {
    const harness = await launchJournal();
    await harness.state.createWrapper(WRAPPER_INPUT);
    await harness.restart();
    expect(harness.state.charms).toEqual([
      { id: 'firstWrapper', earnedAt: '2027-01-11T09:30:00.000Z' },
    ]);
  });

  test('are listed as new until dismissed', async () => {
    const harness = await launchJournal();
    await harness.state.createWrapper(WRAPPER_INPUT);
    const { newCharmIds } = harness.state;
    harness.state.dismissNewCharms();
    expect([newCharmIds, harness.state.newCharmIds]).toEqual([['firstWrapper'], []]);
  });

  test('are kept after the data that earned them is deleted', async () => {
    const harness = await launchJournal();
    await harness.state.deleteWrapper(
      getValue(await harness.state.createWrapper(WRAPPER_INPUT)).id
    );
    expect(harness.state.charms).toHaveLength(1);
  });

  test('do not count one week that is packed four times as four packs', async () => {
    const harness = await launchJournal({ wrappers: [{ day: '2027-01-05' }] });
    for (let count = 0; count < 4; count += 1) {
      const pack = getValue(
        await harness.state.createPack(createRange('2027-01-04', '2027-01-10'))
      );
      await harness.state.restorePackWrappers(pack.id);
    }
    expect(harness.state.newCharmIds).toEqual(['twoEmptyDays']);
  });

  test('use the history once it has loaded', async () => {
    const wrappers = FLAVOURS.slice(1).map(flavour => ({ day: '2027-01-05', flavour }));
    const harness = await launchJournal({ packs: [{ weekStart: '2027-01-04', wrappers }] });
    await harness.state.createWrapper(WRAPPER_INPUT);
    await harness.state.loadHistory();
    expect(harness.state.newCharmIds).toEqual(['allFlavours']);
  });
});
