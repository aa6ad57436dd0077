import type { JournalStore } from '@store/journalStore';

import { useJournalStoreApi } from './useJournalStore';
import { useServices } from './useServices';

type RawCopyResult = 'saved' | 'cancelled' | 'failed';

interface Recovery extends Pick<JournalStore, 'eraseJournal'> {
  /** Resolves to true when the journal has opened. */
  retryLoading: () => Promise<boolean>;
  saveRawCopy: () => Promise<RawCopyResult>;
}

export function useRecovery(): Recovery {
  const { clock, documents } = useServices();
  const store = useJournalStoreApi();
  const { loadJournal, eraseJournal, readRawStorage } = store.getState();

  async function retryLoading(): Promise<boolean> {
    await loadJournal();
    return store.getState().status === 'ready';
  }

  async function writeRawCopy(): Promise<RawCopyResult> {
    const directory = await documents.pickDirectory();
    if (!directory) {
      return 'cancelled';
    }
    const entries = await readRawStorage();
    if (!entries.ok) {
      return 'failed';
    }
    const text = JSON.stringify(entries.value);
    const fileName = `crinkle-raw-data-${clock.getLocalDateTime().day}.json`;
    const file = await directory.writeTextFile(fileName, text);
    return (await file.readText()) === text ? 'saved' : 'failed';
  }

  return { retryLoading, eraseJournal, saveRawCopy: () => writeRawCopy().catch(() => 'failed') };
}
