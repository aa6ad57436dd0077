import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import { buildStorageEntries } from '@dev/sampleJournals/journalBuilder';
import { JournalStoreContext } from '@hooks/useJournalStore';
import { ServicesContext } from '@hooks/useServices';
import { useVoiceActions } from '@hooks/voice/useVoiceActions';
import type { RootStackParams } from '@navigation/routes';
import { createJournalStore } from '@store/journalStore';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { i18n } from '@translations/i18n';

const Stack = createNativeStackNavigator<RootStackParams>();

function EmptyScreen() {
  return <View />;
}

function Navigator() {
  useVoiceActions();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name='CurrentWeek' component={EmptyScreen} />
      <Stack.Screen name='Insights' component={EmptyScreen} />
      <Stack.Screen name='WrapperForm' component={EmptyScreen} />
    </Stack.Navigator>
  );
}

/** Returns the routes after a "Lay a wrapper" request made while `topRoute` has the focus. */
async function requestLayWrapperFrom(topRoute: { name: string; params?: object }) {
  const services = createFakeServices({ storageEntries: buildStorageEntries({}) });
  const store = createJournalStore(services);
  await store.getState().loadJournal();
  const navigationRef = createNavigationContainerRef();
  const initialState = { routes: [{ name: 'CurrentWeek' }, topRoute] };
  await render(
    <ServicesContext value={services}>
      <JournalStoreContext value={store}>
        <I18nextProvider i18n={i18n}>
          <NavigationContainer ref={navigationRef} initialState={initialState}>
            <Navigator />
          </NavigationContainer>
        </I18nextProvider>
      </JournalStoreContext>
    </ServicesContext>
  );
  await act(() => services.voiceAssistant.requestLayWrapper());
  return navigationRef.getRootState()?.routes;
}

test('the form opens above another screen, which stays mounted', async () => {
  expect(await requestLayWrapperFrom({ name: 'Insights' })).toMatchObject([
    { name: 'CurrentWeek' },
    { name: 'Insights' },
    { name: 'WrapperForm' },
  ]);
});

test('a form that edits a wrapper keeps its wrapperId', async () => {
  const editRoute = { name: 'WrapperForm', params: { wrapperId: 'wrapper-1' } };

  expect(await requestLayWrapperFrom(editRoute)).toMatchObject([
    { name: 'CurrentWeek' },
    editRoute,
  ]);
});
