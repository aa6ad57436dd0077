import {
  type Day,
  DAY_PARTS,
  type DayPart,
  type DayRange,
  type LocalDateTime,
} from '@schemas/calendar';
import type { Wrapper, WrapperInput } from '@schemas/wrapper';

import { getDayPart } from './dayParts';
import { compareAscending, isDayInRange, toInstant } from './days';

export interface WrapperPosition {
  part: DayPart;
  /** The index in `part` after the move. The default is the end. */
  index?: number;
}

/** Returns a copy in display order: by day, part of the day and `order`. */
export function sortWrappers(wrappers: readonly Wrapper[]): Wrapper[] {
  return [...wrappers].sort(
    (first, second) =>
      compareAscending(first.day, second.day) ||
      DAY_PARTS.indexOf(first.part) - DAY_PARTS.indexOf(second.part) ||
      first.order - second.order ||
      compareAscending(first.laidAt, second.laidAt)
  );
}

export function getWrappersInRange(wrappers: readonly Wrapper[], range: DayRange): Wrapper[] {
  return wrappers.filter(wrapper => isDayInRange(wrapper.day, range));
}

export function getWrappersOutsideRange(wrappers: readonly Wrapper[], range: DayRange): Wrapper[] {
  return wrappers.filter(wrapper => !isDayInRange(wrapper.day, range));
}

function getPartWrappers(wrappers: readonly Wrapper[], day: Day, part: DayPart): Wrapper[] {
  return sortWrappers(wrappers.filter(wrapper => wrapper.day === day && wrapper.part === part));
}

/** Builds a wrapper for `now`, ordered after the `wrappers` of its part of the day. */
export function buildWrapper(
  id: string,
  input: WrapperInput,
  now: LocalDateTime,
  wrappers: readonly Wrapper[]
): Wrapper {
  const part = getDayPart(now.minuteOfDay);
  const lastOrder = getPartWrappers(wrappers, now.day, part).at(-1)?.order ?? -1;
  return {
    id,
    ...input,
    laidAt: toInstant(now.timestamp),
    day: now.day,
    part,
    order: lastOrder + 1,
    packId: null,
  };
}

/** Returns `wrappers` with `movedWrapper` at `position` and the target part renumbered. */
export function repositionWrapper(
  wrappers: readonly Wrapper[],
  movedWrapper: Wrapper,
  { part, index }: WrapperPosition
): Wrapper[] {
  const partIds = getPartWrappers(wrappers, movedWrapper.day, part)
    .map(wrapper => wrapper.id)
    .filter(id => id !== movedWrapper.id);
  partIds.splice(Math.max(0, index ?? partIds.length), 0, movedWrapper.id);
  return wrappers.map(wrapper => {
    const order = partIds.indexOf(wrapper.id);
    return order === -1 ? wrapper : { ...wrapper, part, order };
  });
}
