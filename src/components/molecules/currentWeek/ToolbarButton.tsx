import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon, type IconName } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';
import type { ColorRole } from '@styles/theme';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorRole;
}

/** An icon above its label. The buttons of a row share its width equally. */
export function ToolbarButton({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  color = 'onSurfaceVariant',
}: ToolbarButtonProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role='button'
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[layoutStyles.fill, styles.button]}
    >
      <View style={styles.content}>
        <AppIcon name={icon} color={color} />
        <AppText
          variant='labelSmall'
          color={color}
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.md },
  content: { alignItems: 'center', gap: 2, padding: SPACING.xs },
});
