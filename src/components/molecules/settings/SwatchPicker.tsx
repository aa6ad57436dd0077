import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { RadioOption } from '@components/atoms/RadioOption';
import { SectionLabel } from '@components/atoms/SectionLabel';
import { SelectionRing } from '@components/atoms/SelectionRing';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';

interface SwatchPickerProps<Value extends string> {
  label: string;
  options: { value: Value; name: string; swatch: ReactElement }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** One row of round, named swatches. */
export function SwatchPicker<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SwatchPickerProps<Value>): ReactElement {
  return (
    <View style={styles.column}>
      <SectionLabel text={label} />
      <View role='radiogroup' aria-label={label} style={styles.group}>
        {options.map(({ value, name, swatch }) => {
          const isSelected = value === selectedValue;
          return (
            <RadioOption
              key={value}
              accessibilityLabel={name}
              isSelected={isSelected}
              onSelect={() => onSelect(value)}
              style={styles.option}
            >
              <View style={[layoutStyles.centered, styles.column]}>
                <SelectionRing isSelected={isSelected}>{swatch}</SelectionRing>
                <AppText
                  variant='labelMedium'
                  color={isSelected ? 'primary' : 'onSurfaceVariant'}
                  maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                >
                  {name}
                </AppText>
              </View>
            </RadioOption>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
  group: { flexDirection: 'row' },
  option: { flex: 1, paddingVertical: SPACING.xs, borderRadius: RADIUS.md },
});
