import {
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Divider } from 'react-native-paper';

import { AppText } from '@components/atoms/AppText';
import { ButtonRow } from '@components/atoms/ButtonRow';
import { InlineMessage } from '@components/atoms/InlineMessage';
import { ModalPortal } from '@components/templates/ModalHost';
import { useIsContentLocked } from '@hooks/journalData/useIsContentLocked';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { usePressDelay } from '@hooks/usePressDelay';
import { useScrollOverflow } from '@hooks/useScrollOverflow';
import { useToast } from '@hooks/useToast';
import { layoutStyles } from '@styles/layout';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';

export interface AppDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Shown inside the dialog, because the backdrop covers toasts. */
  errorMessage?: string | null;
  /** Compact `AppButton`s, the main one last. */
  actions?: ReactNode;
  /** Omit it for a dialog that the backdrop and the back button cannot close. */
  onDismiss?: () => void;
}

export function AppDialog({
  isVisible,
  title,
  message,
  errorMessage,
  actions,
  onDismiss,
  children,
}: PropsWithChildren<AppDialogProps>): ReactElement {
  const { hasOverflow, scrollViewProps } = useScrollOverflow();
  // A dialog that opens under the lock would take Android's back button before the lock does.
  const isContentLocked = useIsContentLocked();
  const isDismissable = onDismiss !== undefined && !isContentLocked;
  const visibleTitle = isVisible ? title : null;
  const isPressDelayed = usePressDelay(visibleTitle);
  const hideToast = useEffectEvent(useToast().hideToast);
  useAnnouncement(visibleTitle);

  useEffect(() => {
    if (isVisible) {
      hideToast();
    }
  }, [isVisible]);

  return (
    <ModalPortal isVisible={isVisible}>
      <Dialog
        visible={isVisible}
        dismissable={isDismissable && !isPressDelayed}
        dismissableBackButton={isDismissable}
        onDismiss={onDismiss}
        style={styles.dialog}
      >
        <View
          role='dialog'
          aria-label={title}
          style={[layoutStyles.shrink, isPressDelayed && layoutStyles.inert]}
        >
          <ScrollView
            persistentScrollbar
            {...scrollViewProps}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <AppText role='heading' variant='headlineSmall'>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText variant='bodyLarge' color='onSurfaceVariant'>
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
          <Divider bold style={!hasOverflow && styles.hiddenDivider} />
          <View style={styles.footer}>
            {typeof errorMessage === 'string' && <InlineMessage message={errorMessage} />}
            <ButtonRow>{actions}</ButtonRow>
          </View>
        </View>
      </Dialog>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  // On iOS, Paper gives `flexShrink` to the dialog's outer view and `maxHeight` to its inner one.
  dialog: {
    flexShrink: 1,
    maxHeight: '100%',
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: SPACING.lg,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.md },
  hiddenDivider: { opacity: 0 },
  footer: {
    gap: SPACING.md,
    marginHorizontal: SPACING.xl,
    marginBottom: SPACING.xl,
    paddingTop: SPACING.sm,
  },
});
