import { getYear } from '@domain/days';
import { buildPause, getRemainingMilliseconds, recordPauseOutcome } from '@domain/pauses';
import {
  type CravingPause,
  type EndedPauseOutcome,
  PAUSE_MINUTES,
  type PauseMinutes,
} from '@schemas/cravingPause';
import { getPauseArchiveKey } from '@storage/storageKeys';

import { type ActionResult, createFailure, createSuccess } from '../actionResult';
import { commitJournal } from '../commitJournal';
import { loadHistoryKeys } from '../historyKeys';
import { runAction } from '../runAction';
import type { StoreContext } from '../storeContext';

export interface PauseSlice {
  /** Resolves to the running pause. If there already is one, it is kept. */
  startPause: (minutes: PauseMinutes) => Promise<ActionResult<CravingPause>>;
  /** Ends the running pause. `held` is accepted from `endsAt` on. */
  finishPause: (outcome: EndedPauseOutcome) => Promise<ActionResult>;
  /** Replaces the `abandoned` outcome of `unconfirmedPause`. */
  correctPauseOutcome: (outcome: 'held' | 'gaveIn') => Promise<ActionResult>;
  dismissUnconfirmedPause: () => void;
}

async function commitPauseOutcome(
  context: StoreContext,
  pause: CravingPause,
  outcome: EndedPauseOutcome
): Promise<void> {
  const pauses = [pause, ...context.getState().unarchivedPauses];
  await loadHistoryKeys(
    context,
    pauses.map(({ day }) => getPauseArchiveKey(getYear(day)))
  );
  await commitJournal(context, recordPauseOutcome(context.getState(), pause, outcome));
}

/** Runs at launch. If the commit fails, the pause stays running and the user can still end it. */
export async function abandonExpiredPause(context: StoreContext): Promise<void> {
  const { runningPause, now } = context.getState();
  if (!runningPause || getRemainingMilliseconds(runningPause, now.timestamp) > 0) return;
  await commitPauseOutcome(context, runningPause, 'abandoned').then(
    () => context.setState({ unconfirmedPause: { ...runningPause, outcome: 'abandoned' } }),
    () => {}
  );
}

export function createPauseSlice(context: StoreContext): PauseSlice {
  const { getState, setState, idGenerator } = context;

  return {
    startPause: minutes =>
      runAction(context, ['startPause', minutes], async () => {
        if (!PAUSE_MINUTES.includes(minutes)) return createFailure('invalidInput');
        const { runningPause, now } = getState();
        if (runningPause) return createSuccess(runningPause);
        const pause = buildPause(idGenerator.createId(), minutes, now);
        await commitJournal(context, { runningPause: pause });
        setState({ unconfirmedPause: null });
        return createSuccess(pause);
      }),

    finishPause: outcome =>
      runAction(context, ['finishPause', outcome], async () => {
        const { runningPause, now } = getState();
        if (!runningPause) return createFailure('notFound');
        if (outcome === 'held' && getRemainingMilliseconds(runningPause, now.timestamp) > 0) {
          return createFailure('pauseNotFinished');
        }
        await commitPauseOutcome(context, runningPause, outcome);
        return createSuccess();
      }),

    correctPauseOutcome: outcome =>
      runAction(context, ['correctPauseOutcome', outcome], async () => {
        const { unconfirmedPause } = getState();
        if (!unconfirmedPause) return createFailure('notFound');
        await commitPauseOutcome(context, unconfirmedPause, outcome);
        setState({ unconfirmedPause: null });
        return createSuccess();
      }),

    dismissUnconfirmedPause: () => setState({ unconfirmedPause: null }),
  };
}
