import type { TFunction } from 'i18next';

import type { DaySummary, WeekSummary } from '@domain/weekSummary';
import { formatDay } from '@translations/dateFormats';

/** For example "Monday: 2 wrappers". A day without wrappers has an entry only if `isEmpty`. */
function formatDayCounts(t: TFunction, days: readonly DaySummary[]): string[] {
  return days
    .filter(({ wrappers, isEmpty }) => isEmpty || wrappers.length > 0)
    .map(({ day, wrappers, isEmpty }) =>
      t('weekSummary.valueLabel', {
        name: formatDay(day, 'weekday'),
        value: isEmpty
          ? t('weekSummary.emptyDay')
          : t('common.wrapperCount', { count: wrappers.length }),
      })
    );
}

export function formatChartLabel(t: TFunction, { count, days }: WeekSummary): string {
  return [t('weekSummary.chartLabel', { count }), ...formatDayCounts(t, days)].join('. ');
}

/** For example "2 bare days: Tuesday and Saturday". */
export function formatEmptyDays(t: TFunction, days: readonly DaySummary[]): string {
  const weekdays = days
    .filter(({ isEmpty }) => isEmpty)
    .map(({ day }) => formatDay(day, 'weekday'));
  const leadingItems = weekdays.slice(0, -1).join(', ');
  const lastItem = weekdays.at(-1) ?? '';
  return t('weekSummary.emptyDays', {
    count: weekdays.length,
    days: leadingItems ? t('weekSummary.list', { leadingItems, lastItem }) : lastItem,
  });
}
