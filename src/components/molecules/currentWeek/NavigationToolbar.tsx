import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@styles/spacing';

import { ToolbarButton } from './ToolbarButton';

const DESTINATIONS = [
  { routeName: 'WeekSummary', icon: 'chart-donut' },
  { routeName: 'PackList', icon: 'archive-outline' },
  { routeName: 'Insights', icon: 'crystal-ball' },
  { routeName: 'Settings', icon: 'lamp-outline' },
] as const;

export function NavigationToolbar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View role='toolbar' style={styles.toolbar}>
      {DESTINATIONS.map(({ routeName, icon }) => (
        <ToolbarButton
          key={routeName}
          icon={icon}
          label={t(`currentWeek.toolbar.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
