import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@components/atoms/AppButton';
import { HourglassArtwork } from '@components/atoms/artwork/HourglassArtwork';
import { AppDialog } from '@components/dialogs/AppDialog';
import { PauseDial } from '@components/molecules/pause/PauseDial';
import { useUnconfirmedPause } from '@hooks/pause/useUnconfirmedPause';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFeedback } from '@hooks/useFeedback';
import { useToast } from '@hooks/useToast';
import type { ActionFailureReason } from '@store/actionResult';
import { layoutStyles } from '@styles/layout';

/** Asks once for the outcome of a pause that expired while the process was not running. */
export function UnconfirmedPauseDialog(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playFeedback = useFeedback();
  const { showToast } = useToast();
  const { hasUnconfirmedPause, correctPauseOutcome, dismissUnconfirmedPause } =
    useUnconfirmedPause();
  const [failureReason, setFailureReason] = useState<ActionFailureReason | null>(null);

  const { runAction: saveOutcome } = useAsyncAction(async (outcome: 'held' | 'gaveIn') => {
    // The buttons stay pressable while the dialog fades out.
    if (!hasUnconfirmedPause) {
      return;
    }
    setFailureReason(null);
    const result = await correctPauseOutcome(outcome);
    if (!result.ok) {
      setFailureReason(result.reason);
    } else if (outcome === 'held') {
      playFeedback('pauseHeld');
      showToast({ message: t('pause.unconfirmed.heldToast') });
    } else {
      navigation.navigate('WrapperForm');
    }
  });

  return (
    <AppDialog
      isVisible={hasUnconfirmedPause}
      title={t('pause.unconfirmed.title')}
      message={t('pause.unconfirmed.message')}
      errorMessage={failureReason && t(`failure.${failureReason}`)}
      onDismiss={dismissUnconfirmedPause}
      actions={
        <>
          <AppButton
            mode='text'
            isCompact
            label={t('pause.unconfirmed.dismiss')}
            onPress={dismissUnconfirmedPause}
          />
          <AppButton
            mode='tonal'
            isCompact
            label={t('pause.outcome.gaveIn')}
            onPress={() => saveOutcome('gaveIn')}
          />
          <AppButton
            isCompact
            label={t('pause.outcome.held')}
            onPress={() => saveOutcome('held')}
          />
        </>
      }
    >
      <View style={layoutStyles.centered}>
        <PauseDial size={148}>
          <HourglassArtwork size={64} />
        </PauseDial>
      </View>
    </AppDialog>
  );
}
