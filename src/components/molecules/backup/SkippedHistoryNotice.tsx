import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import type { SkippedHistory } from '@domain/backup/buildBackup';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE } from '@styles/spacing';
import { formatDayRange } from '@translations/dateFormats';

interface SkippedHistoryNoticeProps {
  heading: string;
  skipped: SkippedHistory;
  advice?: string;
}

export function SkippedHistoryNotice({
  heading,
  skipped,
  advice,
}: SkippedHistoryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const partNames = [
    ...skipped.packRanges.map(range =>
      t('backup.skipped.pack', { range: formatDayRange(range, 'shortDayMonthYear') })
    ),
    ...skipped.pauseYears.map(year => t('backup.skipped.pauses', { year })),
    ...(skipped.includesVows ? [t('backup.skipped.vows')] : []),
  ];

  return (
    <View style={layoutStyles.column}>
      <AppText variant='bodyMedium' color='onSurfaceVariant'>
        {heading}
      </AppText>
      {partNames.map(partName => (
        <View key={partName} style={layoutStyles.row}>
          <AppIcon name='minus-circle-outline' size={ICON_SIZE.md} color='primary' />
          <AppText variant='titleSmall' style={layoutStyles.shrink}>
            {partName}
          </AppText>
        </View>
      ))}
      {advice !== undefined && (
        <AppText variant='bodyMedium' color='onSurfaceVariant'>
          {advice}
        </AppText>
      )}
    </View>
  );
}
