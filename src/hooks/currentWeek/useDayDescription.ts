import { useTranslation } from 'react-i18next';

import type { SectionDay } from '@domain/weekSections';
import { formatDay } from '@translations/dateFormats';

interface DayDescription {
  /** For example "Mon · 2". */
  caption: string;
  /** For example "Monday 11 January, 2 wrappers, sealed". */
  accessibilityLabel: string;
}

export function useDayDescription(sectionDay: SectionDay): DayDescription {
  const { t } = useTranslation();
  const { day, wrappers, isEmpty, packId, isReadOnly, isFuture } = sectionDay;
  const isPacked = packId !== undefined;
  const count = wrappers.length;
  const weekday = formatDay(day, 'shortWeekday');
  const isBeforeFirstUse = isReadOnly && count === 0 && !isEmpty && !isPacked;
  const packedStatus = isPacked && t('currentWeek.day.packed');
  const emptyStatus = isEmpty && t('currentWeek.day.empty');
  const status = count > 0 ? String(count) : packedStatus || emptyStatus;

  const labelParts = [
    formatDay(day, 'weekdayDayMonth'),
    count > 0 && t('common.wrapperCount', { count }),
    packedStatus,
    emptyStatus,
    isBeforeFirstUse && t('currentWeek.day.beforeFirstUse'),
    isReadOnly && t('currentWeek.day.readOnly'),
    isFuture && t('currentWeek.day.future'),
  ];

  return {
    caption: status ? t('currentWeek.day.caption', { weekday, status }) : weekday,
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}
