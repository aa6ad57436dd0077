import { buildStorageEntries } from '@dev/sampleJournals/journalBuilder';
import { LAUNCH_KEYS } from '@storage/storageKeys';

import { createHarness, getValue, launchEntries, WRAPPER_INPUT } from './storeHarness';

const ENTRIES = buildStorageEntries({
  wrappers: [{ day: '2027-01-11' }],
  packs: [{ weekStart: '2027-01-04', wrappers: [{ day: '2027-01-05' }] }],
  pauses: [{ day: '2027-01-05' }],
});
const LEFTOVER_RECORD = JSON.stringify({ wrappers: '[]' });
const NEWER_METADATA = JSON.stringify({ schemaVersion: 2 });

const omitKey = (omittedKey: string) =>
  Object.fromEntries(Object.entries(ENTRIES).filter(([key]) => key !== omittedKey));

describe('loadJournal', () => {
  test('reads only the launch keys', async () => {
    const { storage } = await launchEntries(ENTRIES);
    const readKeys = storage.calls.flatMap(({ key }) => key ?? []);
    expect(readKeys.sort()).toEqual([...LAUNCH_KEYS].sort());
  });

  test('writes nothing on a fresh install', async () => {
    const { state, storage } = await launchEntries({});
    await state.loadHistory();
    expect([state.status, storage.entries.size]).toEqual(['ready', 0]);
  });

  test('treats storage with only a foreign key as a fresh install', async () => {
    const { state } = await launchEntries({ otherLibrary: 'value' });
    expect(state.status).toBe('ready');
  });

  test('applies a leftover record', async () => {
    const { storage } = await launchEntries({ ...ENTRIES, pendingTransaction: LEFTOVER_RECORD });
    expect(Object.fromEntries(storage.entries)).toEqual({ ...ENTRIES, wrappers: '[]' });
  });

  test('shows a leftover record that cannot be applied', async () => {
    const harness = createHarness({ ...ENTRIES, pendingTransaction: LEFTOVER_RECORD });
    harness.storage.setRejectWrites(true);
    await harness.state.loadJournal();
    expect(harness.state).toMatchObject({ status: 'ready', wrappers: [] });
  });

  test('succeeds on a retry after a failed read', async () => {
    const harness = createHarness(ENTRIES);
    harness.storage.failAtCall(1);
    await harness.state.loadJournal();
    const firstStatus = harness.state.status;
    await harness.state.loadJournal();
    expect([firstStatus, harness.state.status]).toEqual(['damaged', 'ready']);
  });
});

describe.each([...LAUNCH_KEYS, 'pendingTransaction'])('the key %s', key => {
  test.each([
    ['truncated', '[{"id":'],
    ['invalid', '[{"id":1}]'],
    ['empty', ''],
  ])('is damage if %s', async (_description, value) => {
    const { state } = await launchEntries({ ...ENTRIES, [key]: value });
    expect(state.status).toBe('damaged');
  });

  test('is still damage when iOS returns null after a failed read', async () => {
    const harness = createHarness({ ...ENTRIES, pendingTransaction: '{}' });
    harness.storage.imitateIosCache();
    harness.storage.setUnreadableKeys([key]);
    await harness.state.loadJournal();
    harness.storage.setUnreadableKeys([]);
    await harness.state.loadJournal();
    expect(harness.state.status).toBe('damaged');
  });
});

test.each(LAUNCH_KEYS)('a missing %s key is damage', async key => {
  const { state } = await launchEntries(omitKey(key));
  expect(state.status).toBe('damaged');
});

test.each(['vows', 'archivedWrappers:pack', 'archivedPauses:2027'])(
  'storage with only the key %s is damaged, not a fresh install',
  async key => {
    const { state } = await launchEntries({ [key]: '[]' });
    expect(state.status).toBe('damaged');
  }
);

describe.each([
  ['damaged', { ...ENTRIES, packs: '{', pendingTransaction: LEFTOVER_RECORD }],
  ['unsupportedVersion', { journalMetadata: NEWER_METADATA, pendingTransaction: LEFTOVER_RECORD }],
])('a journal whose status is %s', (expectedStatus, entries) => {
  test('reports that status', async () => {
    expect((await launchEntries(entries)).state.status).toBe(expectedStatus);
  });

  test('is never written', async () => {
    const { state, storage } = await launchEntries(entries);
    await state.refreshNow();
    await state.loadHistory();
    expect(await state.createWrapper(WRAPPER_INPUT)).toEqual({ ok: false, reason: 'notReady' });
    expect(Object.fromEntries(storage.entries)).toEqual(entries);
  });
});

describe('readRawStorage', () => {
  test('returns the text of every key, and null for an unreadable one', async () => {
    const entries = { ...ENTRIES, packs: '{' };
    const { state, storage } = await launchEntries(entries);
    storage.setUnreadableKeys(['wrappers']);
    expect(getValue(await state.readRawStorage())).toEqual({ ...entries, wrappers: null });
  });

  test('fails if the keys cannot be listed', async () => {
    const { state, storage } = await launchEntries(ENTRIES);
    storage.failAtCall(1);
    expect(await state.readRawStorage()).toEqual({ ok: false, reason: 'readFailed' });
  });
});

describe('eraseJournal', () => {
  test.each([
    ['a journal', ENTRIES],
    ['a damaged journal', { ...ENTRIES, packs: '{' }],
    ['a damaged record', { ...ENTRIES, pendingTransaction: '{' }],
  ])('removes every key of %s and returns to onboarding', async (_description, entries) => {
    const harness = await launchEntries(entries);
    getValue(await harness.state.eraseJournal());
    expect(harness.storage.entries.size).toBe(0);
    expect(harness.state).toMatchObject({
      status: 'ready',
      packs: [],
      settings: { onboarded: false },
    });
  });

  test('keeps the journal if nothing can be written', async () => {
    const harness = await launchEntries(ENTRIES);
    harness.storage.setRejectWrites(true);
    expect(await harness.state.eraseJournal()).toEqual({ ok: false, reason: 'saveFailed' });
    expect(harness.state.wrappers).toHaveLength(1);
  });

  test('reports failure if a key could not be removed', async () => {
    const { state, storage } = await launchEntries(ENTRIES);
    storage.failAtCall(4);
    expect(await state.eraseJournal()).toEqual({ ok: false, reason: 'saveFailed' });
  });

  test('is finished by the next commit if a key could not be removed', async () => {
    const harness = await launchEntries(ENTRIES);
    harness.storage.failAtCall(4);
    await harness.state.eraseJournal();
    await harness.state.completeOnboarding(0);
    await harness.restart();
    await harness.state.loadHistory();
    expect(harness.state).toMatchObject({ status: 'ready', wrappers: [], packs: [] });
    expect(harness.state.archivedPauses).toEqual({});
  });

  test('refuses a journal of a newer version', async () => {
    const { state } = await launchEntries({ journalMetadata: NEWER_METADATA });
    expect(await state.eraseJournal()).toEqual({ ok: false, reason: 'notReady' });
  });
});
