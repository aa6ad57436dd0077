import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { RadioOption } from '@components/atoms/RadioOption';
import { SelectionRing } from '@components/atoms/SelectionRing';
import { layoutStyles } from '@styles/layout';
import { RADIUS } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';

interface SwatchOptionProps {
  name: string;
  width: DimensionValue;
  isSelected: boolean;
  onSelect: () => void;
}

/** A radio option that shows the round swatch `children` above its name. */
export function SwatchOption({
  name,
  width,
  isSelected,
  onSelect,
  children,
}: PropsWithChildren<SwatchOptionProps>): ReactElement {
  return (
    <RadioOption
      accessibilityLabel={name}
      isSelected={isSelected}
      onSelect={onSelect}
      style={[styles.option, { width }]}
    >
      <View style={[layoutStyles.centered, styles.content]}>
        <SelectionRing isSelected={isSelected}>{children}</SelectionRing>
        <AppText
          variant='labelSmall'
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {name}
        </AppText>
      </View>
    </RadioOption>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: 2, borderRadius: RADIUS.md },
  content: { gap: 2 },
});
