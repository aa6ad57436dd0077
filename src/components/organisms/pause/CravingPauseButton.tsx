import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, type AppButtonProps } from '@components/atoms/AppButton';
import { useCravingPause } from '@hooks/pause/useCravingPause';
import { useRemainingSeconds } from '@hooks/pause/usePauseCountdown';
import { useIsNarrowScreen } from '@hooks/useIsNarrowScreen';
import type { CravingPause } from '@schemas/cravingPause';
import { formatCountdown } from '@translations/formatCountdown';

import { UnconfirmedPauseDialog } from './UnconfirmedPauseDialog';

/** The entry to the pause screen. It also raises the question about an unconfirmed pause. */
export function CravingPauseButton(): ReactElement {
  const { t } = useTranslation();
  const { runningPause } = useCravingPause();

  return (
    <>
      {runningPause ? (
        <CountdownButton key={runningPause.id} pause={runningPause} />
      ) : (
        <PauseScreenButton label={t('pause.entry.idle')} />
      )}
      <UnconfirmedPauseDialog />
    </>
  );
}

function CountdownButton({ pause }: { pause: CravingPause }): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(pause);
  const time = formatCountdown(remainingSeconds);

  return remainingSeconds > 0 ? (
    <PauseScreenButton
      label={time}
      accessibilityLabel={t('pause.entry.running', { time })}
      icon='timer-sand'
    />
  ) : (
    <PauseScreenButton
      label={t('pause.entry.finished')}
      accessibilityLabel={t('pause.entry.finishedLabel')}
    />
  );
}

function PauseScreenButton(
  props: Pick<AppButtonProps, 'label' | 'accessibilityLabel' | 'icon'>
): ReactElement {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <AppButton
      mode='tonal'
      icon={isNarrowScreen ? undefined : 'timer-sand-empty'}
      isCompact={isNarrowScreen}
      onPress={() => navigation.navigate('CravingPause')}
      {...props}
    />
  );
}
