import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@components/atoms/SectionLabel';
import { SwatchOption } from '@components/molecules/SwatchOption';
import { SPACING } from '@styles/spacing';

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
        {options.map(({ value, name, swatch }) => (
          <SwatchOption
            key={value}
            name={name}
            width={`${100 / options.length}%`}
            isSelected={value === selectedValue}
            onSelect={() => onSelect(value)}
          >
            {swatch}
          </SwatchOption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
  group: { flexDirection: 'row' },
});
