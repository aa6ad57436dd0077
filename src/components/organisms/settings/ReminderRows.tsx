import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { SwitchListRow } from '@components/molecules/ListRow';
import { PickerListRow } from '@components/molecules/settings/PickerListRow';
import { TimePicker } from '@components/molecules/settings/TimePicker';
import { WeekdayListRow } from '@components/molecules/settings/WeekdayListRow';
import { useReminder } from '@hooks/settings/useReminder';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useIs24HourFormat } from '@hooks/useIs24HourFormat';
import { useSetting } from '@hooks/useSetting';
import { useToast } from '@hooks/useToast';
import { parseTimeOfDay, type Weekday } from '@schemas/calendar';
import { formatTimeOfDay, formatWeekday } from '@translations/dateFormats';

import { NotificationPermissionHint } from './NotificationPermissionHint';

export function ReminderRows(): ReactElement {
  const { t } = useTranslation();
  const { showFailure } = useToast();
  const { isPermissionDenied, updateReminder } = useReminder();
  const isReminderOn = useSetting('reminderOn');
  const [requestedIsOn, setRequestedIsOn] = useState(isReminderOn);

  const { runAction: switchReminder, isRunning } = useAsyncAction(async (isOn: boolean) => {
    setRequestedIsOn(isOn);
    const result = await updateReminder({ reminderOn: isOn });
    if (!result.ok) {
      showFailure(result.reason);
    }
  });

  return (
    <>
      <SwitchListRow
        icon='bell-outline'
        title={t('settings.reminder.title')}
        description={t('settings.reminder.description')}
        isOn={isRunning ? requestedIsOn : isReminderOn}
        onChange={switchReminder}
      />
      {isPermissionDenied && <NotificationPermissionHint />}
      {isReminderOn && <ReminderScheduleRows />}
    </>
  );
}

function ReminderScheduleRows(): ReactElement {
  const { t } = useTranslation();
  const { updateReminder } = useReminder();
  const is24HourFormat = useIs24HourFormat();
  const savedWeekday = useSetting('reminderWeekday');
  const savedMinuteOfDay = parseTimeOfDay(useSetting('reminderTime'));

  function describeSchedule(weekday: Weekday, minuteOfDay: number): string {
    return t('settings.reminder.previewMessage', {
      weekday: formatWeekday(weekday, 'weekday'),
      time: formatTimeOfDay(minuteOfDay, is24HourFormat),
    });
  }

  return (
    <>
      <WeekdayListRow
        icon='calendar-today-outline'
        title={t('settings.reminder.weekday')}
        savedValue={savedWeekday}
        getDialogMessage={weekday => describeSchedule(weekday, savedMinuteOfDay)}
        onSave={weekday => updateReminder({ reminderWeekday: weekday })}
      />
      <PickerListRow
        icon='clock-outline'
        title={t('settings.reminder.time')}
        savedValue={savedMinuteOfDay}
        formatValue={minuteOfDay => formatTimeOfDay(minuteOfDay, is24HourFormat)}
        getDialogMessage={minuteOfDay => describeSchedule(savedWeekday, minuteOfDay)}
        renderPicker={(minuteOfDay, onChange) => (
          <>
            <TimePicker
              minuteOfDay={minuteOfDay}
              is24HourFormat={is24HourFormat}
              onChange={onChange}
            />
            <AppText variant='bodySmall' color='onSurfaceVariant' isCentered>
              {t('settings.timePicker.repeatHint')}
            </AppText>
          </>
        )}
        onSave={minuteOfDay => updateReminder({ reminderTime: formatTimeOfDay(minuteOfDay, true) })}
      />
    </>
  );
}
