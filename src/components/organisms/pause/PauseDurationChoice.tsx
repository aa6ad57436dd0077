import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HourglassArtwork } from '@components/atoms/artwork/HourglassArtwork';
import { DurationOption } from '@components/molecules/pause/DurationOption';
import { PauseDial } from '@components/molecules/pause/PauseDial';
import { PauseTemplate } from '@components/templates/PauseTemplate';
import { useCravingPause } from '@hooks/pause/useCravingPause';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFeedback } from '@hooks/useFeedback';
import { useToast } from '@hooks/useToast';
import { PAUSE_MINUTES, type PauseMinutes } from '@schemas/cravingPause';
import { SPACING } from '@styles/spacing';

export function PauseDurationChoice(): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const { showFailure } = useToast();
  const { startPause } = useCravingPause();

  const { runAction: chooseDuration } = useAsyncAction(async (minutes: PauseMinutes) => {
    const result = await startPause(minutes);
    if (result.ok) {
      playFeedback('selectionChanged');
    } else {
      showFailure(result.reason);
    }
  });

  return (
    <PauseTemplate
      title={t('pause.choice.title')}
      body={t('pause.choice.body')}
      renderDial={size => (
        <PauseDial size={size}>
          <HourglassArtwork size={size * 0.42} />
        </PauseDial>
      )}
    >
      <View style={styles.options}>
        {PAUSE_MINUTES.map(minutes => (
          <DurationOption key={minutes} minutes={minutes} onPress={() => chooseDuration(minutes)} />
        ))}
      </View>
    </PauseTemplate>
  );
}

const styles = StyleSheet.create({
  options: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.sm },
});
