import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { debugStyles } from './debugStyles';

interface DebugSectionProps {
  title: string;
  status?: string;
  children?: ReactNode;
}

export function DebugSection({ title, status, children }: DebugSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role='heading' style={debugStyles.heading}>
        {title}
      </Text>
      {status ? <Text style={debugStyles.text}>{status}</Text> : null}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
