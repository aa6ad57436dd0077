import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DayRange } from '@schemas/calendar';

export type RootStackParams = {
  Onboarding: undefined;
  OnboardingReplay: undefined;
  /** `createdWrapperId` is the wrapper to animate in. `restoredRange` is the range to scroll to. */
  CurrentWeek: { createdWrapperId?: string; restoredRange?: DayRange } | undefined;
  /** `wrapperId` is the wrapper to edit; without it the form creates one. */
  WrapperForm: { wrapperId: string } | undefined;
  CravingPause: undefined;
  WeekSummary: undefined;
  PackPreview: { range: DayRange };
  PackList: undefined;
  PackDetail: { packId: string };
  Insights: undefined;
  Settings: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  RouteName
>;
