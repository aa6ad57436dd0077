import { DAY_PARTS, type DayPart } from '@schemas/calendar';
import type { Wrapper } from '@schemas/wrapper';

import { getMostFrequentValue } from './frequency';

/** Returns `null` unless one part has a higher count than each of the others. */
export function getPeakDayPart(countsByPart: Record<DayPart, number>): DayPart | null {
  const maxCount = Math.max(...Object.values(countsByPart));
  const [peakPart, ...tiedParts] = DAY_PARTS.filter(part => countsByPart[part] === maxCount);
  return peakPart && tiedParts.length === 0 ? peakPart : null;
}

/** Returns one wrapper for each of the `limit` most frequent tags. Case is ignored. */
export function getTopTagWrappers(wrappers: readonly Wrapper[], limit: number): Wrapper[] {
  let candidates = wrappers.map(wrapper => ({
    wrapper,
    tagKey: wrapper.tag.toLowerCase(),
    laidAt: wrapper.laidAt,
  }));
  const topWrappers: Wrapper[] = [];
  while (topWrappers.length < limit) {
    const topKey = getMostFrequentValue(candidates, 'tagKey', 'laidAt');
    const topCandidate = candidates.find(({ tagKey }) => tagKey === topKey);
    if (!topCandidate) break;
    topWrappers.push(topCandidate.wrapper);
    candidates = candidates.filter(({ tagKey }) => tagKey !== topKey);
  }
  return topWrappers;
}
