import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { AppIconButton } from '@components/atoms/AppIconButton';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE, FONTS } from '@styles/typography';

interface PackSearchBarProps {
  query: string;
  onChange: (query: string) => void;
  onFocus: () => void;
}

export function PackSearchBar({ query, onChange, onFocus }: PackSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInputInstance>(null);

  return (
    <Searchbar
      ref={inputRef}
      onIconPress={() => inputRef.current?.focus()}
      searchAccessibilityLabel={t('packList.focusSearch')}
      value={query}
      onChangeText={onChange}
      onFocus={onFocus}
      role='searchbox'
      aria-label={t('packList.searchLabel')}
      placeholder={t(isLargeText ? 'packList.searchLabel' : 'packList.searchPlaceholder')}
      placeholderTextColor={colors.onSurfaceVariant}
      autoCapitalize='none'
      autoCorrect={false}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      // Replaces Paper's clear button, which is too small and stays focusable while invisible.
      right={() =>
        query !== '' && (
          <AppIconButton
            icon='close'
            accessibilityLabel={t('packList.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
      inputStyle={[styles.input, { color: colors.onSurface }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm, paddingRight: SPACING.xs },
  input: { fontSize: FONTS.bodyMedium.fontSize },
});
