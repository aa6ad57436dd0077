import * as fc from 'fast-check';

import { isDayInRange, listDays } from '@domain/days';
import { getPackRange } from '@domain/packRanges';
import { DAY_PARTS, WEEKDAYS } from '@schemas/calendar';
import type { Wrapper } from '@schemas/wrapper';
import { selectWeekSections } from '@store/selectors';

import { getValue, type Harness, launchJournal, WRAPPER_INPUT } from './storeHarness';

const MINUTES_PER_DAY = 1440;
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 80 };

interface Simulation {
  harness: Harness;
  /** The wrappers that were created and not explicitly deleted. */
  expectedIds: Set<string>;
}

/** `value` selects the target or the amount of an operation. */
type Operation = (simulation: Simulation, value: number) => Promise<unknown>;

const pickItem = <Item>(items: readonly Item[], value: number) => items[value % items.length];

const readArchive = ({ storage }: Harness, packId: string) =>
  JSON.parse(storage.entries.get(`archivedWrappers:${packId}`) ?? 'null') as Wrapper[];

function shiftClock({ clock, state }: Harness, minutes: number) {
  clock.advanceMinutes(minutes);
  return state.refreshNow();
}

const OPERATIONS = {
  async createWrapper({ harness, expectedIds }) {
    expectedIds.add(getValue(await harness.state.createWrapper(WRAPPER_INPUT)).id);
  },
  async moveWrapper({ harness: { state } }, value) {
    const position = { part: pickItem(DAY_PARTS, value) ?? 'noon', index: value % 2 };
    await state.moveWrapper(state.wrappers.at(-1)?.id ?? '', position);
  },
  async deleteWrapper({ harness: { state }, expectedIds }, value) {
    const result = await state.deleteWrapper(pickItem(state.wrappers, value)?.id ?? '');
    if (result.ok) expectedIds.delete(result.value.id);
  },
  async packCurrentWeek({ harness }) {
    while (harness.state.now.day < selectWeekSections(harness.state).range.endDay) {
      await shiftClock(harness, MINUTES_PER_DAY);
    }
    const { range, canPackCurrentWeek } = selectWeekSections(harness.state);
    if (canPackCurrentWeek) getValue(await harness.state.createPack(range));
  },
  async packSection({ harness: { state } }, value) {
    const section = pickItem(selectWeekSections(state).otherSections, value);
    if (section && section.kind !== 'future') getValue(await state.createPack(section.range));
  },
  async restorePack({ harness: { state } }, value) {
    const pack = pickItem(state.packs, value);
    if (pack) getValue(await state.restorePackWrappers(pack.id));
  },
  async deletePack({ harness, expectedIds }, value) {
    const pack = pickItem(harness.state.packs, value);
    if (!pack) return;
    for (const { id } of readArchive(harness, pack.id)) expectedIds.delete(id);
    getValue(await harness.state.deletePack(pack.id));
  },
  async deleteCurrentWeek({ harness: { state }, expectedIds }) {
    for (const { id } of selectWeekSections(state).days.flatMap(day => day.wrappers)) {
      expectedIds.delete(id);
    }
    getValue(await state.deleteCurrentWeekWrappers());
  },
  changeClearingDay: ({ harness }, value) =>
    harness.state.updateSettings({ clearingDay: pickItem(WEEKDAYS, value) }),
  advanceClock: ({ harness }, value) => shiftClock(harness, value * 120),
  rewindClock: ({ harness }, value) => shiftClock(harness, value * -150),
  restart: ({ harness }) => harness.restart(),
  loadHistory: ({ harness }) => harness.state.loadHistory(),
} satisfies Record<string, Operation>;

const operationNames = Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[];
const stepsArbitrary = fc.array(
  fc.tuple(
    fc.oneof(
      { weight: 3, arbitrary: fc.constant('createWrapper' as const) },
      { weight: 2, arbitrary: fc.constant('advanceClock' as const) },
      { weight: 6, arbitrary: fc.constantFrom(...operationNames) }
    ),
    fc.nat(83)
  ),
  { maxLength: 60, size: 'max' }
);

/** Runs `checkInvariant` after each step of random operation sequences. */
function checkAfterEachStep(
  checkInvariant: (simulation: Simulation, didReconcile: boolean) => void
) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const simulation = { harness: await launchJournal(), expectedIds: new Set<string>() };
    for (const [name, value] of steps) {
      const previousDay = simulation.harness.state.now.day;
      const runOperation: Operation = OPERATIONS[name];
      await runOperation(simulation, value);
      const didDateChange = simulation.harness.state.now.day !== previousDay;
      checkInvariant(simulation, name === 'restart' || didDateChange);
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

const listSortedIds = (wrappers: Wrapper[]) => wrappers.map(({ id }) => id).sort();

const readPackedWrappers = (harness: Harness) =>
  harness.state.packs.flatMap(pack => readArchive(harness, pack.id));

test('every wrapper is in exactly one section or one pack', () =>
  checkAfterEachStep(({ harness, expectedIds }) => {
    const sections = selectWeekSections(harness.state);
    const unpackedWrappers = [sections, ...sections.otherSections]
      .flatMap(section => section.days)
      .flatMap(day => day.wrappers);
    const locatedIds = listSortedIds([...unpackedWrappers, ...readPackedWrappers(harness)]);
    expect(locatedIds).toEqual([...expectedIds].sort());
  }));

test('only an explicit delete lowers the stored wrapper count', () =>
  checkAfterEachStep(({ harness, expectedIds }) => {
    const unpackedWrappers = JSON.parse(harness.storage.entries.get('wrappers') ?? '') as Wrapper[];
    expect(unpackedWrappers.length + readPackedWrappers(harness).length).toBe(expectedIds.size);
  }));

test('packs never overlap', () =>
  checkAfterEachStep(({ harness }) => {
    const packedDays = harness.state.packs.flatMap(pack => listDays(getPackRange(pack)));
    expect(new Set(packedDays).size).toBe(packedDays.length);
  }));

test('after reconciliation at most one week waits to be packed', () =>
  checkAfterEachStep(({ harness }, didReconcile) => {
    if (!didReconcile) return;
    const waitingKinds = selectWeekSections(harness.state)
      .otherSections.map(section => section.kind)
      .filter(kind => kind !== 'restored' && kind !== 'future');
    expect([[], ['pending']]).toContainEqual(waitingKinds);
  }));

test('the summary of a pack counts its archive, whose wrappers are dated in the pack', () =>
  checkAfterEachStep(({ harness }) => {
    for (const pack of harness.state.packs) {
      const wrappers = readArchive(harness, pack.id).filter(
        ({ day, packId }) => packId === pack.id && isDayInRange(day, getPackRange(pack))
      );
      expect(wrappers).toHaveLength(pack.summary.count);
    }
  }));
