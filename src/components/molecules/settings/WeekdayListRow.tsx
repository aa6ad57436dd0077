import type { ReactElement } from 'react';

import { WeekdayPicker } from '@components/molecules/WeekdayPicker';
import type { Weekday } from '@schemas/calendar';
import { formatWeekday } from '@translations/dateFormats';

import { PickerListRow, type PickerListRowProps } from './PickerListRow';

export function WeekdayListRow(
  props: Omit<PickerListRowProps<Weekday>, 'formatValue' | 'renderPicker'>
): ReactElement {
  return (
    <PickerListRow
      {...props}
      formatValue={weekday => formatWeekday(weekday, 'weekday')}
      renderPicker={(weekday, onChange) => (
        <WeekdayPicker
          accessibilityLabel={props.title}
          selectedWeekday={weekday}
          onSelect={onChange}
        />
      )}
    />
  );
}
