import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@components/atoms/AppText';
import { useAppTheme } from '@hooks/useAppTheme';
import { useFeedback } from '@hooks/useFeedback';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { BOUNCY_SPRING, DRAG_ACTIVATION_DISTANCE } from '@styles/motion';
import { MIN_TOUCH_TARGET, SPACING } from '@styles/spacing';

/** The pointer's downward distance that activates the handle on release. */
const ACTIVATION_DISTANCE = 96;
/** The handle approaches this distance however far the pointer moves. */
const MAX_STRETCH = 180;
/** Reaches the top of the screen at full stretch. */
const LINE_LENGTH = 320;
const KNOB_SIZE = 40;
const KNOB_CENTER = KNOB_SIZE / 2;
const KNOB_HOLES = [-3.5, 3.5].flatMap(x => [-3.5, 3.5].map(y => ({ x, y })));

/** A button on a line that hangs from the top of the screen. A pull or a tap activates it. */
export function PackDragHandle({ onActivate }: { onActivate: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const playFeedback = useFeedback();
  const isMotionReduced = useReducedMotion();
  const stretch = useSharedValue(0);
  const isPastThreshold = useSharedValue(false);

  const panGesture = usePanGesture({
    testID: 'pack-drag-handle-pan',
    minDistance: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      const distance = Math.max(0, translationY);
      stretch.set(MAX_STRETCH * (1 - Math.exp(-distance / MAX_STRETCH)));
      if (distance >= ACTIVATION_DISTANCE && !isPastThreshold.get()) {
        scheduleOnRN(playFeedback, 'dragThresholdReached');
      }
      isPastThreshold.set(distance >= ACTIVATION_DISTANCE);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (isPastThreshold.get() && !canceled) {
        scheduleOnRN(onActivate);
      }
      isPastThreshold.set(false);
      stretch.set(isMotionReduced ? 0 : withSpring(0, BOUNCY_SPRING));
    },
  });

  const stretchStyle = useAnimatedStyle(() => ({ transform: [{ translateY: stretch.get() }] }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(stretch.get()) / ACTIVATION_DISTANCE, 0.6),
  }));
  const readyStyle = useAnimatedStyle(() => ({ opacity: isPastThreshold.get() ? 1 : 0 }));

  return (
    <GestureDetector gesture={panGesture}>
      <Pressable
        role='button'
        aria-label={t('currentWeek.pack.dragHandle')}
        onPress={() => onActivate()}
        style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
      >
        <Animated.View style={[styles.label, labelStyle]}>
          <AppText
            variant='tagMedium'
            color='primary'
            maxFontSizeMultiplier={1.2}
            style={styles.text}
          >
            {t('currentWeek.pack.dragHandle')}
          </AppText>
        </Animated.View>
        <Animated.View testID='pack-drag-handle-knob' style={[styles.knob, stretchStyle]}>
          <Animated.View style={[styles.halo, { borderColor: colors.primary }, readyStyle]} />
          <View style={styles.line}>
            <Svg aria-hidden width={4} height={LINE_LENGTH}>
              <G strokeWidth={3}>
                <Line x1={2} x2={2} y1={0} y2={LINE_LENGTH} stroke={colors.primary} />
                <Line
                  x1={2}
                  x2={2}
                  y1={0}
                  y2={LINE_LENGTH}
                  stroke={colors.primaryContainer}
                  strokeDasharray='3 6'
                />
              </G>
            </Svg>
          </View>
          <Svg aria-hidden width={KNOB_SIZE} height={KNOB_SIZE}>
            <G transform={`translate(${KNOB_CENTER} ${KNOB_CENTER})`}>
              <Circle r={18} fill={colors.primary} />
              <Circle r={12.5} fill={colors.primaryContainer} />
              {KNOB_HOLES.map(({ x, y }) => (
                <Circle key={`${x},${y}`} cx={x} cy={y} r={1.9} fill={colors.primary} />
              ))}
            </G>
          </Svg>
        </Animated.View>
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  pressed: { opacity: 0.85 },
  label: { flexShrink: 1 },
  text: { textAlign: 'right' },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, pointerEvents: 'none' },
  halo: { position: 'absolute', inset: -4, borderRadius: KNOB_SIZE, borderWidth: 2 },
  line: { position: 'absolute', bottom: KNOB_SIZE - 3, left: KNOB_CENTER - 2 },
});
