import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useIsShortScreen } from '@hooks/useIsShortScreen';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';

import { ScreenTemplate } from './ScreenTemplate';

const MIN_DIAL_SIZE = 176;
const MAX_DIAL_SIZE = 340;

interface PauseTemplateProps {
  renderDial: (size: number) => ReactNode;
  title: string;
  body: string;
  footer?: ReactNode;
}

/** Keeps the dial and the text in the same position in every state of the pause screen. */
export function PauseTemplate({
  renderDial,
  title,
  body,
  footer,
  children,
}: PropsWithChildren<PauseTemplateProps>): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const preferredSize = Math.max(height * (isLargeText ? 0.28 : 0.37), MIN_DIAL_SIZE);
  const dialSize = Math.round(Math.min(preferredSize, width - 2 * SCREEN_MARGIN, MAX_DIAL_SIZE));
  useAnnouncement(title);

  return (
    <ScreenTemplate header={<ScreenHeader title={t('pause.title')} />} footer={footer}>
      <View style={[styles.content, !isShortScreen && !isLargeText && styles.tallContent]}>
        {renderDial(dialSize)}
        <View style={styles.text}>
          <AppText
            role='heading'
            variant={isShortScreen ? 'headlineSmall' : 'headlineMedium'}
            isCentered
          >
            {title}
          </AppText>
          <AppText variant='bodyLarge' color='onSurfaceVariant' isCentered>
            {body}
          </AppText>
        </View>
        {children}
      </View>
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.md },
  tallContent: { gap: SPACING.xxxl, paddingTop: '14%' },
  text: { maxWidth: 340, gap: SPACING.xs },
});
