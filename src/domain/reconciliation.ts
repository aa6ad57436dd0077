import type { Day } from '@schemas/calendar';
import type { Journal } from '@schemas/journal';

import { getWeekRange } from './days';
import { type CreatePackIdentity, packRange, removeEmptyRestoredRanges } from './packs';
import { getOtherSections, type SectionKind } from './weekSections';

function packSections(
  journal: Journal,
  today: Day,
  kind: SectionKind,
  createIdentity: CreatePackIdentity
): Journal {
  const { clearingDay } = journal.settings;
  return getOtherSections({ ...journal, clearingDay, today }, getWeekRange(today, clearingDay))
    .filter(section => section.kind === kind)
    .reduce((result, section) => packRange(result, section.range, createIdentity), journal);
}

/**
 * Moves the wrappers dated before the current week into the packs that cover them, then packs
 * every overdue week. Returns `journal` itself if there is nothing to do.
 */
export function packOverdueWeeks(
  journal: Journal,
  today: Day,
  createIdentity: CreatePackIdentity
): Journal {
  const merged = removeEmptyRestoredRanges(packSections(journal, today, 'covered', createIdentity));
  return packSections(merged, today, 'overdue', createIdentity);
}
