import { useTranslation } from 'react-i18next';

import type { WeekSections } from '@domain/weekSections';
import { useCurrentWeekSummary } from '@hooks/packs/useCurrentWeekSummary';

/** Labels the packed and the unpacked wrappers of the current week. A count of 0 has no label. */
export function useWeekCountLabels({ wrapperCount, willMergeAtMidnight }: WeekSections): string[] {
  const { t } = useTranslation();
  const packedCount = useCurrentWeekSummary().summary.count - wrapperCount;
  const packedLabels =
    packedCount > 0 ? [t('currentWeek.header.packedCount', { count: packedCount })] : [];

  if (wrapperCount === 0) {
    return packedLabels;
  }
  if (willMergeAtMidnight) {
    return [...packedLabels, t('currentWeek.header.mergingCount', { count: wrapperCount })];
  }
  if (packedCount > 0) {
    return [...packedLabels, t('currentWeek.header.unpackedCount', { count: wrapperCount })];
  }
  return [t('common.wrapperCount', { count: wrapperCount })];
}
