import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekdayListRow } from '@components/molecules/settings/WeekdayListRow';
import { useSettingsUpdate } from '@hooks/settings/useSettingsUpdate';
import { useSetting } from '@hooks/useSetting';
import { formatWeekday } from '@translations/dateFormats';

export function ClearingDayRow(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useSettingsUpdate();
  const clearingDay = useSetting('clearingDay');

  return (
    <WeekdayListRow
      icon='calendar-week-outline'
      title={t('settings.clearingDay.title')}
      savedValue={clearingDay}
      getDialogMessage={weekday =>
        t('settings.clearingDay.message', { weekday: formatWeekday(weekday, 'weekday') })
      }
      onSave={weekday => updateSettings({ clearingDay: weekday })}
    />
  );
}
