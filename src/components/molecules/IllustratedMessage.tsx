import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { ArtworkBackdrop } from '@components/atoms/ArtworkBackdrop';
import { layoutStyles } from '@styles/layout';
import { SPACING } from '@styles/spacing';

/** The size at which artwork fits the message's round backdrop. */
export const MESSAGE_ARTWORK_SIZE = 96;

interface IllustratedMessageProps {
  artwork: ReactNode;
  title: string;
  body: string;
}

/** An empty, error or result state. `children` are the actions below its text. */
export function IllustratedMessage({
  artwork,
  title,
  body,
  children,
}: PropsWithChildren<IllustratedMessageProps>): ReactElement {
  const backdropSize = Math.min(useWindowDimensions().height * 0.22, 168);

  return (
    <View style={[layoutStyles.centered, styles.message]}>
      <ArtworkBackdrop size={backdropSize}>{artwork}</ArtworkBackdrop>
      <AppText role='heading' variant='headlineSmall' isCentered>
        {title}
      </AppText>
      <AppText variant='bodyLarge' color='onSurfaceVariant' isCentered style={styles.body}>
        {body}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, gap: SPACING.sm, paddingVertical: SPACING.lg },
  body: { maxWidth: 320, marginBottom: SPACING.sm },
});
