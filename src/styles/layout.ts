import { StyleSheet } from 'react-native';

import { SPACING } from './spacing';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
