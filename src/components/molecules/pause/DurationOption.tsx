import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@components/atoms/AppText';
import { ProgressRing } from '@components/atoms/ProgressRing';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsShortScreen } from '@hooks/useIsShortScreen';
import { PAUSE_MINUTES, type PauseMinutes } from '@schemas/cravingPause';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';

const MAX_MINUTES = Math.max(...PAUSE_MINUTES);

export function DurationOption({
  minutes,
  onPress,
}: {
  minutes: PauseMinutes;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();

  return (
    <TouchableRipple
      borderless
      role='button'
      aria-label={t('pause.choice.option', { minutes })}
      onPress={() => onPress()}
      style={[
        styles.option,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <View style={[layoutStyles.centered, styles.content]}>
        <ProgressRing size={isShortScreen ? 64 : 76} fraction={minutes / MAX_MINUTES}>
          <AppText variant='headlineMedium' maxFontSizeMultiplier={1.15}>
            {minutes}
          </AppText>
        </ProgressRing>
        <AppText variant='labelMedium' color='onSurfaceVariant' maxFontSizeMultiplier={1.5}>
          {t('pause.choice.unit')}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, borderWidth: 1, borderRadius: RADIUS.card },
  content: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
