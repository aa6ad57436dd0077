import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@hooks/useAnnouncement';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, RADIUS, SPACING } from '@styles/spacing';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** A result or failure that stays beside its control, where a toast would be covered. */
export function InlineMessage({ message }: { message: string }): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(message);

  return (
    <View
      accessible
      role='alert'
      style={[layoutStyles.row, styles.box, { backgroundColor: colors.errorContainer }]}
    >
      <AppIcon name='information-outline' size={ICON_SIZE.md} color='onErrorContainer' />
      <AppText variant='bodyMedium' color='onErrorContainer' style={layoutStyles.shrink}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACING.md, borderRadius: RADIUS.md },
});
