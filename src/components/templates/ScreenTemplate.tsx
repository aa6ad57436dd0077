import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from '@components/molecules/ToastOutlet';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';

interface ScreenTemplateProps {
  header?: ReactNode;
  /** The screen's main actions. They stay above the keyboard, and toasts appear above them. */
  footer?: ReactNode;
  /** A tinted bar below the footer that extends under the system's navigation area. */
  bottomBar?: ReactNode;
  /** False when `children` scroll by themselves; they then also apply their own margins. */
  isScrollable?: boolean;
  /** True under a sheet, which then shows the toasts and holds the screen reader's focus. */
  isCovered?: boolean;
  /** False on a screen without a field, which shows while the keyboard of another one closes. */
  avoidsKeyboard?: boolean;
  scrollViewProps?: ScrollViewProps & { ref?: Ref<ScrollViewInstance> };
}

/** Handles the safe area, the keyboard, the status bar and toasts for every screen. */
export function ScreenTemplate({
  header,
  footer,
  bottomBar,
  isScrollable = true,
  isCovered = false,
  avoidsKeyboard = true,
  scrollViewProps,
  children,
}: PropsWithChildren<ScreenTemplateProps>): ReactElement {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      enabled={avoidsKeyboard}
      behavior='padding'
      // The open keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        layoutStyles.fill,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.background,
        },
      ]}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      {header}
      <View style={layoutStyles.fill}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {!isCovered && <ToastOutlet />}
      </View>
      {footer !== undefined && (
        // The shadow fades the content that scrolls under the footer.
        <View style={[styles.footer, { boxShadow: `0 -4px 6px 2px ${colors.background}` }]}>
          {footer}
        </View>
      )}
      <View
        style={[
          { paddingBottom: insets.bottom },
          bottomBar !== undefined && { backgroundColor: colors.surfaceVariant },
        ]}
      >
        {bottomBar}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
