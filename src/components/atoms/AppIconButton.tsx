import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { layoutStyles } from '@styles/layout';
import { MIN_TOUCH_TARGET, RADIUS } from '@styles/spacing';
import type { ColorRole } from '@styles/theme';

import { AppIcon, type IconName } from './AppIcon';

interface AppIconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  onLongPress?: () => void;
  onPressOut?: () => void;
  color?: ColorRole;
}

export function AppIconButton({
  icon,
  accessibilityLabel,
  onPress,
  onLongPress,
  onPressOut,
  color = 'onSurface',
}: AppIconButtonProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role='button'
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      onPressOut={onPressOut}
      style={[layoutStyles.centered, styles.button]}
    >
      <AppIcon name={icon} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: RADIUS.full },
});
