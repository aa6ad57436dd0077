import { getDayPart } from '@domain/dayParts';
import { addDays, getYear } from '@domain/days';
import { createEmptyJournal, updateDerivedFields } from '@domain/journal';
import { putPack } from '@domain/packs';
import { buildPause } from '@domain/pauses';
import type { Day, DayPart, DayRange } from '@schemas/calendar';
import type { CharmId } from '@schemas/charm';
import type { CravingPause } from '@schemas/cravingPause';
import type { Journal } from '@schemas/journal';
import { DEFAULT_SETTINGS, type Settings } from '@schemas/settings';
import type { Vow } from '@schemas/vow';
import type { Wrapper } from '@schemas/wrapper';
import { serializeJournal } from '@storage/journalChanges';

export type WrapperDescription = Pick<Wrapper, 'day'> & Partial<Omit<Wrapper, 'packId'>>;
export type PauseDescription = Pick<CravingPause, 'day'> & Partial<Omit<CravingPause, 'endsAt'>>;

export interface PackDescription {
  /** The default is `pack-<weekStart>`. */
  id?: string;
  weekStart: Day;
  /** The default is six days after `weekStart`. */
  weekEnd?: Day;
  wrappers?: WrapperDescription[];
}

export interface JournalDescription {
  /** `onboarded` is true by default. */
  settings?: Partial<Settings>;
  /** The default is the earliest described day, or 2027-01-04 if that is earlier. */
  firstUseDay?: Day;
  restoredRanges?: DayRange[];
  /** Unpacked wrappers. Their default ids are `wrapper-1`, `wrapper-2` and so on. */
  wrappers?: WrapperDescription[];
  packs?: PackDescription[];
  /** The default outcome is `held`. A `running` pause becomes `runningPause`. */
  pauses?: PauseDescription[];
  vows?: Vow[];
  /** The default is every charm that the described journal has earned. */
  charmIds?: CharmId[];
}

const DEFAULT_FIRST_USE_DAY = '2027-01-04';
const PART_START_MINUTES: Record<DayPart, number> = { morning: 480, noon: 780, evening: 1140 };

/** Described times are in UTC, which is the default zone of the fake clock. */
export function getTimestamp(day: Day, minuteOfDay: number): number {
  return Date.parse(day) + minuteOfDay * 60_000;
}

function buildWrappers(descriptions: WrapperDescription[], idPrefix: string): Wrapper[] {
  const partCounts = new Map<string, number>();
  return descriptions.map(({ day, part = 'morning', ...fields }, index) => {
    const order = partCounts.get(day + part) ?? 0;
    partCounts.set(day + part, order + 1);
    return {
      id: `${idPrefix}-${index + 1}`,
      shape: 'lolly',
      flavour: 'cherry',
      tag: 'rainy bus',
      laidAt: new Date(getTimestamp(day, PART_START_MINUTES[part] + order)).toISOString(),
      day,
      part,
      order,
      packId: null,
      ...fields,
    };
  });
}

function buildDescribedPause(description: PauseDescription, index: number): CravingPause {
  const { id = `pause-${index + 1}`, day, minutes = 3, outcome = 'held', startedAt } = description;
  const timestamp = startedAt
    ? Date.parse(startedAt)
    : getTimestamp(day, PART_START_MINUTES[description.part ?? 'morning']);
  const minuteOfDay = (timestamp - getTimestamp(day, 0)) / 60_000;
  const part = description.part ?? getDayPart(minuteOfDay);
  return { ...buildPause(id, minutes, { timestamp, day, minuteOfDay }), part, outcome };
}

export function buildJournal(description: JournalDescription = {}): Journal {
  const { wrappers = [], packs = [], pauses = [], vows = [], restoredRanges = [] } = description;
  const describedDays = [
    ...[...wrappers, ...pauses].map(({ day }) => day),
    ...packs.map(({ weekStart }) => weekStart),
  ].sort();
  const [earliestDay = DEFAULT_FIRST_USE_DAY] = [...describedDays, DEFAULT_FIRST_USE_DAY].sort();

  let journal: Journal = {
    ...createEmptyJournal(description.firstUseDay ?? earliestDay),
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...description.settings },
    restoredRanges,
    wrappers: buildWrappers(wrappers, 'wrapper'),
    vows,
  };
  for (const pause of pauses.map(buildDescribedPause)) {
    if (pause.outcome === 'running') journal.runningPause = pause;
    else (journal.archivedPauses[getYear(pause.day)] ??= []).push(pause);
  }
  for (const pack of packs) {
    const { weekStart, weekEnd = addDays(weekStart, 6), id = `pack-${weekStart}` } = pack;
    const packWrappers = buildWrappers(pack.wrappers ?? [], `${id}-wrapper`);
    const tiedAt = `${weekEnd}T21:00:00.000Z`;
    journal = putPack(journal, { id, weekStart, weekEnd, tiedAt }, packWrappers);
  }

  const earnedTimestamp = getTimestamp(
    describedDays.at(-1) ?? earliestDay,
    PART_START_MINUTES.morning
  );
  journal = updateDerivedFields(journal, earnedTimestamp);
  const earnedAt = new Date(earnedTimestamp).toISOString();
  return {
    ...journal,
    charms: description.charmIds?.map(id => ({ id, earnedAt })) ?? journal.charms,
  };
}

/** Returns the described journal as the app would have stored it. */
export function buildStorageEntries(description: JournalDescription = {}): Record<string, string> {
  return serializeJournal(buildJournal(description));
}
