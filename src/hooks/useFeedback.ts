import type { HapticType } from '@services/haptics';
import type { SoundName } from '@services/sounds';

import { useServices } from './useServices';
import { useSetting } from './useSetting';

interface Feedback {
  haptic?: HapticType;
  sound?: SoundName;
}

const FEEDBACK_BY_EVENT = {
  selectionChanged: { haptic: 'selection' },
  wrapperCreated: { haptic: 'light', sound: 'crinkle' },
  wrapperFlipped: { haptic: 'selection' },
  wrapperDropped: { haptic: 'light' },
  actionRejected: { haptic: 'warning' },
  dayExpanded: { sound: 'rustle' },
  dragThresholdReached: { haptic: 'medium' },
  packCreated: { haptic: 'success', sound: 'crinkle' },
  deviceShaken: { haptic: 'medium', sound: 'shake' },
  pauseHeld: { haptic: 'success' },
} satisfies Record<string, Feedback>;

export type FeedbackEvent = keyof typeof FEEDBACK_BY_EVENT;

/** Returns the function that plays an event's haptic and sound, each if its setting is on. */
export function useFeedback(): (event: FeedbackEvent) => void {
  const { haptics, sounds } = useServices();
  const areHapticsOn = useSetting('haptics');
  const areSoundsOn = useSetting('sounds');

  return event => {
    const { haptic, sound }: Feedback = FEEDBACK_BY_EVENT[event];
    if (haptic && areHapticsOn) {
      haptics.playHaptic(haptic);
    }
    if (sound && areSoundsOn) {
      sounds.playSound(sound);
    }
  };
}
