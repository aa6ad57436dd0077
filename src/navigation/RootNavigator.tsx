import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useReducedMotion } from '@hooks/useReducedMotion';
import { useSetting } from '@hooks/useSetting';
import { CravingPauseScreen } from '@screens/CravingPauseScreen';
import { CurrentWeekScreen } from '@screens/CurrentWeekScreen';
import { InsightsScreen } from '@screens/InsightsScreen';
import { OnboardingScreen } from '@screens/OnboardingScreen';
import { PackDetailScreen } from '@screens/PackDetailScreen';
import { PackListScreen } from '@screens/PackListScreen';
import { PackPreviewScreen } from '@screens/PackPreviewScreen';
import { SettingsScreen } from '@screens/SettingsScreen';
import { WeekSummaryScreen } from '@screens/WeekSummaryScreen';
import { WrapperFormScreen } from '@screens/WrapperFormScreen';

import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

export function RootNavigator(): ReactElement {
  const isOnboarded = useSetting('onboarded');
  const isMotionReduced = useReducedMotion();

  // No screen is a native modal: on iOS it would be drawn above dialogs and the lock screen.
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name='CurrentWeek' component={CurrentWeekScreen} />
          <Stack.Screen
            name='WrapperForm'
            component={WrapperFormScreen}
            options={{ animation: isMotionReduced ? 'fade' : 'fade_from_bottom' }}
          />
          <Stack.Screen name='WeekSummary' component={WeekSummaryScreen} />
          <Stack.Screen name='PackPreview' component={PackPreviewScreen} />
          {/* A frozen FlashList measures its rows as empty and then mounts all of them. */}
          <Stack.Screen
            name='PackList'
            component={PackListScreen}
            options={{ freezeOnBlur: false }}
          />
          <Stack.Screen name='PackDetail' component={PackDetailScreen} />
          <Stack.Screen name='CravingPause' component={CravingPauseScreen} />
          <Stack.Screen name='Insights' component={InsightsScreen} />
          <Stack.Screen name='Settings' component={SettingsScreen} />
          <Stack.Screen name='OnboardingReplay' component={OnboardingScreen} />
        </>
      ) : (
        <Stack.Screen name='Onboarding' component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
