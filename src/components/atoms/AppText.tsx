import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { customText } from 'react-native-paper';

import { useAppTheme } from '@hooks/useAppTheme';
import type { ColorRole } from '@styles/theme';
import { getMaxFontScale, type TextVariant } from '@styles/typography';

const PaperText = customText<TextVariant>();

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant,
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[{ color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
