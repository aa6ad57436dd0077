import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useAppTheme } from '@hooks/useAppTheme';
import { RADIUS } from '@styles/spacing';
import { FONTS, getMaxFontScale } from '@styles/typography';

type TextFieldProps = Omit<TextInputProps, 'label' | 'theme'> & { 'aria-label': string };

/** An outlined field in the italic type that the app uses for the user's own words. */
export function TextField(props: TextFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  return (
    <TextInput
      mode='outlined'
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale('tagLarge')}
      outlineStyle={styles.outline}
      contentStyle={styles.content}
      style={[styles.field, { backgroundColor: colors.surface }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { fontSize: FONTS.tagLarge.fontSize },
  content: { fontFamily: FONTS.tagLarge.fontFamily },
  outline: { borderRadius: RADIUS.md },
});
