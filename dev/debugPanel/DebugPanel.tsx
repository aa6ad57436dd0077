import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { DebugConnection } from '../debug/debugConnection';
import { DebugControls } from './DebugControls';
import { DebugPanelToggle } from './DebugPanelToggle';
import { DEBUG_COLORS, debugStyles } from './debugStyles';

/** A strip below the app. Open or closed, it takes its own layout space and covers nothing. */
export function DebugPanel({ connection }: { connection: DebugConnection }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { height } = useWindowDimensions();
  return (
    <SafeAreaView edges={['bottom']} style={styles.panel}>
      <DebugPanelToggle isOpen={isOpen} minHeight={24} onChange={setIsOpen} />
      {isOpen && (
        <ScrollView
          style={{ height: height * 0.35 }}
          contentContainerStyle={debugStyles.panelContent}
        >
          <DebugControls connection={connection} />
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: DEBUG_COLORS.background },
});
