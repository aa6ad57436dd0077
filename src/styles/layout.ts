import { StyleSheet, type ViewStyle } from 'react-native';

import { SPACING } from './spacing';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

/** For a footer: fades the content that scrolls under it into `backgroundColor`. */
export function createTopEdgeFade(backgroundColor: string): ViewStyle {
  return { boxShadow: `0 -4px 6px 2px ${backgroundColor}` };
}
