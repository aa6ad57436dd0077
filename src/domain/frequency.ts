import { compareAscending } from './days';

/** Returns the most frequent `item[valueKey]`. The latest `item[instantKey]` breaks a tie. */
export function getMostFrequentValue<
  Item extends Record<InstantKey, string>,
  ValueKey extends keyof Item,
  InstantKey extends keyof Item,
>(items: readonly Item[], valueKey: ValueKey, instantKey: InstantKey): Item[ValueKey] | null {
  const tallies = new Map<Item[ValueKey], { count: number; latestInstant: string }>();
  for (const item of items) {
    const instant = item[instantKey];
    const tally = tallies.get(item[valueKey]);
    if (tally) {
      tally.count += 1;
      if (instant > tally.latestInstant) tally.latestInstant = instant;
    } else {
      tallies.set(item[valueKey], { count: 1, latestInstant: instant });
    }
  }
  const [top] = [...tallies].sort(
    ([, first], [, second]) =>
      second.count - first.count || compareAscending(second.latestInstant, first.latestInstant)
  );
  return top ? top[0] : null;
}
