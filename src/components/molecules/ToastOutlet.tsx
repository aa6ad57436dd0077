import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { AppText } from '@components/atoms/AppText';
import { useRequiredContext } from '@hooks/useRequiredContext';
import { SetToastContext, VisibleToastContext } from '@hooks/useToast';
import { MIN_TOUCH_TARGET, RADIUS, SCREEN_MARGIN } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';

/** Draws the current toast at the bottom of its parent, if its screen has the focus. */
export function ToastOutlet(): ReactElement | null {
  const toast = use(VisibleToastContext);
  const setToast = useRequiredContext(SetToastContext, 'SetToastContext');
  const isFocused = useIsFocused();

  if (!toast || !isFocused) {
    return null;
  }

  return (
    <Snackbar
      visible
      // ToastProvider owns the timeout and the announcement, which outlive a change of screen.
      duration={Infinity}
      accessibilityLiveRegion='none'
      onDismiss={() => setToast(null)}
      action={
        toast.action && {
          ...toast.action,
          contentStyle: styles.action,
          maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
        }
      }
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <View accessible role='alert'>
        <AppText
          variant='bodyMedium'
          color='inverseOnSurface'
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {toast.message}
        </AppText>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0 },
  snackbar: { marginHorizontal: SCREEN_MARGIN, borderRadius: RADIUS.md },
  action: { minHeight: MIN_TOUCH_TARGET },
});
