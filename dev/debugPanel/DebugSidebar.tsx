import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DebugConnection } from '../debug/debugConnection';
import { DebugControls } from './DebugControls';
import { DebugPanelToggle } from './DebugPanelToggle';
import { DEBUG_COLORS, debugStyles } from './debugStyles';

/** The debug panel of a desktop window: a column beside the app. */
export function DebugSidebar({ connection }: { connection: DebugConnection }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={[styles.column, isOpen && styles.openColumn]}>
      <View style={[styles.panel, isOpen ? styles.openPanel : styles.closedPanel]}>
        <DebugPanelToggle isOpen={isOpen} minHeight={44} onChange={setIsOpen} />
        {isOpen && (
          <ScrollView contentContainerStyle={debugStyles.panelContent}>
            <DebugControls connection={connection} />
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'stretch', alignItems: 'flex-end' },
  openColumn: { minWidth: 260 },
  panel: { borderRadius: 12, overflow: 'hidden', backgroundColor: DEBUG_COLORS.background },
  openPanel: { flexShrink: 1, width: '100%', maxWidth: 420 },
  closedPanel: { width: 124 },
});
