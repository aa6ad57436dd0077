import { getDayPart } from '@domain/dayParts';
import { addDays, getWeekRange, getWeekday, listDays } from '@domain/days';
import type { Day, DayRange, Weekday } from '@schemas/calendar';
import { PAUSE_MINUTES } from '@schemas/cravingPause';
import { type Flavour, FLAVOURS, type Shape, SHAPES } from '@schemas/wrapper';

import {
  getTimestamp,
  type JournalDescription,
  type PauseDescription,
  type WrapperDescription,
} from './journalBuilder';
import { FIRST_WORDS, SAMPLE_TAGS, SAMPLE_VOWS, SECOND_WORDS } from './sampleText';
import { createSeededRandom, type SeededRandom } from './seededRandom';

interface SampleSize {
  /** The number of packed weeks before the current week. */
  packCount: number;
  wrapperCount: number;
  pauseCount: number;
  /** One day in this many has a vow. */
  vowInterval: number;
  /** One earlier day in this many has no wrapper. */
  emptyDayInterval: number;
  pickTag: (random: SeededRandom) => string;
}

/** Describes a journal that ends on `today`. Equal arguments give an equal journal. */
export type SampleJournal = (
  today: Day,
  seed?: number,
  clearingDay?: Weekday
) => JournalDescription;

// Repeated entries make some values more frequent, so that the journal has favourites.
const WEIGHTED_SHAPES: Shape[] = [...SHAPES, 'drop'];
const WEIGHTED_FLAVOURS: Flavour[] = [...FLAVOURS, 'cherry', 'lemon'];
const WEIGHTED_OUTCOMES = ['held', 'held', 'held', 'gaveIn', 'gaveIn', 'abandoned'] as const;

const pickSampleTag = (random: SeededRandom): string => random.pickItem(SAMPLE_TAGS);
const pickCombinedTag = (random: SeededRandom): string =>
  `${random.pickItem(FIRST_WORDS)} ${random.pickItem(SECOND_WORDS)}`;

/** Returns sorted minutes from 07:00 to 21:59. */
function pickMinutes(random: SeededRandom, count: number): number[] {
  return Array.from({ length: count }, () => 420 + random.getInteger(900)).sort((a, b) => a - b);
}

/** Spreads `itemCount` items over `days` at random. The last day gets at least one. */
function pickDayCounts(random: SeededRandom, days: Day[], itemCount: number): Map<Day, number> {
  const counts = new Map(days.map((day, index) => [day, index === days.length - 1 ? 1 : 0]));
  for (let index = 1; index < itemCount; index += 1) {
    const day = random.pickItem(days);
    counts.set(day, (counts.get(day) ?? 0) + 1);
  }
  return counts;
}

function describeWrappers(
  random: SeededRandom,
  day: Day,
  count: number,
  pickTag: SampleSize['pickTag']
): WrapperDescription[] {
  return pickMinutes(random, count).map(minute => ({
    id: random.createUuid(),
    shape: random.pickItem(WEIGHTED_SHAPES),
    flavour: random.pickItem(WEIGHTED_FLAVOURS),
    tag: pickTag(random),
    laidAt: new Date(getTimestamp(day, minute)).toISOString(),
    day,
    part: getDayPart(minute),
  }));
}

function describePauses(random: SeededRandom, day: Day, count: number): PauseDescription[] {
  return pickMinutes(random, count).map(minute => ({
    id: random.createUuid(),
    day,
    startedAt: new Date(getTimestamp(day, minute)).toISOString(),
    minutes: random.pickItem(PAUSE_MINUTES),
    outcome: random.pickItem(WEIGHTED_OUTCOMES),
  }));
}

function defineSample(size: SampleSize): SampleJournal {
  return (today, seed = 1, clearingDay = 0) => {
    const random = createSeededRandom(seed);
    const currentWeek = getWeekRange(today, clearingDay);
    const firstUseDay = addDays(currentWeek.startDay, -7 * size.packCount);
    const days = listDays({ startDay: firstUseDay, endDay: today });
    const activeDays = days.filter(
      day => day === today || random.getInteger(size.emptyDayInterval) > 0
    );
    const wrapperCounts = pickDayCounts(random, activeDays, size.wrapperCount);
    const describeRange = (range: DayRange): WrapperDescription[] =>
      listDays(range).flatMap(day =>
        describeWrappers(random, day, wrapperCounts.get(day) ?? 0, size.pickTag)
      );

    return {
      settings: { clearingDay, reminderWeekday: clearingDay },
      firstUseDay,
      wrappers: describeRange(currentWeek),
      packs: Array.from({ length: size.packCount }, (_, index) => {
        const weekStart = addDays(firstUseDay, 7 * index);
        const wrappers = describeRange({ startDay: weekStart, endDay: addDays(weekStart, 6) });
        return { id: random.createUuid(), weekStart, wrappers };
      }),
      pauses: [...pickDayCounts(random, days, size.pauseCount)].flatMap(([day, count]) =>
        describePauses(random, day, count)
      ),
      vows: days
        .filter(day => day === today || random.getInteger(size.vowInterval) === 0)
        .map(date => ({ date, text: random.pickItem(SAMPLE_VOWS) })),
    };
  };
}

const describeOneWeek = defineSample({
  packCount: 0,
  wrapperCount: 18,
  pauseCount: 4,
  vowInterval: 3,
  emptyDayInterval: 6,
  pickTag: pickSampleTag,
});

/** A full week: by default `today` is the clearing day. */
export const oneWeekJournal: SampleJournal = (today, seed, clearingDay = getWeekday(today)) =>
  describeOneWeek(today, seed, clearingDay);

export const fewMonthsJournal = defineSample({
  packCount: 14,
  wrapperCount: 230,
  pauseCount: 36,
  vowInterval: 3,
  emptyDayInterval: 6,
  pickTag: pickSampleTag,
});

export const fiveYearJournal = defineSample({
  packCount: 260,
  wrapperCount: 5_000,
  pauseCount: 1_000,
  vowInterval: 2,
  emptyDayInterval: 10,
  pickTag: pickCombinedTag,
});

export const tenYearJournal = defineSample({
  packCount: 520,
  wrapperCount: 50_000,
  pauseCount: 10_000,
  vowInterval: 1,
  emptyDayInterval: 20,
  pickTag: pickCombinedTag,
});
