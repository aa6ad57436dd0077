import { getWeekRange, toInstant } from '@domain/days';
import { findCoveringPack, getOverlappingPacks } from '@domain/packRanges';
import type { CreatePackIdentity } from '@domain/packs';
import { packOverdueWeeks } from '@domain/reconciliation';

import { commitJournal } from './commitJournal';
import { loadPackArchives } from './historyKeys';
import type { StoreContext } from './storeContext';

export function getPackIdentityFactory({
  idGenerator,
  getState,
}: StoreContext): CreatePackIdentity {
  return () => ({ id: idGenerator.createId(), tiedAt: toInstant(getState().now.timestamp) });
}

/** Packs overdue weeks. It rejects if the commit fails. Call it from a task of the queue. */
export async function reconcileJournal(context: StoreContext): Promise<void> {
  const { wrappers, packs, settings, now } = context.getState();
  const currentWeek = getWeekRange(now.day, settings.clearingDay);
  const pastDays = new Set(
    wrappers.map(({ day }) => day).filter(day => day < currentWeek.startDay)
  );
  await loadPackArchives(context, [
    ...getOverlappingPacks(packs, currentWeek),
    ...[...pastDays].flatMap(day => findCoveringPack(packs, day) ?? []),
  ]);

  if (pastDays.size > 0) {
    const journal = packOverdueWeeks(context.getState(), now.day, getPackIdentityFactory(context));
    await commitJournal(context, journal);
    if (journal.packs.length > packs.length) {
      const previousIds = new Set(packs.map(pack => pack.id));
      const newIds = journal.packs.map(pack => pack.id).filter(id => !previousIds.has(id));
      context.setState({ autoPackedIds: [...newIds, ...context.getState().autoPackedIds] });
    }
  }
  context.setState({ reconciledDay: now.day });
}

/**
 * Reads the clock, and reconciles if the date changed. After a failed reconciliation the journal
 * is still consistent, and the next call tries again.
 */
export async function synchronizeWithClock(context: StoreContext): Promise<void> {
  const now = context.clock.getLocalDateTime();
  context.setState({ now });
  if (now.day !== context.getState().reconciledDay) {
    await reconcileJournal(context).catch(() => {});
  }
}
