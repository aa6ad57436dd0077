import type { Day, DayRange, Weekday } from '@schemas/calendar';
import type { VoiceActions } from '@services/voiceAssistant';
import type { WeekCountSnapshot } from '@services/weekCountPublisher';

import { getWeekRange, isDayInRange } from './days';
import { getOverlappingPacks } from './packRanges';
import { countWrappersInRange, type WrapperHistory } from './wrapperHistory';

interface SnapshotInput {
  weekCounts: readonly (DayRange & { count: number })[];
  isLocked: boolean;
  lockedLine: string;
  formatCountLine(count: number): string;
}

/** The current week, then each later week that has wrappers. Packed wrappers count. */
export function getWeekCounts(
  history: WrapperHistory,
  currentWeek: DayRange,
  clearingDay: Weekday
): (DayRange & { count: number })[] {
  const laterDays = [
    ...history.wrappers.map(wrapper => wrapper.day),
    ...history.packs.flatMap(pack => [pack.weekStart, pack.weekEnd]),
  ].filter(day => day > currentWeek.endDay);
  const weeks = [currentWeek];
  for (const day of laterDays.sort()) {
    if (weeks.every(week => week.endDay < day)) weeks.push(getWeekRange(day, clearingDay));
  }
  return weeks
    .map(week => ({ ...week, count: countWrappersInRange(history, week) }))
    .filter((week, index) => index === 0 || week.count > 0);
}

export function createWeekCountSnapshot({
  weekCounts,
  isLocked,
  lockedLine,
  formatCountLine,
}: SnapshotInput): WeekCountSnapshot {
  if (isLocked) {
    return { isLocked, weeks: [], fallbackLine: lockedLine };
  }
  return {
    isLocked,
    weeks: weekCounts.map(week => ({ ...week, spokenLine: formatCountLine(week.count) })),
    fallbackLine: formatCountLine(0),
  };
}

/** The same lookup that the Swift and Kotlin code perform while the app is closed. */
export function getWeekCountAnswer(
  snapshot: WeekCountSnapshot,
  today: Day
): ReturnType<VoiceActions['wrappersThisWeek']> {
  const week = snapshot.weeks.find(candidate => isDayInRange(today, candidate));
  return {
    count: snapshot.isLocked ? null : (week?.count ?? 0),
    spokenLine: week?.spokenLine ?? snapshot.fallbackLine,
  };
}

/** A pack can straddle the start of `range`, so its summary alone does not give the count. */
export function areArchivesLoadedInRange(history: WrapperHistory, range: DayRange): boolean {
  return getOverlappingPacks(history.packs, range).every(
    pack => pack.id in history.archivedWrappers
  );
}
