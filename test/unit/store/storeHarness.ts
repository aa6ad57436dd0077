import { buildStorageEntries, type JournalDescription } from '@dev/sampleJournals/journalBuilder';
import { getPackRange } from '@domain/packRanges';
import { getEndedPauses } from '@domain/pauses';
import type { DayRange } from '@schemas/calendar';
import type { WrapperInput } from '@schemas/wrapper';
import type { ActionResult } from '@store/actionResult';
import { type JournalState, pickJournal } from '@store/journalState';
import { createJournalStore } from '@store/journalStore';
import { selectWeekSections } from '@store/selectors';
import { createFakeClock } from '@test/fakes/fakeClock';
import { createFakeIdGenerator } from '@test/fakes/fakeIdGenerator';
import { createFakeStorage } from '@test/fakes/fakeStorage';

export const WRAPPER_INPUT: WrapperInput = { shape: 'lolly', flavour: 'cherry', tag: 'rainy bus' };

/** A store that has not loaded yet. 2027-01-11 is a Monday. */
export function createHarness(entries: Record<string, string>, localTime = '2027-01-11T09:30') {
  const storage = createFakeStorage(entries);
  const clock = createFakeClock(localTime);
  const dependencies = { storage, clock, idGenerator: createFakeIdGenerator() };
  let store = createJournalStore(dependencies);
  return {
    storage,
    clock,
    get store() {
      return store;
    },
    get state() {
      return store.getState();
    },
    /** Starts a new process on the same storage, and reads the launch keys. */
    async restart(newLocalTime?: string) {
      if (newLocalTime) clock.setLocalTime(newLocalTime);
      storage.restartProcess();
      store = createJournalStore(dependencies);
      await store.getState().loadJournal();
    },
    /** Changes the time while the process keeps running. */
    async advanceTo(newLocalTime: string) {
      clock.setLocalTime(newLocalTime);
      await store.getState().refreshNow();
    },
    getWrittenKeys: () =>
      storage.calls
        .filter(({ method }) => method === 'setItem' || method === 'removeItem')
        .map(({ key }) => key)
        .filter(key => key !== 'pendingTransaction'),
  };
}

export type Harness = ReturnType<typeof createHarness>;

export async function launchEntries(entries: Record<string, string>, localTime?: string) {
  const harness = createHarness(entries, localTime);
  await harness.state.loadJournal();
  return harness;
}

/** Reads the launch keys of the described journal. The history is not loaded. */
export function launchJournal(description: JournalDescription = {}, localTime?: string) {
  return launchEntries(buildStorageEntries(description), localTime);
}

export function getValue<Value>(result: ActionResult<Value>): Value {
  if (!result.ok) throw new Error(`Expected a successful result, received "${result.reason}"`);
  return result.value;
}

export function createRange(startDay: string, endDay: string): DayRange {
  return { startDay, endDay };
}

export function listPackRanges(state: JournalState) {
  return state.packs.map(getPackRange);
}

export function listOtherSections(state: JournalState) {
  return selectWeekSections(state).otherSections.map(({ kind, range }) => ({ kind, ...range }));
}

/** Loads the history and returns the journal, independent of which key holds an ended pause. */
export async function readWholeJournal(harness: Harness) {
  await harness.state.loadHistory();
  const { status, damagedKeys } = harness.state;
  const { archivedPauses, unarchivedPauses, ...fields } = pickJournal(harness.state);
  const endedPauses = getEndedPauses({ archivedPauses, unarchivedPauses });
  endedPauses.sort((first, second) => first.id.localeCompare(second.id));
  return { ...fields, status, damagedKeys, endedPauses };
}
