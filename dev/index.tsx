import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@src/App';

import { useDebugState } from './debug/debugState';
import { DebugPanel } from './debugPanel/DebugPanel';
import { DesktopPreview } from './desktop/DesktopPreview';
import { detectDesktopWindow } from './desktop/detectDesktopWindow';
import { AuthenticationPrompt } from './standIns/AuthenticationPrompt';
import { ShareSheet } from './standIns/ShareSheet';
import { type DevelopmentSession, startDevelopmentSession } from './startDevelopmentSession';

function DevelopmentRoot(): ReactElement | null {
  const [session, setSession] = useState<DevelopmentSession | null>(null);
  const launchId = useDebugState(state => state.launchId);

  useEffect(() => {
    void startDevelopmentSession().then(setSession);
  }, []);

  if (!session) {
    return null;
  }
  return (
    <SafeAreaProvider>
      <View testID='app-container' style={styles.appContainer}>
        {launchId !== null && <App key={launchId} services={session.services} />}
      </View>
      {session.isDebugPanelVisible && <DebugPanel connection={session.connection} />}
      <ShareSheet />
      <AuthenticationPrompt />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  appContainer: { flex: 1, overflow: 'hidden' },
});

registerRootComponent(detectDesktopWindow() ? DesktopPreview : DevelopmentRoot);
