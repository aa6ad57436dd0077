import { createTransactionalStorage } from '@storage/transactionalStorage';
import { createFakeStorage } from '@test/fakes/fakeStorage';

async function openStorage(entries: Record<string, string> = { first: 'old', second: 'old' }) {
  const device = createFakeStorage(entries);
  const storage = createTransactionalStorage(device);
  await storage.open();
  device.calls.length = 0;
  return { device, storage, getEntries: () => Object.fromEntries(device.entries) };
}

const LEFTOVER_ENTRIES = {
  first: 'old',
  second: 'old',
  pendingTransaction: JSON.stringify({ first: 'new', second: null, third: 'new' }),
};

describe('commit', () => {
  test('writes the record, applies it and removes it, also for one key', async () => {
    const { device, storage } = await openStorage();
    await storage.commit({ first: 'new' });
    expect(device.calls).toEqual([
      { method: 'setItem', key: 'pendingTransaction' },
      { method: 'setItem', key: 'first' },
      { method: 'removeItem', key: 'pendingTransaction' },
    ]);
  });

  test('removes a key whose change is null', async () => {
    const { storage, getEntries } = await openStorage();
    await storage.commit({ first: 'new', second: null });
    expect(getEntries()).toEqual({ first: 'new' });
  });

  test('succeeds if a write after the record fails', async () => {
    const { device, storage } = await openStorage();
    device.failAtCall(2);
    await storage.commit({ first: 'new' });
    expect(await storage.getItem('first')).toBe('new');
  });

  test('rejects and overwrites the record if its write fails', async () => {
    const { device, storage, getEntries } = await openStorage();
    device.failAtCall(1);
    await expect(storage.commit({ first: 'new' })).rejects.toThrow();
    expect(getEntries()).toEqual({ first: 'old', second: 'old', pendingTransaction: '{}' });
  });

  test('leaves no rejected record in the iOS cache', async () => {
    const { device, storage } = await openStorage();
    device.imitateIosCache();
    device.setRejectWrites(true);
    await expect(storage.commit({ first: 'new' })).rejects.toThrow();
    await storage.open();
    expect(await storage.getItem('first')).toBe('old');
  });
});

describe('a leftover record', () => {
  test('overlays every read', async () => {
    const { storage } = await openStorage(LEFTOVER_ENTRIES);
    const values = await Promise.all(['first', 'second', 'third'].map(key => storage.getItem(key)));
    expect(values).toEqual(['new', null, 'new']);
  });

  test('is applied before the next commit', async () => {
    const { storage, getEntries } = await openStorage(LEFTOVER_ENTRIES);
    await storage.commit({ third: 'newer' });
    expect(getEntries()).toEqual({ first: 'new', third: 'newer' });
  });

  test('rejects the next commit, and is kept, if it cannot be applied', async () => {
    const { device, storage, getEntries } = await openStorage(LEFTOVER_ENTRIES);
    device.failAtCall(1);
    await expect(storage.commit({ third: 'newer' })).rejects.toThrow();
    expect(getEntries()).toEqual(LEFTOVER_ENTRIES);
  });

  test('is kept if the record of an erase cannot be written', async () => {
    const { device, storage, getEntries } = await openStorage(LEFTOVER_ENTRIES);
    device.failAtCall(2);
    await expect(storage.erase()).rejects.toThrow();
    expect(getEntries()).toEqual(LEFTOVER_ENTRIES);
  });
});

test('getItem rejects if an existing key reads as null', async () => {
  const { device, storage } = await openStorage();
  device.imitateIosCache();
  device.failAtCall(1);
  await expect(storage.getItem('first')).rejects.toThrow('configured to fail');
  await expect(storage.getItem('first')).rejects.toThrow('null for the existing key "first"');
});

describe('erase', () => {
  test('removes every key', async () => {
    const { storage, getEntries } = await openStorage(LEFTOVER_ENTRIES);
    await storage.erase();
    expect(getEntries()).toEqual({});
  });

  test('rejects if a key is still listed afterwards', async () => {
    const { device, storage } = await openStorage();
    device.getAllKeys = () => Promise.resolve(['first']);
    await expect(storage.erase()).rejects.toThrow('left: first');
  });
});
