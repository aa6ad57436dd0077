import { commitJournal } from '../commitJournal';
import {
  applyHistoryReads,
  getUnreadHistoryKeys,
  type HistoryRead,
  readHistory,
} from '../historyKeys';
import type { StoreContext } from '../storeContext';

/** The number of keys per state update. */
const BATCH_SIZE = 64;

export interface HistorySlice {
  /** Loads vows and archives in the background. An action waits for at most one key. */
  loadHistory: () => Promise<void>;
}

export function createHistorySlice(context: StoreContext): HistorySlice {
  const { getState, setState, queue } = context;
  let runningLoad: Promise<void> | null = null;

  /** Resolves to the keys of the next batch. */
  async function finishBatch(reads: readonly HistoryRead[]): Promise<string[]> {
    if (getState().status !== 'ready' || getState().isHistoryLoaded) return [];
    // An action may have loaded, changed or removed a key since it was read.
    const unreadKeys = new Set(getUnreadHistoryKeys(context));
    applyHistoryReads(
      context,
      reads.filter(read => unreadKeys.delete(read.key))
    );
    if (unreadKeys.size === 0) {
      // Awards the charms that depend on the history. After a failure the next commit does.
      await commitJournal(context, {}).catch(() => {});
      setState({ isHistoryLoaded: true });
    }
    return [...unreadKeys].slice(0, BATCH_SIZE);
  }

  async function loadBatches(): Promise<void> {
    let keys = await queue.enqueue(() => finishBatch([]));
    while (keys.length > 0) {
      const reads: HistoryRead[] = [];
      for (const key of keys) reads.push(await queue.enqueue(() => readHistory(context, key)));
      keys = await queue.enqueue(() => finishBatch(reads));
    }
  }

  return {
    loadHistory() {
      runningLoad ??= loadBatches().finally(() => {
        runningLoad = null;
      });
      return runningLoad;
    },
  };
}
