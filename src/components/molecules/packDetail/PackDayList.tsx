import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppIcon, DAY_PART_ICONS } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import type { DaySummary } from '@domain/weekSummary';
import { DAY_PARTS, type DayPart } from '@schemas/calendar';
import type { Wrapper } from '@schemas/wrapper';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, SPACING } from '@styles/spacing';
import { formatDay } from '@translations/dateFormats';

import { FlippableWrapper } from '../FlippableWrapper';

const WRAPPER_SIZE = 52;

export function PackDayList({ days }: { days: readonly DaySummary[] }): ReactElement {
  return (
    <SurfaceCard isFullBleed>
      {days.map((daySummary, index) => (
        <Fragment key={daySummary.day}>
          {index > 0 && <Divider />}
          <DayRow {...daySummary} />
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

function DayRow({ day, wrappers, isEmpty }: DaySummary): ReactElement {
  const { t } = useTranslation();
  const emptyText = t(isEmpty ? 'packDetail.emptyDay' : 'packDetail.uncountedDay');

  return (
    <View style={styles.day}>
      <View style={styles.heading}>
        <AppText role='heading' variant='titleMedium'>
          {formatDay(day, 'weekdayDay')}
        </AppText>
        <AppText variant='bodySmall' color='onSurfaceVariant'>
          {wrappers.length > 0 ? t('common.wrapperCount', { count: wrappers.length }) : emptyText}
        </AppText>
      </View>
      {wrappers.length > 0 && (
        <View style={styles.parts}>
          {DAY_PARTS.map(part => (
            <PartGroup
              key={part}
              part={part}
              wrappers={wrappers.filter(wrapper => wrapper.part === part)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function PartGroup({
  part,
  wrappers,
}: {
  part: DayPart;
  wrappers: Wrapper[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (wrappers.length === 0) {
    return null;
  }
  return (
    <View style={styles.part}>
      <View style={[layoutStyles.row, styles.partLabel]}>
        <AppIcon name={DAY_PART_ICONS[part]} size={ICON_SIZE.sm} />
        <AppText variant='labelSmall' color='onSurfaceVariant'>
          {t(`common.dayPart.${part}`)}
        </AppText>
      </View>
      <View style={styles.wrappers}>
        {wrappers.map(wrapper => (
          <FlippableWrapper key={wrapper.id} wrapper={wrapper} size={WRAPPER_SIZE} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.sm },
  part: { maxWidth: '100%', gap: SPACING.xs },
  partLabel: { gap: SPACING.xs },
  wrappers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
});
