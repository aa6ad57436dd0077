import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@components/atoms/AppIcon';
import { AppIconButton } from '@components/atoms/AppIconButton';
import { AppText } from '@components/atoms/AppText';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { getPackRange } from '@domain/packRanges';
import { useAutoPackNotice } from '@hooks/currentWeek/useAutoPackNotice';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { layoutStyles } from '@styles/layout';
import { SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';
import { formatDayRange } from '@translations/dateFormats';

export function AutoPackNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { packs, dismissNotice } = useAutoPackNotice();
  const message = packs[0]
    ? t('currentWeek.pack.autoPacked', {
        count: packs.length,
        range: formatDayRange(getPackRange(packs[0]), 'shortDayMonth'),
      })
    : null;
  useAnnouncement(message);

  if (message === null) {
    return null;
  }

  return (
    <SurfaceCard isFullBleed style={[layoutStyles.row, styles.notice]}>
      <AppIcon name='archive-check-outline' color='primary' />
      <AppText
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        variant='bodySmall'
        color='onSurfaceVariant'
        style={styles.message}
      >
        {message}
      </AppText>
      <AppIconButton
        icon='close'
        color='onSurfaceVariant'
        accessibilityLabel={t('currentWeek.pack.dismissNotice')}
        onPress={dismissNotice}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: SPACING.lg, gap: 0 },
  message: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
});
