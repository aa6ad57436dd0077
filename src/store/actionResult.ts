export type ActionFailureReason =
  /** Storage rejected the write. Nothing changed. */
  | 'saveFailed'
  /** Storage could not be read. */
  | 'readFailed'
  /** The day of the wrapper does not allow the change. */
  | 'readOnlyDay'
  /** A key that the action must change is damaged. */
  | 'damagedData'
  | 'invalidInput'
  /** The wrapper, pack or pause no longer exists. */
  | 'notFound'
  /** The pause has not reached `endsAt`. */
  | 'pauseNotFinished'
  /** The status of the journal is not `ready`. */
  | 'notReady';

export type ActionResult<Value = void> =
  { ok: true; value: Value } | { ok: false; reason: ActionFailureReason };

export function createSuccess(): ActionResult;
export function createSuccess<Value>(value: Value): ActionResult<Value>;
export function createSuccess(value?: unknown): ActionResult<unknown> {
  return { ok: true, value };
}

export function createFailure(reason: ActionFailureReason): ActionResult<never> {
  return { ok: false, reason };
}
