import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { RadioOption } from '@components/atoms/RadioOption';
import { useAppTheme } from '@hooks/useAppTheme';
import type { Weekday } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';
import { formatWeekday } from '@translations/dateFormats';

const WEEKDAYS_FROM_MONDAY: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 0];

interface WeekdayPickerProps {
  accessibilityLabel: string;
  selectedWeekday: Weekday;
  onSelect: (weekday: Weekday) => void;
}

/** Two rows, because seven touch targets do not fit across a phone. */
export function WeekdayPicker({
  accessibilityLabel,
  selectedWeekday,
  onSelect,
}: WeekdayPickerProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View role='radiogroup' aria-label={accessibilityLabel} style={styles.group}>
      {WEEKDAYS_FROM_MONDAY.map(weekday => {
        const isSelected = weekday === selectedWeekday;
        return (
          <RadioOption
            key={weekday}
            accessibilityLabel={formatWeekday(weekday, 'weekday')}
            isSelected={isSelected}
            onSelect={() => onSelect(weekday)}
            style={[
              layoutStyles.centered,
              styles.option,
              isSelected
                ? { backgroundColor: colors.primary, borderColor: colors.primary }
                : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
          >
            <AppText
              variant='titleSmall'
              color={isSelected ? 'onPrimary' : 'onSurface'}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {formatWeekday(weekday, 'shortWeekday')}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
});
