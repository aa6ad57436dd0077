import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@components/atoms/AppButton';
import { InlineMessage } from '@components/atoms/InlineMessage';
import { useSystemSettings } from '@hooks/settings/useSystemSettings';
import { SPACING } from '@styles/spacing';

export function NotificationPermissionHint(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useSystemSettings();

  return (
    <View style={styles.hint}>
      <InlineMessage message={t('settings.reminder.permissionHint')} />
      <AppButton
        mode='text'
        isCompact
        icon='open-in-new'
        label={t('settings.reminder.openSystemSettings')}
        onPress={openSystemSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
