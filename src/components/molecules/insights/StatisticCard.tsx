import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { SectionLabel } from '@components/atoms/SectionLabel';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useIsNarrowScreen } from '@hooks/useIsNarrowScreen';
import { layoutStyles } from '@styles/layout';
import { SPACING } from '@styles/spacing';

import { LoadingPlaceholder } from './LoadingPlaceholder';

export const CHART_HEIGHT = 64;

export interface Statistic {
  value: string;
  caption: string;
  footnote?: string;
}

interface StatisticCardProps {
  label: string;
  chart: ReactNode;
  /** `null` while the history is loading. */
  statistic: Statistic | null;
}

export function StatisticCard({ label, chart, statistic }: StatisticCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <SurfaceCard style={!isLargeText && layoutStyles.fill}>
      <SectionLabel text={label} />
      {chart}
      {statistic ? (
        <View accessible style={styles.text}>
          <AppText variant={isNarrowScreen ? 'titleMedium' : 'headlineSmall'}>
            {statistic.value}
          </AppText>
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {statistic.caption}
          </AppText>
          {statistic.footnote !== undefined && (
            <AppText variant='labelMedium' style={styles.footnote}>
              {statistic.footnote}
            </AppText>
          )}
        </View>
      ) : (
        <LoadingPlaceholder />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1 },
  footnote: { marginTop: 'auto', paddingTop: SPACING.sm },
});
