import { weakMapMemoize } from 'reselect';

import { CHARM_IDS, type CharmId } from '@schemas/charm';
import type { Journal } from '@schemas/journal';
import { type Flavour, FLAVOURS } from '@schemas/wrapper';

import { countPauses } from './insights';
import { getEndedPauses } from './pauses';

// Every commit checks the charms, so the two scans of the history are cached by its identity.
const getArchivedFlavours = weakMapMemoize((archives: Journal['archivedWrappers']): Flavour[] =>
  FLAVOURS.filter(flavour =>
    Object.values(archives).some(wrappers => wrappers.some(wrapper => wrapper.flavour === flavour))
  )
);

const countHeldPauses = weakMapMemoize(
  (
    archivedPauses: Journal['archivedPauses'],
    unarchivedPauses: Journal['unarchivedPauses']
  ): number => countPauses(getEndedPauses({ archivedPauses, unarchivedPauses })).heldCount
);

const CHARM_CONDITIONS: Record<CharmId, (journal: Journal) => boolean> = {
  firstWrapper: ({ wrappers, packs }) =>
    wrappers.length > 0 || packs.some(pack => pack.summary.count > 0),
  firstHeldPause: journal => countHeldPauses(journal.archivedPauses, journal.unarchivedPauses) >= 1,
  fiveHeldPauses: journal => countHeldPauses(journal.archivedPauses, journal.unarchivedPauses) >= 5,
  twoEmptyDays: ({ packs }) => packs.some(pack => pack.summary.bareDays >= 2),
  fourPacks: ({ packs }) => packs.length >= 4,
  allFlavours: ({ wrappers, archivedWrappers }) =>
    FLAVOURS.every(
      flavour =>
        getArchivedFlavours(archivedWrappers).includes(flavour) ||
        wrappers.some(wrapper => wrapper.flavour === flavour)
    ),
};

/** Returns the charms whose condition holds and that `journal.charms` does not have yet. */
export function getEarnedCharmIds(journal: Journal): CharmId[] {
  return CHARM_IDS.filter(
    id => !journal.charms.some(charm => charm.id === id) && CHARM_CONDITIONS[id](journal)
  );
}
