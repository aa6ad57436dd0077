import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePressDelay } from '@hooks/usePressDelay';

/** Covers its parent and receives every press for a short time after `contentKey` changes. */
export function PressBlocker({ contentKey }: { contentKey: unknown }): ReactElement | null {
  const isPressDelayed = usePressDelay(contentKey);
  return isPressDelayed ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
