import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAY_PART_ICONS } from '@components/atoms/AppIcon';
import { AppIconButton } from '@components/atoms/AppIconButton';
import { AppText } from '@components/atoms/AppText';
import { getWrapperRotation } from '@components/atoms/artwork/getWrapperRotation';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { SwipeToDelete } from '@components/molecules/currentWeek/SwipeToDelete';
import { ToolbarButton } from '@components/molecules/currentWeek/ToolbarButton';
import type { SectionDay } from '@domain/weekSections';
import { useWrapperActions } from '@hooks/currentWeek/useWrapperActions';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useServices } from '@hooks/useServices';
import { useWrapperName } from '@hooks/useWrapperName';
import { DAY_PARTS } from '@schemas/calendar';
import type { Wrapper } from '@schemas/wrapper';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';
import { formatTimeOfDay } from '@translations/dateFormats';

const NO_BREAK_SPACE = '\u00A0';

interface DayWrapperRowProps {
  wrapper: Wrapper;
  sectionDay: SectionDay;
}

export function DayWrapperRow({ wrapper, sectionDay }: DayWrapperRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { moveWrapper, deleteWrapper } = useWrapperActions();
  const wrapperName = useWrapperName(wrapper);
  const isLargeText = useIsLargeText();
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const { id, tag } = wrapper;
  const { minuteOfDay } = clock.getLocalDateTime(Date.parse(wrapper.laidAt));
  const time = formatTimeOfDay(minuteOfDay, clock.uses24HourFormat()).replace(' ', NO_BREAK_SPACE);

  return (
    <SwipeToDelete
      gestureTestId={`wrapper-swipe-${id}`}
      isEnabled={!sectionDay.isReadOnly}
      onDelete={() => deleteWrapper(wrapper)}
    >
      <View style={[styles.row, !isLargeText && styles.inlineRow]}>
        <View
          accessible
          style={[layoutStyles.row, styles.summary, !isLargeText && layoutStyles.fill]}
        >
          <WrapperArtwork
            shape={wrapper.shape}
            flavour={wrapper.flavour}
            size={48}
            rotationDegrees={getWrapperRotation(id)}
            isReadOnly={sectionDay.isReadOnly}
          />
          <View style={layoutStyles.fill}>
            <AppText variant='tagLarge'>{tag}</AppText>
            <AppText variant='bodySmall' color='onSurfaceVariant'>
              {t('currentWeek.list.details', { wrapperName, time })}
            </AppText>
          </View>
        </View>
        <View style={styles.buttons}>
          {sectionDay.isToday && (
            <>
              <AppIconButton
                icon='pencil-outline'
                color='onSurfaceVariant'
                accessibilityLabel={t('currentWeek.list.editLabel', { tag })}
                onPress={() => navigation.navigate('WrapperForm', { wrapperId: id })}
              />
              <AppIconButton
                icon={areOptionsVisible ? 'chevron-up' : 'dots-horizontal'}
                color='onSurfaceVariant'
                accessibilityLabel={t('currentWeek.list.optionsLabel', { tag })}
                onPress={() => setAreOptionsVisible(!areOptionsVisible)}
              />
            </>
          )}
          {sectionDay.isFuture && (
            <AppIconButton
              icon='trash-can-outline'
              color='onSurfaceVariant'
              accessibilityLabel={t('currentWeek.list.deleteLabel', { tag })}
              onPress={() => void deleteWrapper(wrapper)}
            />
          )}
        </View>
      </View>
      {sectionDay.isToday && areOptionsVisible && (
        <View style={[styles.options, { backgroundColor: colors.surfaceVariant }]}>
          {DAY_PARTS.filter(part => part !== wrapper.part).map(part => (
            <ToolbarButton
              key={part}
              color='primary'
              icon={DAY_PART_ICONS[part]}
              label={t('currentWeek.action.moveToPart', { part: t(`common.dayPart.${part}`) })}
              onPress={() => void moveWrapper(wrapper, { part })}
            />
          ))}
          <ToolbarButton
            color='primary'
            icon='trash-can-outline'
            label={t('currentWeek.action.delete')}
            accessibilityLabel={t('currentWeek.list.deleteLabel', { tag })}
            onPress={() => void deleteWrapper(wrapper)}
          />
        </View>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  summary: { gap: SPACING.md },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
  options: {
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
