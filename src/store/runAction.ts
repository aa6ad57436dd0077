import { type ActionResult, createFailure } from './actionResult';
import { synchronizeWithClock } from './reconcileJournal';
import type { StoreContext } from './storeContext';

/**
 * Runs a writing action in the queue, after reading the clock. A rejection of `task` becomes
 * `saveFailed`. `signature` is the name and the arguments of the action: a repeated call, while the
 * first is in progress, shares its result.
 */
export function runAction<Value>(
  context: StoreContext,
  signature: readonly unknown[],
  task: () => Promise<ActionResult<Value>>
): Promise<ActionResult<Value>> {
  return context.queue.enqueue(async () => {
    if (context.getState().status !== 'ready') return createFailure('notReady');
    try {
      await synchronizeWithClock(context);
      return await task();
    } catch {
      return createFailure('saveFailed');
    }
  }, JSON.stringify(signature));
}
