import { getWeekRange, isDayReadOnly } from '@domain/days';
import { getAllWrappers, getAllWrappersInRange } from '@domain/wrapperHistory';
import {
  buildWrapper,
  getWrappersOutsideRange,
  repositionWrapper,
  type WrapperPosition,
} from '@domain/wrappers';
import { wrapperInputSchema } from '@schemas/tag';
import type { Wrapper, WrapperInput } from '@schemas/wrapper';

import { type ActionResult, createFailure, createSuccess } from '../actionResult';
import { commitJournal } from '../commitJournal';
import type { JournalState } from '../journalState';
import { runAction } from '../runAction';
import type { StoreContext } from '../storeContext';

export interface WrapperSlice {
  createWrapper: (input: WrapperInput) => Promise<ActionResult<Wrapper>>;
  /** Only a wrapper of today can be edited. */
  updateWrapper: (id: string, input: WrapperInput) => Promise<ActionResult<Wrapper>>;
  /** Only a wrapper of today can be moved. */
  moveWrapper: (id: string, position: WrapperPosition) => Promise<ActionResult>;
  /** Deletes a wrapper dated today or later. Pass the result to `restoreWrapper` to undo it. */
  deleteWrapper: (id: string) => Promise<ActionResult<Wrapper>>;
  restoreWrapper: (wrapper: Wrapper) => Promise<ActionResult>;
  /** Deletes the unpacked wrappers of the current week, and resolves to their number. */
  deleteCurrentWeekWrappers: () => Promise<ActionResult<number>>;
}

function findDeletableWrapper(state: JournalState, id: string): ActionResult<Wrapper> {
  const hasId = (wrapper: Wrapper): boolean => wrapper.id === id;
  // Reconciliation can pack a wrapper between the start of a gesture and its end.
  const wrapper = state.wrappers.find(hasId) ?? getAllWrappers(state).find(hasId);
  if (!wrapper) return createFailure('notFound');
  return wrapper.packId !== null || isDayReadOnly(wrapper.day, state.now.day)
    ? createFailure('readOnlyDay')
    : createSuccess(wrapper);
}

function findEditableWrapper(state: JournalState, id: string): ActionResult<Wrapper> {
  const found = findDeletableWrapper(state, id);
  return found.ok && found.value.day !== state.now.day ? createFailure('readOnlyDay') : found;
}

export function createWrapperSlice(context: StoreContext): WrapperSlice {
  const { getState, idGenerator } = context;

  return {
    createWrapper: input =>
      runAction(context, ['createWrapper', input], async () => {
        const parsed = wrapperInputSchema.safeParse(input);
        if (!parsed.success) return createFailure('invalidInput');
        const { wrappers, firstUseDay, now } = getState();
        const wrapper = buildWrapper(idGenerator.createId(), parsed.data, now, wrappers);
        await commitJournal(context, {
          wrappers: [...wrappers, wrapper],
          // The clock may have been ahead during onboarding.
          firstUseDay: now.day < firstUseDay ? now.day : firstUseDay,
        });
        return createSuccess(wrapper);
      }),

    updateWrapper: (id, input) =>
      runAction(context, ['updateWrapper', id, input], async () => {
        const parsed = wrapperInputSchema.safeParse(input);
        if (!parsed.success) return createFailure('invalidInput');
        const found = findEditableWrapper(getState(), id);
        if (!found.ok) return found;
        const updated = { ...found.value, ...parsed.data };
        const wrappers = getState().wrappers.map(wrapper =>
          wrapper.id === id ? updated : wrapper
        );
        await commitJournal(context, { wrappers });
        return createSuccess(updated);
      }),

    moveWrapper: (id, position) =>
      runAction(context, ['moveWrapper', id, position], async () => {
        const found = findEditableWrapper(getState(), id);
        if (!found.ok) return found;
        const wrappers = repositionWrapper(getState().wrappers, found.value, position);
        await commitJournal(context, { wrappers });
        return createSuccess();
      }),

    deleteWrapper: id =>
      runAction(context, ['deleteWrapper', id], async () => {
        const found = findDeletableWrapper(getState(), id);
        if (!found.ok) return found;
        const wrappers = getState().wrappers.filter(wrapper => wrapper.id !== id);
        await commitJournal(context, { wrappers });
        return found;
      }),

    restoreWrapper: wrapper =>
      runAction(context, ['restoreWrapper', wrapper.id], async () => {
        const state = getState();
        if (isDayReadOnly(wrapper.day, state.now.day)) return createFailure('readOnlyDay');
        const dayRange = { startDay: wrapper.day, endDay: wrapper.day };
        if (!getAllWrappersInRange(state, dayRange).some(({ id }) => id === wrapper.id)) {
          await commitJournal(context, { wrappers: [...state.wrappers, wrapper] });
        }
        return createSuccess();
      }),

    deleteCurrentWeekWrappers: () =>
      runAction(context, ['deleteCurrentWeekWrappers'], async () => {
        const state = getState();
        const currentWeek = getWeekRange(state.now.day, state.settings.clearingDay);
        const wrappers = getWrappersOutsideRange(state.wrappers, currentWeek);
        await commitJournal(context, { wrappers });
        return createSuccess(state.wrappers.length - wrappers.length);
      }),
  };
}
