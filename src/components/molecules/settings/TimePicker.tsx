import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { RadioOption } from '@components/atoms/RadioOption';
import { shiftHour, shiftMinute } from '@domain/timeOfDay';
import { useAppTheme } from '@hooks/useAppTheme';
import { MINUTES_PER_HOUR } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';
import { formatTimeOfDay } from '@translations/dateFormats';

import { NumberStepper } from './NumberStepper';

const MINUTE_STEP = 5;
const NOON_HOUR = 12;
const MERIDIEMS = ['am', 'pm'] as const;

interface TimePickerProps {
  minuteOfDay: number;
  is24HourFormat: boolean;
  onChange: (minuteOfDay: number) => void;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function TimePicker({
  minuteOfDay,
  is24HourFormat,
  onChange,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const selectedMeridiem = hour < NOON_HOUR ? 'am' : 'pm';

  function changeTime(nextMinuteOfDay: number): void {
    onChange(nextMinuteOfDay);
    AccessibilityInfo.announceForAccessibility(formatTimeOfDay(nextMinuteOfDay, is24HourFormat));
  }

  return (
    <View style={styles.picker}>
      <NumberStepper
        text={is24HourFormat ? formatTwoDigits(hour) : String(hour % NOON_HOUR || NOON_HOUR)}
        accessibilityLabels={t('settings.timePicker.hour', { returnObjects: true })}
        onStep={direction => changeTime(shiftHour(minuteOfDay, direction))}
      />
      <AppText aria-hidden variant='displaySmall'>
        :
      </AppText>
      <NumberStepper
        text={formatTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}
        accessibilityLabels={t('settings.timePicker.minute', { returnObjects: true })}
        onStep={direction => changeTime(shiftMinute(minuteOfDay, direction * MINUTE_STEP))}
      />
      {!is24HourFormat && (
        <View
          role='radiogroup'
          aria-label={t('settings.timePicker.meridiem.label')}
          style={[styles.meridiems, { borderColor: colors.outlineVariant }]}
        >
          {MERIDIEMS.map(meridiem => {
            const isSelected = meridiem === selectedMeridiem;
            const name = t(`settings.timePicker.meridiem.${meridiem}`);
            return (
              <RadioOption
                key={meridiem}
                accessibilityLabel={name}
                isSelected={isSelected}
                onSelect={() => changeTime(shiftHour(minuteOfDay, isSelected ? 0 : NOON_HOUR))}
                style={[
                  layoutStyles.centered,
                  styles.meridiem,
                  isSelected && { backgroundColor: colors.primary },
                ]}
              >
                <AppText
                  variant='titleSmall'
                  color={isSelected ? 'onPrimary' : 'onSurface'}
                  maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                >
                  {name}
                </AppText>
              </RadioOption>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  meridiems: {
    marginLeft: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  meridiem: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
