import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtworkText } from '@components/atoms/ArtworkText';
import type { DaySummary } from '@domain/weekSummary';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { RADIUS } from '@styles/spacing';
import { formatDay } from '@translations/dateFormats';

import { getPolarPoint, getSquareFrame } from './chartLayout';

const LABEL_RING_RADIUS = 147;
const LABEL_SIZE = 42;
const FONT_SIZE = 14;

interface ChartDayLabelProps {
  daySummary: DaySummary;
  turns: number;
  scale: number;
  isToday: boolean;
}

export function ChartDayLabel({
  daySummary: { day, wrappers, isEmpty },
  turns,
  scale,
  isToday,
}: ChartDayLabelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = isToday ? 'onPrimary' : 'onPrimaryContainer';
  const fontSize = FONT_SIZE * scale;
  const secondLineStyle = { marginTop: -3 * scale };

  return (
    <View
      style={[
        layoutStyles.centered,
        getSquareFrame(getPolarPoint(turns, LABEL_RING_RADIUS), LABEL_SIZE, scale),
        isToday && { borderRadius: RADIUS.full, backgroundColor: colors.primary },
      ]}
    >
      <ArtworkText variant='labelMedium' color={color} fontSize={fontSize}>
        {formatDay(day, 'shortWeekday')}
      </ArtworkText>
      {wrappers.length > 0 && (
        <ArtworkText variant='bodySmall' color={color} fontSize={fontSize} style={secondLineStyle}>
          {t('weekSummary.dayCount', { count: wrappers.length })}
        </ArtworkText>
      )}
      {isEmpty && (
        <ArtworkText variant='tagSmall' color={color} fontSize={fontSize} style={secondLineStyle}>
          {t('weekSummary.emptyDay')}
        </ArtworkText>
      )}
    </View>
  );
}
