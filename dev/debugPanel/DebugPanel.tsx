import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { DebugController } from '../debug/createDebugController';
import { DebugControls } from './DebugControls';
import { DEBUG_COLORS, debugStyles } from './debugStyles';

/** A strip below the app. Open or closed, it takes its own layout space and covers nothing. */
export function DebugPanel({ controller }: { controller: DebugController }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { height } = useWindowDimensions();
  return (
    <SafeAreaView edges={['bottom']} style={styles.panel}>
      <Pressable
        role='button'
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.strip}
      >
        <Text style={debugStyles.text}>{isOpen ? 'Close debug panel' : 'Debug panel'}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={{ height: height * 0.35 }} contentContainerStyle={styles.content}>
          <DebugControls controller={controller} />
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: DEBUG_COLORS.background },
  strip: { alignItems: 'center', justifyContent: 'center', minHeight: 24 },
  content: { gap: 12, padding: 12 },
});
