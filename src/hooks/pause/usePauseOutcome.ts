import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFeedback } from '@hooks/useFeedback';
import { useToast } from '@hooks/useToast';
import type { ScreenProps } from '@navigation/routes';
import type { CravingPause, EndedPauseOutcome } from '@schemas/cravingPause';

import { useCravingPause } from './useCravingPause';

interface PauseOutcome {
  /** The running pause. It stays set after the pause has ended, while its screen closes. */
  displayedPause: CravingPause | null;
  isHeld: boolean;
  saveOutcome: (outcome: EndedPauseOutcome) => void;
}

/** Ends the running pause, then shows the result or leaves the pause screen. */
export function usePauseOutcome(): PauseOutcome {
  const navigation = useNavigation<ScreenProps<'CravingPause'>['navigation']>();
  const playFeedback = useFeedback();
  const { showFailure } = useToast();
  const { runningPause, finishPause } = useCravingPause();
  const [endedPause, setEndedPause] = useState<CravingPause | null>(null);
  const [isHeld, setIsHeld] = useState(false);

  const { runAction: saveOutcome } = useAsyncAction(async (outcome: EndedPauseOutcome) => {
    if (!runningPause) {
      return;
    }
    setEndedPause(runningPause);
    const result = await finishPause(outcome);
    if (!result.ok) {
      showFailure(result.reason);
    } else if (outcome === 'held') {
      playFeedback('pauseHeld');
      setIsHeld(true);
    } else if (navigation.isFocused()) {
      if (outcome === 'gaveIn') {
        navigation.replace('WrapperForm');
      } else {
        navigation.goBack();
      }
    }
  });

  return { displayedPause: runningPause ?? endedPause, isHeld, saveOutcome };
}
