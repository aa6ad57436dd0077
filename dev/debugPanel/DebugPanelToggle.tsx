import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { debugStyles } from './debugStyles';

interface DebugPanelToggleProps {
  isOpen: boolean;
  minHeight: number;
  onChange: (isOpen: boolean) => void;
}

export function DebugPanelToggle({
  isOpen,
  minHeight,
  onChange,
}: DebugPanelToggleProps): ReactElement {
  return (
    <Pressable
      role='button'
      aria-expanded={isOpen}
      onPress={() => onChange(!isOpen)}
      style={[styles.toggle, { minHeight }]}
    >
      <Text style={debugStyles.text}>{isOpen ? 'Close debug panel' : 'Debug panel'}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', justifyContent: 'center' },
});
