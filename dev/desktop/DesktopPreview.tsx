import { type CSSProperties, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DebugConnection } from '../debug/debugConnection';
import { DebugSidebar } from '../debugPanel/DebugSidebar';
import { DEBUG_COLORS } from '../debugPanel/debugStyles';
import { createFrameUrl, isDebugPanelEnabled } from '../environment/queryParameters';

const FRAME_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 10;
const FRAME_RADIUS = 22;
const IFRAME_STYLE: CSSProperties = {
  width: FRAME_SIZE.width,
  height: '100%',
  border: 'none',
  borderRadius: FRAME_RADIUS,
};

/** Embeds this page in an iframe, so that the app gets a phone's dimensions and coordinates. */
export function DesktopPreview(): ReactElement {
  const [connection, setConnection] = useState<DebugConnection | null>(null);

  useEffect(() => {
    window.onDebugConnection = frameConnection => {
      globalThis.debugController = frameConnection.controller;
      setConnection(frameConnection);
    };
  }, []);

  return (
    <View style={styles.page}>
      <View style={styles.spacer} />
      <View style={styles.bezel}>
        <iframe title='Crinkle' src={createFrameUrl()} style={IFRAME_STYLE} />
      </View>
      {connection && isDebugPanelEnabled() ? (
        <DebugSidebar connection={connection} />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
    padding: 16,
    backgroundColor: DEBUG_COLORS.desktop,
  },
  spacer: { flex: 1 },
  bezel: {
    height: '100%',
    maxHeight: FRAME_SIZE.height + 2 * BEZEL_WIDTH,
    padding: BEZEL_WIDTH,
    borderRadius: FRAME_RADIUS + BEZEL_WIDTH,
    backgroundColor: DEBUG_COLORS.background,
    boxShadow: `0 12px 40px ${DEBUG_COLORS.shadow}`,
  },
});
