import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@components/atoms/AppButton';
import { AppText } from '@components/atoms/AppText';
import { getYear } from '@domain/days';
import type { OtherSection } from '@domain/weekSections';
import { useCurrentWeekInteractions } from '@hooks/currentWeek/useCurrentWeekInteractions';
import { getSectionKey } from '@hooks/currentWeek/useViewFrames';
import type { Day } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { SPACING } from '@styles/spacing';
import { formatDayRange } from '@translations/dateFormats';

import { DayGroupGrid } from './DayGroupGrid';

interface OtherWeekSectionProps {
  section: OtherSection;
  today: Day;
  onPack: () => void;
}

/** The unpacked wrappers of a range outside the current week. */
export function OtherWeekSection({ section, today, onPack }: OtherWeekSectionProps): ReactElement {
  const { t } = useTranslation();
  const { viewFrames } = useCurrentWeekInteractions();
  const isCurrentYear = getYear(section.range.endDay) === getYear(today);
  const range = formatDayRange(section.range, isCurrentYear ? 'dayMonth' : 'shortDayMonthYear');
  const isFuture = section.kind === 'future';

  return (
    <View
      ref={view => viewFrames.registerView(getSectionKey(section.range), view)}
      collapsable={false}
      style={styles.section}
    >
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <AppText role='heading' variant='titleMedium'>
            {t('currentWeek.pack.sectionTitle', { range })}
          </AppText>
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {isFuture
              ? t('currentWeek.pack.futureSectionNote')
              : t('common.wrapperCount', { count: section.wrapperCount })}
          </AppText>
        </View>
        {!isFuture && (
          <AppButton
            isCompact
            mode='tonal'
            icon='gift-outline'
            label={t('currentWeek.pack.sectionAction')}
            accessibilityLabel={t('currentWeek.pack.sectionActionLabel', { range })}
            onPress={onPack}
          />
        )}
      </View>
      <DayGroupGrid sectionDays={section.days.filter(({ wrappers }) => wrappers.length > 0)} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.md },
});
