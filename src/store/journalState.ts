import { createEmptyJournal } from '@domain/journal';
import type { Day, LocalDateTime } from '@schemas/calendar';
import type { CharmId } from '@schemas/charm';
import type { CravingPause } from '@schemas/cravingPause';
import type { Journal } from '@schemas/journal';

export type JournalStatus = 'loading' | 'ready' | 'damaged' | 'unsupportedVersion';

/** The journal, plus fields that last for one process and are never stored. */
export interface JournalState extends Journal {
  status: JournalStatus;
  /** The time of the latest action or `refreshNow` call. */
  now: LocalDateTime;
  /** The date of the latest successful reconciliation. */
  reconciledDay: Day | null;
  /** Every history key is loaded or is in `damagedKeys`. */
  isHistoryLoaded: boolean;
  /** History keys whose latest read failed. */
  damagedKeys: string[];
  /** Packs that reconciliation created and whose notice is not dismissed. */
  autoPackedIds: string[];
  /** Charms that were earned and whose notice is not dismissed. */
  newCharmIds: CharmId[];
  /** The pause that this launch recorded as abandoned, until the user corrects or dismisses it. */
  unconfirmedPause: CravingPause | null;
}

export function createInitialState(now: LocalDateTime): JournalState {
  return {
    ...createEmptyJournal(now.day),
    status: 'loading',
    now,
    reconciledDay: null,
    isHistoryLoaded: false,
    damagedKeys: [],
    autoPackedIds: [],
    newCharmIds: [],
    unconfirmedPause: null,
  };
}

/** Copies the stored fields, so that a later write cannot revert a transient one. */
export function pickJournal(state: Journal): Journal {
  return {
    settings: state.settings,
    firstUseDay: state.firstUseDay,
    restoredRanges: state.restoredRanges,
    wrappers: state.wrappers,
    packs: state.packs,
    charms: state.charms,
    runningPause: state.runningPause,
    unarchivedPauses: state.unarchivedPauses,
    vows: state.vows,
    archivedWrappers: state.archivedWrappers,
    archivedPauses: state.archivedPauses,
  };
}
