import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getWeekCountAnswer } from '@domain/weekCountSnapshot';
import { useServices } from '@hooks/useServices';
import { useSetting } from '@hooks/useSetting';

import { useWeekCountSnapshotReader } from './useWeekCountSnapshotReader';

/** Connects the voice assistant. A request made before onboarding waits for it to complete. */
export function useVoiceActions(): void {
  const { clock, voiceAssistant } = useServices();
  const navigation = useNavigation();
  const isOnboarded = useSetting('onboarded');
  const readSnapshot = useWeekCountSnapshotReader();
  const hasPendingRequest = useRef(false);

  const openRequestedForm = useEffectEvent(() => {
    if (!hasPendingRequest.current || !isOnboarded) {
      return;
    }
    hasPendingRequest.current = false;
    // An open form stays as it is: navigating to it would clear the `wrapperId` of an edit.
    if (navigation.getState()?.routes.at(-1)?.name !== 'WrapperForm') {
      navigation.navigate('WrapperForm');
    }
  });

  useEffect(() => openRequestedForm(), [isOnboarded]);

  useEffect(
    () =>
      voiceAssistant.connect({
        layWrapper() {
          hasPendingRequest.current = true;
          openRequestedForm();
        },
        wrappersThisWeek: () => getWeekCountAnswer(readSnapshot(), clock.getLocalDateTime().day),
      }),
    [clock, readSnapshot, voiceAssistant]
  );
}
