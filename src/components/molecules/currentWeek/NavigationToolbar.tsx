import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';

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
        <TouchableRipple
          key={routeName}
          borderless
          role='button'
          aria-label={t(`currentWeek.toolbar.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
          style={styles.button}
        >
          <View style={[layoutStyles.centered, styles.content]}>
            <AppIcon name={icon} />
            <AppText
              variant='labelSmall'
              color='onSurfaceVariant'
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {t(`currentWeek.toolbar.${routeName}`)}
            </AppText>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  button: { flex: 1, borderRadius: RADIUS.md },
  content: { minHeight: 52, gap: 2 },
});
