import { selectPackPreview, selectWeekSections } from '@store/selectors';

import {
  createRange,
  getValue,
  launchJournal,
  listOtherSections,
  listPackRanges,
  WRAPPER_INPUT,
} from './storeHarness';

const PREVIOUS_WEEK = createRange('2027-01-04', '2027-01-10');
const WEEK = createRange('2027-01-11', '2027-01-17');
const CLEARING_DAY_TIME = '2027-01-17T18:00';
const FIVE_WRAPPERS = { wrappers: [11, 11, 12, 14, 16].map(date => ({ day: `2027-01-${date}` })) };
const PREVIOUS_PACK = {
  id: 'pack',
  weekStart: '2027-01-04',
  wrappers: [{ day: '2027-01-05' }, { day: '2027-01-08' }],
};

describe('createPack', () => {
  test('stores a pack with the summary of the week, its own empty day counted', async () => {
    const harness = await launchJournal(FIVE_WRAPPERS, CLEARING_DAY_TIME);
    await harness.state.createPack(WEEK);
    await harness.restart();
    expect(harness.state.packs).toEqual([
      {
        id: 'id-1',
        weekStart: '2027-01-11',
        weekEnd: '2027-01-17',
        tiedAt: '2027-01-17T18:00:00.000Z',
        summary: {
          count: 5,
          bareDays: 3,
          byPart: { morning: 5, noon: 0, evening: 0 },
          topShape: 'lolly',
          topFlavour: 'cherry',
        },
      },
    ]);
  });

  test('moves the unpacked wrappers to the archive of the pack', async () => {
    const harness = await launchJournal(FIVE_WRAPPERS, CLEARING_DAY_TIME);
    const packedWrappers = harness.state.wrappers.map(wrapper => ({ ...wrapper, packId: 'id-1' }));
    await harness.state.createPack(WEEK);
    await harness.restart();
    expect([harness.state.wrappers, harness.state.archivedWrappers]).toEqual([
      [],
      { 'id-1': packedWrappers },
    ]);
  });

  test('sets lastTiedWeekStart', async () => {
    const harness = await launchJournal({}, CLEARING_DAY_TIME);
    await harness.state.createPack(WEEK);
    expect(harness.state.settings.lastTiedWeekStart).toBe('2027-01-11');
  });

  test('gives an empty week a pack with count 0 and null favourites', async () => {
    const { state } = await launchJournal({}, CLEARING_DAY_TIME);
    const { summary } = getValue(await state.createPack(WEEK));
    expect(summary).toMatchObject({ count: 0, topShape: null, topFlavour: null });
  });

  test('packs the previewed week when confirmed after midnight', async () => {
    const harness = await launchJournal(FIVE_WRAPPERS, '2027-01-17T23:59');
    const { range } = selectWeekSections(harness.state);
    harness.clock.advanceMinutes(2);
    await harness.state.createPack(range);
    expect(listPackRanges(harness.state)).toEqual([WEEK]);
  });

  test('resolves to the same pack when repeated', async () => {
    const { state } = await launchJournal(FIVE_WRAPPERS, CLEARING_DAY_TIME);
    const first = await state.createPack(WEEK);
    expect(await state.createPack(WEEK)).toEqual(first);
  });

  test('leaves a wrapper created after packing on today, with no second pack', async () => {
    const harness = await launchJournal(FIVE_WRAPPERS, CLEARING_DAY_TIME);
    await harness.state.createPack(WEEK);
    await harness.state.createWrapper(WRAPPER_INPUT);
    expect(selectWeekSections(harness.state)).toMatchObject({
      wrapperCount: 1,
      canPackCurrentWeek: false,
      willMergeAtMidnight: true,
    });
  });

  test.each([
    ['ends after today', createRange('2027-01-12', '2027-01-18')],
    ['is longer than a week', createRange('2027-01-10', '2027-01-17')],
    ['ends before it starts', createRange('2027-01-17', '2027-01-11')],
    ['is not made of dates', createRange('', 'Sunday')],
  ])('rejects a range that %s', async (_description, range) => {
    const { state } = await launchJournal({}, CLEARING_DAY_TIME);
    expect(await state.createPack(range)).toEqual({ ok: false, reason: 'invalidInput' });
  });
});

describe('createPack after the clearing day changed to Wednesday', () => {
  const range = createRange('2027-01-07', '2027-01-13');

  test('creates a short pack after the existing one', async () => {
    const harness = await launchJournal({ packs: [PREVIOUS_PACK] }, '2027-01-12T09:30');
    await harness.state.updateSettings({ clearingDay: 3 });
    await harness.advanceTo('2027-01-13T18:00');
    await harness.state.createPack(selectWeekSections(harness.state).range);
    expect(listPackRanges(harness.state)).toEqual([
      createRange('2027-01-11', '2027-01-13'),
      PREVIOUS_WEEK,
    ]);
  });

  const launchOverlappingWeek = () =>
    launchJournal(
      {
        settings: { clearingDay: 3 },
        packs: [PREVIOUS_PACK],
        wrappers: [{ day: '2027-01-10' }, { day: '2027-01-12' }],
      },
      '2027-01-13T18:00'
    );

  test('adds a wrapper to the pack that covers its date', async () => {
    const harness = await launchOverlappingWeek();
    await harness.state.createPack(range);
    expect(harness.state.packs.map(pack => pack.summary.count)).toEqual([1, 3]);
  });

  test('creates the pack that the preview showed', async () => {
    const { state } = await launchOverlappingWeek();
    const preview = selectPackPreview(state, range);
    const { weekStart, weekEnd, summary } = getValue(await state.createPack(range));
    expect(preview).toMatchObject({ ...summary, range: createRange(weekStart, weekEnd) });
  });

  test('creates no pack for an empty run before an existing pack', async () => {
    const packs = [{ weekStart: '2027-01-09', weekEnd: '2027-01-10' }];
    const harness = await launchJournal(
      { settings: { clearingDay: 3 }, packs },
      '2027-01-13T18:00'
    );
    await harness.state.createPack(range);
    expect(harness.state.packs.map(pack => pack.weekStart)).toEqual(['2027-01-11', '2027-01-09']);
  });
});

describe('restorePackWrappers', () => {
  test('returns the wrappers as they were before packing', async () => {
    const harness = await launchJournal(FIVE_WRAPPERS, CLEARING_DAY_TIME);
    const { wrappers } = harness.state;
    await harness.state.restorePackWrappers(getValue(await harness.state.createPack(WEEK)).id);
    await harness.restart();
    expect(harness.state).toMatchObject({ wrappers, packs: [], restoredRanges: [] });
  });

  test('removes the archive key', async () => {
    const { state, storage } = await launchJournal({ packs: [PREVIOUS_PACK] });
    await state.restorePackWrappers('pack');
    expect(storage.entries.has('archivedWrappers:pack')).toBe(false);
  });

  test('shows an earlier pack as a restored section', async () => {
    const harness = await launchJournal({ packs: [PREVIOUS_PACK] });
    await harness.state.restorePackWrappers('pack');
    expect(listOtherSections(harness.state)).toEqual([{ kind: 'restored', ...PREVIOUS_WEEK }]);
  });

  test('merges the dates in the current week and restores only the earlier ones', async () => {
    const harness = await launchJournal({ settings: { clearingDay: 3 }, packs: [PREVIOUS_PACK] });
    await harness.state.restorePackWrappers('pack');
    expect([selectWeekSections(harness.state).wrapperCount, harness.state.restoredRanges]).toEqual([
      1,
      [createRange('2027-01-04', '2027-01-06')],
    ]);
  });

  test('leaves no restored range for an empty pack', async () => {
    const harness = await launchJournal({ packs: [{ ...PREVIOUS_PACK, wrappers: [] }] });
    await harness.state.restorePackWrappers('pack');
    expect(harness.state.restoredRanges).toEqual([]);
  });

  test('has its restored range removed by the next pack', async () => {
    const harness = await launchJournal({ packs: [PREVIOUS_PACK] });
    await harness.state.restorePackWrappers('pack');
    await harness.state.createPack(PREVIOUS_WEEK);
    await harness.restart();
    expect(harness.state.restoredRanges).toEqual([]);
  });
});

describe('deletePack', () => {
  test('deletes the pack and its wrappers', async () => {
    const harness = await launchJournal({ packs: [PREVIOUS_PACK] });
    await harness.state.deletePack('pack');
    await harness.restart();
    expect(harness.state).toMatchObject({ packs: [], wrappers: [] });
    expect(harness.storage.entries.has('archivedWrappers:pack')).toBe(false);
  });
});

test.each(['restorePackWrappers', 'deletePack'] as const)(
  '%s reports an unknown id',
  async name => {
    const { state } = await launchJournal();
    expect(await state[name]('pack')).toEqual({ ok: false, reason: 'notFound' });
  }
);
