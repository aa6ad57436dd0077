import type { Day } from '@schemas/calendar';
import type { Journal } from '@schemas/journal';
import { DEFAULT_SETTINGS } from '@schemas/settings';

import { getEarnedCharmIds } from './charms';
import { toInstant } from './days';
import { removeEmptyRestoredRanges } from './packs';

export function createEmptyJournal(firstUseDay: Day): Journal {
  return {
    settings: DEFAULT_SETTINGS,
    firstUseDay,
    restoredRanges: [],
    wrappers: [],
    packs: [],
    charms: [],
    runningPause: null,
    unarchivedPauses: [],
    vows: [],
    archivedWrappers: {},
    archivedPauses: {},
  };
}

function updateLastTiedWeekStart(journal: Journal): Journal {
  const lastTiedWeekStart = journal.packs[0]?.weekStart ?? null;
  return lastTiedWeekStart === journal.settings.lastTiedWeekStart
    ? journal
    : { ...journal, settings: { ...journal.settings, lastTiedWeekStart } };
}

function awardCharms(journal: Journal, timestamp: number): Journal {
  const newCharms = getEarnedCharmIds(journal).map(id => ({ id, earnedAt: toInstant(timestamp) }));
  return newCharms.length === 0
    ? journal
    : { ...journal, charms: [...journal.charms, ...newCharms] };
}

/** Updates `restoredRanges`, `lastTiedWeekStart` and `charms`. Every commit applies it. */
export function updateDerivedFields(journal: Journal, timestamp: number): Journal {
  return awardCharms(updateLastTiedWeekStart(removeEmptyRestoredRanges(journal)), timestamp);
}
