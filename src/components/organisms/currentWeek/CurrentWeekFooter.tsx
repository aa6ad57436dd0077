import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@components/atoms/AppButton';
import { CravingPauseButton } from '@components/organisms/pause/CravingPauseButton';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { layoutStyles } from '@styles/layout';
import { SPACING } from '@styles/spacing';

/** Stays on one row at large text sizes, where a second row would cover most of a small screen. */
export function CurrentWeekFooter(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.footer}>
      <View style={styles.pauseButton}>
        <CravingPauseButton />
      </View>
      <View style={layoutStyles.fill}>
        <AppButton
          isExpanded
          icon={isLargeText ? undefined : 'plus'}
          label={t('wrapperForm.createTitle')}
          onPress={() => navigation.navigate('WrapperForm')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  pauseButton: { flexDirection: 'row', maxWidth: '48%' },
});
