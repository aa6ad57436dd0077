import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekdayListRow } from '@components/molecules/settings/WeekdayListRow';
import { useClearingDayPreview } from '@hooks/settings/useClearingDayPreview';
import { useSettingsUpdate } from '@hooks/settings/useSettingsUpdate';
import { useSetting } from '@hooks/useSetting';
import type { Weekday } from '@schemas/calendar';
import { formatDayRange } from '@translations/dateFormats';

export function ClearingDayRow(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useSettingsUpdate();
  const clearingDay = useSetting('clearingDay');
  const getPreview = useClearingDayPreview();

  function describeCurrentWeek(weekday: Weekday): string {
    const { range, earlierWrapperCount } = getPreview(weekday);
    return t('settings.clearingDay.message', {
      range: formatDayRange(range, 'shortDayMonth'),
      count: earlierWrapperCount,
    });
  }

  return (
    <WeekdayListRow
      icon='calendar-week-outline'
      title={t('settings.clearingDay.title')}
      savedValue={clearingDay}
      getDialogMessage={describeCurrentWeek}
      onSave={weekday => updateSettings({ clearingDay: weekday })}
    />
  );
}
