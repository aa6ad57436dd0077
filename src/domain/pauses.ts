import { type LocalDateTime, MILLISECONDS_PER_MINUTE } from '@schemas/calendar';
import type { CravingPause, EndedPauseOutcome, PauseMinutes } from '@schemas/cravingPause';
import type { Journal } from '@schemas/journal';

import { getDayPart } from './dayParts';
import { getYear, toInstant } from './days';

export function buildPause(id: string, minutes: PauseMinutes, now: LocalDateTime): CravingPause {
  return {
    id,
    startedAt: toInstant(now.timestamp),
    minutes,
    endsAt: toInstant(now.timestamp + minutes * MILLISECONDS_PER_MINUTE),
    outcome: 'running',
    part: getDayPart(now.minuteOfDay),
    day: now.day,
  };
}

/** The result is from 0 to the length of the pause, also after the clock was set back. */
export function getRemainingMilliseconds(pause: CravingPause, timestamp: number): number {
  const remaining = Date.parse(pause.endsAt) - timestamp;
  return Math.min(Math.max(remaining, 0), pause.minutes * MILLISECONDS_PER_MINUTE);
}

export function getEndedPauses(
  journal: Pick<Journal, 'archivedPauses' | 'unarchivedPauses'>
): CravingPause[] {
  return journal.unarchivedPauses.concat(...Object.values(journal.archivedPauses));
}

/**
 * Ends `pause`, or corrects its outcome. An ended pause stays in `unarchivedPauses` for as long as
 * the archive of its year is absent from `journal`.
 */
export function recordPauseOutcome(
  journal: Journal,
  pause: CravingPause,
  outcome: EndedPauseOutcome
): Journal {
  const archivedPauses = { ...journal.archivedPauses };
  const unarchivedPauses: CravingPause[] = [];
  const otherPauses = journal.unarchivedPauses.filter(({ id }) => id !== pause.id);
  for (const endedPause of [...otherPauses, { ...pause, outcome }]) {
    const year = getYear(endedPause.day);
    const yearPauses = archivedPauses[year];
    if (yearPauses) {
      archivedPauses[year] = [...yearPauses.filter(({ id }) => id !== endedPause.id), endedPause];
    } else {
      unarchivedPauses.push(endedPause);
    }
  }
  const runningPause = journal.runningPause?.id === pause.id ? null : journal.runningPause;
  return { ...journal, runningPause, archivedPauses, unarchivedPauses };
}
