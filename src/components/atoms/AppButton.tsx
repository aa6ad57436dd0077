import Color from 'color';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@styles/spacing';
import type { ColorRole } from '@styles/theme';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

type ButtonMode = 'filled' | 'tonal' | 'outlined' | 'text';

interface ButtonColors {
  background: ColorRole | null;
  foreground: ColorRole;
}

const COLORS_BY_MODE: Record<ButtonMode, ButtonColors> = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  outlined: { background: null, foreground: 'primary' },
  text: { background: null, foreground: 'primary' },
};

function getButtonColors(mode: ButtonMode, isDisabled: boolean): ButtonColors {
  if (!isDisabled) {
    return COLORS_BY_MODE[mode];
  }
  return {
    background: mode === 'text' ? null : 'surfaceDisabled',
    foreground: 'onSurfaceDisabled',
  };
}

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  mode?: ButtonMode;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Uses the minimum touch height, for buttons inside cards and dialogs. */
  isCompact?: boolean;
  /** Takes the free width of a `ButtonRow`. */
  isExpanded?: boolean;
}

/** Paper's `Button` truncates its label at large text sizes; this one wraps it. */
export function AppButton({
  label,
  onPress,
  mode = 'filled',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isCompact = false,
  isExpanded = false,
}: AppButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = getButtonColors(mode, isDisabled);

  return (
    <TouchableRipple
      borderless
      role='button'
      aria-label={accessibilityLabel}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      onPress={() => onPress()}
      rippleColor={Color(colors[foreground]).alpha(0.16).string()}
      style={[
        styles.button,
        isExpanded && styles.expanded,
        mode === 'outlined' && [styles.outlined, { borderColor: colors.primary }],
        background !== null && { backgroundColor: colors[background] },
      ]}
    >
      <View style={[layoutStyles.row, styles.content, isCompact && styles.compactContent]}>
        {icon && <AppIcon name={icon} size={ICON_SIZE.md} color={foreground} />}
        <AppText
          variant={isCompact ? 'titleSmall' : 'labelLarge'}
          color={foreground}
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={layoutStyles.shrink}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.sheet, maxWidth: '100%', justifyContent: 'center' },
  outlined: { borderWidth: 1.5 },
  expanded: { flexGrow: 1 },
  content: {
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  compactContent: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.lg },
});
