import { buildStorageEntries, type JournalDescription } from '@dev/sampleJournals/journalBuilder';
import { fiveYearJournal, tenYearJournal } from '@dev/sampleJournals/sampleJournals';
import { parseBackup } from '@domain/backup/parseBackup';
import { createJournalStore, type JournalStoreApi } from '@store/journalStore';
import { createFakeClock } from '@test/fakes/fakeClock';
import { createFakeIdGenerator } from '@test/fakes/fakeIdGenerator';
import { createFakeStorage } from '@test/fakes/fakeStorage';

const TODAY = '2027-01-13';

async function launchStore(entries: Record<string, string>): Promise<JournalStoreApi> {
  const store = createJournalStore({
    storage: createFakeStorage(entries),
    clock: createFakeClock(`${TODAY}T10:00`),
    idGenerator: createFakeIdGenerator(),
  });
  await store.getState().loadJournal();
  await store.getState().loadHistory();
  return store;
}

/** Returns the result of `task` and its processor time in milliseconds. */
async function measureTask<Result>(task: () => Promise<Result>): Promise<[Result, number]> {
  const startUsage = process.cpuUsage();
  const result = await task();
  const { user, system } = process.cpuUsage(startUsage);
  return [result, Math.round((user + system) / 1000)];
}

function getRetainedBytes(): number {
  if (!globalThis.gc) throw new Error('measureBackup requires the --expose-gc flag');
  globalThis.gc();
  return process.memoryUsage().heapUsed;
}

const toMegabytes = (byteCount: number): number => Math.round(byteCount / 100_000) / 10;

async function measureJournal(description: JournalDescription): Promise<Record<string, number>> {
  const source = await launchStore(buildStorageEntries(description));
  const target = await launchStore({});
  const [text, exportMs] = await measureTask(async () => {
    const result = await source.getState().exportBackup();
    return JSON.stringify(result.ok && result.value.backup);
  });
  const fileBytes = Buffer.byteLength(text);
  const baselineBytes = getRetainedBytes();
  const [parsed, validateMs] = await measureTask(async () => parseBackup(text));
  if (!parsed.ok) throw new Error(`The exported backup is invalid: ${parsed.error.cause}`);

  const [imported, importMs] = await measureTask(() =>
    target.getState().importBackup(parsed.backup)
  );
  if (!imported.ok) throw new Error(`importBackup failed: ${imported.reason}`);
  return {
    wrapperCount: imported.value.addedCounts.wrappers,
    fileMegabytes: toMegabytes(fileBytes),
    exportMs,
    validateMs,
    importMs,
    retainedMegabytes: toMegabytes(getRetainedBytes() - baselineBytes),
  };
}

async function printMeasurements(): Promise<void> {
  console.table({
    fiveYearJournal: await measureJournal(fiveYearJournal(TODAY)),
    tenYearJournal: await measureJournal(tenYearJournal(TODAY)),
  });
}

void printMeasurements();
