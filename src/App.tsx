import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@components/templates/ErrorBoundary';
import { ThemeProvider } from '@components/templates/ThemeProvider';
import { ToastProvider } from '@components/templates/ToastProvider';
import { JournalStoreContext } from '@hooks/useJournalStore';
import { ServicesContext } from '@hooks/useServices';
import { NavigationProvider } from '@navigation/NavigationProvider';
import { StartupGate } from '@navigation/StartupGate';
import { CrashScreen } from '@screens/CrashScreen';
import type { Services } from '@services/services';
import { createJournalStore } from '@store/journalStore';
import { i18n } from '@translations/i18n';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [journalStore] = useState(() => createJournalStore(services));

  return (
    <ServicesContext value={services}>
      <JournalStoreContext value={journalStore}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider preload={false}>
                <ToastProvider>
                  <ThemeProvider>
                    <NavigationProvider>
                      <ErrorBoundary Fallback={CrashScreen}>
                        <StartupGate />
                      </ErrorBoundary>
                    </NavigationProvider>
                  </ThemeProvider>
                </ToastProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </JournalStoreContext>
    </ServicesContext>
  );
}
