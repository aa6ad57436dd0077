import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { RADIUS } from '@styles/spacing';

interface PageIndicatorProps {
  pageCount: number;
  pageIndex: number;
  accessibilityLabel: string;
}

export function PageIndicator({
  pageCount,
  pageIndex,
  accessibilityLabel,
}: PageIndicatorProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View accessible role='img' aria-label={accessibilityLabel} style={layoutStyles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex && styles.activeDot,
            { backgroundColor: index === pageIndex ? colors.primary : colors.outlineVariant },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
  activeDot: { width: 24 },
});
