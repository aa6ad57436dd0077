import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { DEBUG_COLORS, debugStyles } from './debugStyles';

interface DebugButtonProps {
  label: string;
  /** Makes the button a toggle with this value. */
  isChecked?: boolean;
  onPress: () => unknown;
}

export function DebugButton({ label, isChecked, onPress }: DebugButtonProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isChecked && styles.checked,
        pressed && styles.pressed,
      ]}
    >
      <Text style={debugStyles.text}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: 6,
    backgroundColor: DEBUG_COLORS.button,
  },
  checked: { backgroundColor: DEBUG_COLORS.selectedButton },
  pressed: { opacity: 0.6 },
});
