import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { ButtonRow } from '@components/atoms/ButtonRow';
import { CountdownDigits } from '@components/molecules/pause/CountdownDigits';
import { CountdownRing } from '@components/molecules/pause/CountdownRing';
import { PauseDial } from '@components/molecules/pause/PauseDial';
import { PauseTemplate } from '@components/templates/PauseTemplate';
import { useIsPauseExpired } from '@hooks/pause/usePauseCountdown';
import type { CravingPause, EndedPauseOutcome } from '@schemas/cravingPause';

interface PauseCountdownProps {
  pause: CravingPause;
  onFinish: (outcome: EndedPauseOutcome) => void;
}

export function PauseCountdown({ pause, onFinish }: PauseCountdownProps): ReactElement {
  const { t } = useTranslation();
  const isExpired = useIsPauseExpired(pause);

  // "I held" is added above the other buttons, so none of them moves under a pointer.
  return (
    <PauseTemplate
      title={t(isExpired ? 'pause.finished.title' : 'pause.running.title')}
      body={
        isExpired ? t('pause.finished.body', { minutes: pause.minutes }) : t('pause.running.body')
      }
      renderDial={size => (
        <PauseDial size={size} overlay={<CountdownRing pause={pause} size={size} />}>
          <CountdownDigits pause={pause} dialSize={size} />
        </PauseDial>
      )}
      footer={
        <>
          {isExpired && (
            <AppButton label={t('pause.outcome.held')} onPress={() => onFinish('held')} />
          )}
          <ButtonRow>
            <AppButton
              mode='text'
              label={t(isExpired ? 'pause.finished.dismiss' : 'pause.outcome.abandoned')}
              onPress={() => onFinish('abandoned')}
            />
            <AppButton
              mode='tonal'
              isExpanded
              label={t('pause.outcome.gaveIn')}
              onPress={() => onFinish('gaveIn')}
            />
          </ButtonRow>
        </>
      }
    />
  );
}
