import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { SPACING } from '@styles/spacing';

export function ChartCaption({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <AppText role='heading' variant='headlineSmall' isCentered>
        {title}
      </AppText>
      <AppText variant='bodyLarge' color='onSurfaceVariant' isCentered>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: 320,
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
