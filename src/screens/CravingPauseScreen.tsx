import type { ReactElement } from 'react';

import { PauseCountdown } from '@components/organisms/pause/PauseCountdown';
import { PauseDurationChoice } from '@components/organisms/pause/PauseDurationChoice';
import { PauseHeldResult } from '@components/organisms/pause/PauseHeldResult';
import { usePauseOutcome } from '@hooks/pause/usePauseOutcome';
import type { ScreenProps } from '@navigation/routes';

export function CravingPauseScreen({ navigation }: ScreenProps<'CravingPause'>): ReactElement {
  const { displayedPause, isHeld, saveOutcome } = usePauseOutcome();

  if (isHeld) {
    return <PauseHeldResult onClose={() => navigation.popTo('CurrentWeek')} />;
  }
  return displayedPause ? (
    <PauseCountdown pause={displayedPause} onFinish={saveOutcome} />
  ) : (
    <PauseDurationChoice />
  );
}
