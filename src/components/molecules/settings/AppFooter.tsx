import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { layoutStyles } from '@styles/layout';
import { SPACING } from '@styles/spacing';

export function AppFooter({ version }: { version: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={[layoutStyles.centered, styles.footer]}>
      <WrapperArtwork shape='drop' flavour='cherry' size={48} rotationDegrees={-14} />
      <AppText variant='titleMedium'>{t('common.appName')}</AppText>
      <AppText variant='labelMedium' color='onSurfaceVariant'>
        {t('settings.version', { version })}
      </AppText>
      <AppText variant='bodySmall' color='onSurfaceVariant' isCentered>
        {t('settings.privacy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 2, paddingVertical: SPACING.sm },
});
