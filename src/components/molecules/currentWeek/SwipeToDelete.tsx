import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { projectTranslation } from '@hooks/currentWeek/projectTranslation';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { DRAG_ACTIVATION_DISTANCE, SHORT_TIMING } from '@styles/motion';
import { SCREEN_MARGIN } from '@styles/spacing';

const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
  gestureTestId: string;
  isEnabled: boolean;
  /** Resolves to false if the row must slide back. */
  onDelete: () => Promise<boolean>;
}

export function SwipeToDelete({
  gestureTestId,
  isEnabled,
  onDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);

  function deleteRow(): void {
    void onDelete().then(isDeleted => {
      if (!isDeleted) {
        offset.set(withTiming(0, SHORT_TIMING));
      }
    });
  }

  const panGesture = usePanGesture({
    testID: gestureTestId,
    enabled: isEnabled,
    activeOffsetX: -DRAG_ACTIVATION_DISTANCE,
    failOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const shouldDelete =
        !canceled && projectTranslation(translationX, velocityX) < -DELETE_DISTANCE;
      offset.set(
        withTiming(shouldDelete ? -width : 0, SHORT_TIMING, () => {
          if (shouldDelete) {
            scheduleOnRN(deleteRow);
          }
        })
      );
    },
  });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({ width: -offset.get() }));

  return (
    <GestureDetector gesture={panGesture}>
      <View testID='swipe-area' collapsable={false}>
        {isEnabled && (
          <Animated.View
            aria-hidden
            style={[styles.action, { backgroundColor: colors.primary }, actionStyle]}
          >
            <View style={[layoutStyles.row, styles.actionLabel]}>
              <AppIcon name='trash-can-outline' color='onPrimary' />
              <AppText variant='titleSmall' color='onPrimary' allowFontScaling={false}>
                {t('currentWeek.action.delete')}
              </AppText>
            </View>
          </Animated.View>
        )}
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  action: { position: 'absolute', top: 0, bottom: 0, right: 0, overflow: 'hidden' },
  actionLabel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: DELETE_DISTANCE,
    justifyContent: 'flex-end',
    paddingRight: SCREEN_MARGIN,
  },
});
