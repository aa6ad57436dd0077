import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon, DAY_PART_ICONS } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { useAppTheme } from '@hooks/useAppTheme';
import type { DayPart } from '@schemas/calendar';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, RADIUS, SPACING } from '@styles/spacing';

interface DayPartLabelProps {
  part: DayPart;
  wrapperCount: number;
  isCurrent: boolean;
  /** Puts the name beside the icon instead of below it. */
  isInline: boolean;
}

export function DayPartLabel({
  part,
  wrapperCount,
  isCurrent,
  isInline,
}: DayPartLabelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = isCurrent ? 'primary' : 'onSurfaceVariant';
  const partName = t(`common.dayPart.${part}`);
  const badgeText = t('currentWeek.currentPartBadge');
  const labelParts = [
    partName,
    isCurrent && badgeText,
    t('common.wrapperCount', { count: wrapperCount }),
  ];

  const name = (
    <AppText variant='labelMedium' color={color}>
      {partName}
    </AppText>
  );

  return (
    <View
      accessible
      role='heading'
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.label}
    >
      <View style={[layoutStyles.row, !isInline && styles.compactRow]}>
        <AppIcon name={DAY_PART_ICONS[part]} size={ICON_SIZE.md} color={color} />
        {isInline && name}
        {isCurrent && (
          <View style={[styles.badge, { backgroundColor: colors.primary }]}>
            <AppText variant='labelSmall' color='onPrimary'>
              {badgeText}
            </AppText>
          </View>
        )}
      </View>
      {!isInline && name}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { gap: 2, paddingLeft: SPACING.xs },
  compactRow: { gap: SPACING.xs },
  badge: { paddingHorizontal: 6, borderRadius: RADIUS.full },
});
