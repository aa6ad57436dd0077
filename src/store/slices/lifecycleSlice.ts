import { readJournal } from '@storage/journalReader';
import { type RawEntries, readRawEntries } from '@storage/rawStorage';

import { type ActionResult, createFailure, createSuccess } from '../actionResult';
import { hasStoredJournal } from '../commitJournal';
import { createInitialState } from '../journalState';
import { synchronizeWithClock } from '../reconcileJournal';
import type { StoreContext } from '../storeContext';
import { abandonExpiredPause } from './pauseSlice';

export interface LifecycleSlice {
  /** Reads the launch keys, reconciles and ends an expired pause. Call it again to retry. */
  loadJournal: () => Promise<void>;
  /** Reads the clock, and reconciles if the date changed. */
  refreshNow: () => Promise<void>;
  readRawStorage: () => Promise<ActionResult<RawEntries>>;
  /** Removes every key. It also works while the journal is damaged. */
  eraseJournal: () => Promise<ActionResult>;
}

export function createLifecycleSlice(context: StoreContext): LifecycleSlice {
  const { getState, setState, queue, clock, storage, transactionalStorage } = context;

  function resetToEmptyJournal(): void {
    const initialState = createInitialState(clock.getLocalDateTime());
    setState({ ...initialState, status: 'ready', isHistoryLoaded: true });
  }

  async function loadJournal(): Promise<void> {
    const result = await readJournal(transactionalStorage);
    if (result.status === 'damaged' || result.status === 'unsupportedVersion') {
      setState({ status: result.status });
      return;
    }
    await transactionalStorage.tryApplyRecord();
    if (result.status !== 'loaded') {
      resetToEmptyJournal();
      return;
    }
    setState({ ...createInitialState(getState().now), ...result.journal });
    await synchronizeWithClock(context);
    await abandonExpiredPause(context);
    setState({ status: 'ready' });
  }

  async function eraseJournal(): Promise<ActionResult> {
    const { status } = getState();
    if (status !== 'ready' && status !== 'damaged') return createFailure('notReady');
    try {
      await transactionalStorage.erase();
    } catch {
      // Once its record is written the erase is committed: the next commit or launch finishes it.
      if (status === 'ready' && !hasStoredJournal(context)) resetToEmptyJournal();
      if (status === 'damaged') await loadJournal();
      return createFailure('saveFailed');
    }
    resetToEmptyJournal();
    return createSuccess();
  }

  return {
    loadJournal: () => queue.enqueue(loadJournal, 'loadJournal'),

    refreshNow: () =>
      queue.enqueue(async () => {
        if (getState().status === 'ready') await synchronizeWithClock(context);
      }),

    readRawStorage: () =>
      queue.enqueue(() =>
        readRawEntries(storage).then(
          entries => createSuccess(entries),
          () => createFailure('readFailed')
        )
      ),

    eraseJournal: () => queue.enqueue(eraseJournal, 'eraseJournal'),
  };
}
