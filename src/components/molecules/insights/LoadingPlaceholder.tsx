import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@hooks/useAppTheme';
import { RADIUS, SPACING } from '@styles/spacing';
import type { ColorRole } from '@styles/theme';

/** Stands in for a value and its caption while the history is loading. */
export function LoadingPlaceholder({
  color = 'surfaceVariant',
}: {
  color?: ColorRole;
}): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useAppTheme().colors[color];

  return (
    <View
      accessible
      role='progressbar'
      aria-label={t('insights.loading')}
      style={styles.placeholder}
    >
      <View style={[styles.value, { backgroundColor }]} />
      <View style={[styles.caption, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  value: { width: '80%', height: 20, borderRadius: RADIUS.sm },
  caption: { width: '55%', height: 12, borderRadius: RADIUS.sm },
});
