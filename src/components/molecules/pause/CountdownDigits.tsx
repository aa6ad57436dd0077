import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { useRemainingSeconds } from '@hooks/pause/usePauseCountdown';
import type { CravingPause } from '@schemas/cravingPause';
import { layoutStyles } from '@styles/layout';
import { formatCountdown } from '@translations/formatCountdown';

/** The text is sized by `dialSize`, not by the system's text size, so that it stays on the dial. */
export function CountdownDigits({
  pause,
  dialSize,
}: {
  pause: CravingPause;
  dialSize: number;
}): ReactElement {
  const { t } = useTranslation();
  const { minutes } = pause;
  const time = formatCountdown(useRemainingSeconds(pause));
  const fontSize = Math.round(dialSize * 0.19);

  return (
    <View
      accessible
      role='timer'
      aria-label={t('pause.running.timerLabel', { time, minutes })}
      style={layoutStyles.centered}
    >
      <AppText
        variant='displayLarge'
        allowFontScaling={false}
        style={[styles.digits, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {time}
      </AppText>
      <AppText variant='labelMedium' color='onSurfaceVariant' maxFontSizeMultiplier={1.15}>
        {t('pause.running.total', { minutes })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
