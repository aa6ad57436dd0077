import { sortWrappers } from '@domain/wrappers';

import { getValue, type Harness, launchJournal, WRAPPER_INPUT } from './storeHarness';

const READ_ONLY_DAY = { ok: false, reason: 'readOnlyDay' };
const today = '2027-01-11';
const ONE_WRAPPER = { wrappers: [{ id: 'a', day: today }] };
const THREE_WRAPPERS = { wrappers: ['a', 'b', 'c'].map(id => ({ id, day: today })) };

const listPositions = ({ state }: Harness) =>
  sortWrappers(state.wrappers).map(({ id, part }) => `${part} ${id}`);

describe('createWrapper', () => {
  test('stores the wrapper on today, in the current part of the day', async () => {
    const harness = await launchJournal({}, '2027-01-11T13:05');
    await harness.state.createWrapper({ ...WRAPPER_INPUT, tag: ' rainy  bus' });
    await harness.restart();
    expect(harness.state.wrappers).toEqual([
      {
        ...WRAPPER_INPUT,
        id: 'id-1',
        laidAt: '2027-01-11T13:05:00.000Z',
        day: today,
        part: 'noon',
        order: 0,
        packId: null,
      },
    ]);
  });

  test('orders the wrapper after the others of its part', async () => {
    const { state } = await launchJournal(THREE_WRAPPERS);
    expect(getValue(await state.createWrapper(WRAPPER_INPUT)).order).toBe(3);
  });

  test('puts Monday 01:30 on Monday, in the evening', async () => {
    const { state } = await launchJournal({}, '2027-01-11T01:30');
    const wrapper = getValue(await state.createWrapper(WRAPPER_INPUT));
    expect(wrapper).toMatchObject({ day: today, part: 'evening' });
  });

  test('reads the clock again, so a save after midnight goes to the new day', async () => {
    const { state, clock } = await launchJournal({}, '2027-01-11T23:59');
    clock.advanceMinutes(2);
    expect(getValue(await state.createWrapper(WRAPPER_INPUT)).day).toBe('2027-01-12');
  });

  test('uses the date of the current time zone and keeps earlier dates', async () => {
    const harness = await launchJournal(ONE_WRAPPER, '2027-01-11T20:00');
    harness.clock.setTimeZone('Pacific/Auckland');
    await harness.state.createWrapper(WRAPPER_INPUT);
    expect(harness.state.wrappers.map(({ day }) => day)).toEqual([today, '2027-01-12']);
  });

  test('saves once for two calls in quick succession', async () => {
    const harness = await launchJournal();
    await Promise.all([1, 2].map(() => harness.state.createWrapper({ ...WRAPPER_INPUT })));
    expect(harness.state.wrappers).toHaveLength(1);
  });

  test('writes only the wrappers key', async () => {
    const harness = await launchJournal({ ...ONE_WRAPPER, packs: [{ weekStart: '2027-01-04' }] });
    await harness.state.createWrapper(WRAPPER_INPUT);
    expect(harness.getWrittenKeys()).toEqual(['wrappers']);
  });

  test('rejects an invalid tag', async () => {
    const { state } = await launchJournal();
    const result = await state.createWrapper({ ...WRAPPER_INPUT, tag: 'rainy' });
    expect(result).toEqual({ ok: false, reason: 'invalidInput' });
  });

  test('leaves the state unchanged if the save fails', async () => {
    const harness = await launchJournal();
    const stateBefore = harness.state;
    harness.storage.setRejectWrites(true);
    const result = await harness.state.createWrapper(WRAPPER_INPUT);
    expect([result, harness.state]).toEqual([{ ok: false, reason: 'saveFailed' }, stateBefore]);
  });
});

describe('updateWrapper', () => {
  test('changes only the shape, flavour and tag of that wrapper', async () => {
    const harness = await launchJournal(THREE_WRAPPERS);
    const [first, ...others] = harness.state.wrappers;
    const input = { shape: 'bar', flavour: 'milk', tag: 'late train' } as const;
    await harness.state.updateWrapper('a', input);
    expect(harness.state.wrappers).toEqual([{ ...first, ...input }, ...others]);
  });

  test('rejects an invalid tag', async () => {
    const { state } = await launchJournal(ONE_WRAPPER);
    const result = await state.updateWrapper('a', { ...WRAPPER_INPUT, tag: '' });
    expect(result).toEqual({ ok: false, reason: 'invalidInput' });
  });
});

describe('moveWrapper', () => {
  test('moves a wrapper to another part, where it is after a restart', async () => {
    const harness = await launchJournal(THREE_WRAPPERS);
    await harness.state.moveWrapper('a', { part: 'evening' });
    await harness.restart();
    expect(listPositions(harness)).toEqual(['morning b', 'morning c', 'evening a']);
  });

  test.each([
    ['c', 0, 'cab'],
    ['a', 1, 'bac'],
    ['a', 9, 'bca'],
    ['c', -1, 'cab'],
  ])('reorders %s to index %i, giving %s', async (id, index, expectedOrder) => {
    const harness = await launchJournal(THREE_WRAPPERS);
    await harness.state.moveWrapper(id, { part: 'morning', index });
    expect(listPositions(harness)).toEqual([...expectedOrder].map(letter => `morning ${letter}`));
  });

  test('rejects a wrapper dated after today', async () => {
    const { state } = await launchJournal(ONE_WRAPPER, '2027-01-10T09:30');
    expect(await state.moveWrapper('a', { part: 'noon' })).toEqual(READ_ONLY_DAY);
  });
});

describe('deleteWrapper', () => {
  test('removes a wrapper of today', async () => {
    const harness = await launchJournal(THREE_WRAPPERS);
    await harness.state.deleteWrapper('b');
    expect(listPositions(harness)).toEqual(['morning a', 'morning c']);
  });

  test('removes a wrapper dated after today', async () => {
    const harness = await launchJournal(ONE_WRAPPER, '2027-01-10T09:30');
    await harness.state.deleteWrapper('a');
    expect(harness.state.wrappers).toEqual([]);
  });

  test('reports an unknown id', async () => {
    const { state } = await launchJournal();
    expect(await state.deleteWrapper('a')).toEqual({ ok: false, reason: 'notFound' });
  });

  test('reports a read-only day if reconciliation packed the wrapper at midnight', async () => {
    const { state, clock } = await launchJournal(
      { wrappers: [{ id: 'a', day: '2027-01-17' }], packs: [{ weekStart: today }] },
      '2027-01-17T23:59'
    );
    clock.advanceMinutes(2);
    expect(await state.deleteWrapper('a')).toEqual(READ_ONLY_DAY);
  });
});

describe('restoreWrapper', () => {
  test('returns a deleted wrapper to its position', async () => {
    const harness = await launchJournal(THREE_WRAPPERS);
    await harness.state.restoreWrapper(getValue(await harness.state.deleteWrapper('b')));
    expect(listPositions(harness)).toEqual(['morning a', 'morning b', 'morning c']);
  });

  test('does not duplicate a wrapper that was already restored', async () => {
    const harness = await launchJournal(ONE_WRAPPER);
    const wrapper = getValue(await harness.state.deleteWrapper('a'));
    await harness.state.restoreWrapper(wrapper);
    await harness.state.restoreWrapper(wrapper);
    expect(harness.state.wrappers).toEqual([wrapper]);
  });

  test('rejects an undo after midnight', async () => {
    const { state, clock } = await launchJournal(ONE_WRAPPER, '2027-01-11T23:59');
    const wrapper = getValue(await state.deleteWrapper('a'));
    clock.advanceMinutes(2);
    expect(await state.restoreWrapper(wrapper)).toEqual(READ_ONLY_DAY);
  });
});

test.each<[string, (state: Harness['state']) => Promise<unknown>]>([
  ['moveWrapper', state => state.moveWrapper('a', { part: 'noon' })],
  ['updateWrapper', state => state.updateWrapper('a', WRAPPER_INPUT)],
  ['deleteWrapper', state => state.deleteWrapper('a')],
])('%s reports a read-only day if it finishes after midnight', async (_name, runAction) => {
  const { state, clock } = await launchJournal(ONE_WRAPPER, '2027-01-11T23:59');
  clock.advanceMinutes(2);
  expect(await runAction(state)).toEqual(READ_ONLY_DAY);
});

describe('deleteCurrentWeekWrappers', () => {
  const description = {
    wrappers: ['2027-01-05', '2027-01-11', '2027-01-13', '2027-01-20'].map(day => ({ day })),
  };

  test('deletes read-only days too, and no other section', async () => {
    const harness = await launchJournal(description, '2027-01-13T09:30');
    await harness.state.deleteCurrentWeekWrappers();
    expect(harness.state.wrappers.map(({ day }) => day)).toEqual(['2027-01-05', '2027-01-20']);
  });

  test('resolves to the number of deleted wrappers', async () => {
    const { state } = await launchJournal(description, '2027-01-13T09:30');
    expect(getValue(await state.deleteCurrentWeekWrappers())).toBe(2);
  });
});

test('createWrapper lowers a firstUseDay that is after today', async () => {
  const harness = await launchJournal({ firstUseDay: '2028-01-11' });
  await harness.state.createWrapper(WRAPPER_INPUT);
  expect(harness.state.firstUseDay).toBe('2027-01-11');
});
