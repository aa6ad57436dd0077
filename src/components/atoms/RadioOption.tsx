import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface RadioOptionProps {
  accessibilityLabel: string;
  isSelected: boolean;
  onSelect: () => void;
  style: ViewProps['style'];
  children: ReactElement;
}

/** One pressable choice inside a view with the `radiogroup` role. */
export function RadioOption({
  accessibilityLabel,
  isSelected,
  onSelect,
  style,
  children,
}: RadioOptionProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role='radio'
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={style}
    >
      {children}
    </TouchableRipple>
  );
}
