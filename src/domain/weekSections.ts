import type { Day, DayRange, Weekday } from '@schemas/calendar';
import type { Journal } from '@schemas/journal';
import type { Pack } from '@schemas/pack';
import type { Wrapper } from '@schemas/wrapper';

import { getWeekRange, isDayInRange, isDayReadOnly } from './days';
import { findCoveringPack, getOverlappingPacks, getPackRange, splitIntoRuns } from './packRanges';
import { computeWeekSummary, type DaySummary } from './weekSummary';
import { getWrappersInRange, getWrappersOutsideRange, sortWrappers } from './wrappers';

/** One day of a section. `wrappers` holds unpacked wrappers only. */
export interface SectionDay extends DaySummary {
  isToday: boolean;
  isReadOnly: boolean;
  isFuture: boolean;
  /** The id of the pack that covers the day. Such a day is never shown as empty. */
  packId: string | undefined;
}

/**
 * - `pending`: the newest past week, which waits for the user to pack it.
 * - `overdue`: an older past week, which the next reconciliation packs.
 * - `restored`: the range of a former pack, which only the user packs again.
 * - `covered`: past wrappers that have not joined the pack that covers them.
 * - `future`: wrappers dated after the current week, which cannot be packed.
 */
export type SectionKind = 'pending' | 'overdue' | 'restored' | 'covered' | 'future';

/** The unpacked wrappers of one range outside the current week. It is never empty. */
export interface OtherSection {
  kind: SectionKind;
  range: DayRange;
  /** Every day of `range`, oldest first. */
  days: SectionDay[];
  wrapperCount: number;
}

/** `full`: a pack covers the last day of the week. `partial`: packs cover only earlier days. */
export type PackCoverage = 'none' | 'partial' | 'full';

export interface WeekSections {
  range: DayRange;
  /** The seven days of the current week, oldest first. */
  days: SectionDay[];
  /** The number of unpacked wrappers in the current week. */
  wrapperCount: number;
  /** Today is the clearing day and no pack covers it. */
  canPackCurrentWeek: boolean;
  packCoverage: PackCoverage;
  /** Today ends the week, and a pack covers the day of every unpacked wrapper in it. */
  willMergeAtMidnight: boolean;
  /** Newest first. */
  otherSections: OtherSection[];
}

export interface WeekSectionInput extends Pick<
  Journal,
  'wrappers' | 'packs' | 'restoredRanges' | 'firstUseDay'
> {
  clearingDay: Weekday;
  today: Day;
}

function getSectionDays(
  { wrappers, packs, firstUseDay, today }: WeekSectionInput,
  range: DayRange
): SectionDay[] {
  const overlappingPacks = getOverlappingPacks(packs, range);
  return computeWeekSummary(wrappers, range, firstUseDay, today).days.map(daySummary => {
    const { day } = daySummary;
    const packId = findCoveringPack(overlappingPacks, day)?.id;
    return {
      ...daySummary,
      isEmpty: daySummary.isEmpty && packId === undefined,
      isToday: day === today,
      isReadOnly: isDayReadOnly(day, today),
      isFuture: day > today,
      packId,
    };
  });
}

/**
 * Returns the section of `day`, which is outside `currentWeek`. A date belongs to the first match
 * of: a pack, a restored range, its calendar week. The section is the run with the same match.
 */
function locateSection(
  { packs, restoredRanges, clearingDay }: WeekSectionInput,
  currentWeek: DayRange,
  day: Day
): Pick<OtherSection, 'kind' | 'range'> {
  const findRestoredRange = (date: Day): DayRange | undefined =>
    restoredRanges.find(range => isDayInRange(date, range));
  const pack = findCoveringPack(packs, day);
  const restoredRange = findRestoredRange(day);
  const bounds = pack ? getPackRange(pack) : (restoredRange ?? getWeekRange(day, clearingDay));
  const overlappingPacks = getOverlappingPacks(packs, bounds);
  const getMatch = (date: Day): Pack | DayRange | undefined =>
    isDayInRange(date, currentWeek)
      ? currentWeek
      : (findCoveringPack(overlappingPacks, date) ?? findRestoredRange(date));
  const range =
    splitIntoRuns(bounds, getMatch).find(run => isDayInRange(day, run.range))?.range ?? bounds;

  if (day > currentWeek.endDay) return { kind: 'future', range };
  if (pack) return { kind: 'covered', range };
  return { kind: restoredRange ? 'restored' : 'overdue', range };
}

export function getOtherSections(data: WeekSectionInput, currentWeek: DayRange): OtherSection[] {
  const sections: OtherSection[] = [];
  const newestFirst: Wrapper[] = sortWrappers(
    getWrappersOutsideRange(data.wrappers, currentWeek)
  ).reverse();
  for (const { day } of newestFirst) {
    const lastSection = sections.at(-1);
    if (lastSection && isDayInRange(day, lastSection.range)) continue;
    const { kind, range } = locateSection(data, currentWeek, day);
    const isPending = kind === 'overdue' && !sections.some(section => section.kind === 'pending');
    sections.push({
      kind: isPending ? 'pending' : kind,
      range,
      days: getSectionDays(data, range),
      wrapperCount: getWrappersInRange(data.wrappers, range).length,
    });
  }
  return sections;
}

function getPackCoverage(days: readonly SectionDay[]): PackCoverage {
  if (days.at(-1)?.packId !== undefined) return 'full';
  return days.some(({ packId }) => packId !== undefined) ? 'partial' : 'none';
}

export function getWeekSections(data: WeekSectionInput): WeekSections {
  const range = getWeekRange(data.today, data.clearingDay);
  const days = getSectionDays(data, range);
  const wrapperCount = getWrappersInRange(data.wrappers, range).length;
  const isClearingDay = data.today === range.endDay;
  const packCoverage = getPackCoverage(days);
  const areWrappersCovered = days.every(
    ({ packId, wrappers }) => packId !== undefined || wrappers.length === 0
  );
  return {
    range,
    days,
    wrapperCount,
    canPackCurrentWeek: isClearingDay && packCoverage !== 'full',
    packCoverage,
    willMergeAtMidnight: isClearingDay && areWrappersCovered,
    otherSections: getOtherSections(data, range),
  };
}

/** Returns the days of the current week, then those of every other section. */
export function listSectionDays({ days, otherSections }: WeekSections): SectionDay[] {
  return [...days, ...otherSections.flatMap(section => section.days)];
}
