import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Flavour } from '@schemas/wrapper';
import { FLAVOUR_COLORS, PAPER_COLORS } from '@styles/artworkColors';
import { RADIUS, SPACING } from '@styles/spacing';

import { AppText } from './AppText';

interface TagLabelProps {
  tag: string;
  flavour: Flavour;
  variant?: 'tagLarge' | 'tagMedium' | 'tagSmall';
  /** False inside artwork of a fixed size. */
  allowFontScaling?: boolean;
  style?: ViewProps['style'];
}

/** The paper label on the back of a wrapper. */
export function TagLabel({
  tag,
  flavour,
  variant = 'tagMedium',
  allowFontScaling = true,
  style,
}: TagLabelProps): ReactElement {
  return (
    <View style={[styles.label, { borderColor: FLAVOUR_COLORS[flavour].fill }, style]}>
      <AppText variant={variant} isCentered allowFontScaling={allowFontScaling} style={styles.text}>
        {tag}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    backgroundColor: PAPER_COLORS.background,
    boxShadow: `0 2px 3px ${PAPER_COLORS.shadow}26`,
  },
  text: { color: PAPER_COLORS.text },
});
