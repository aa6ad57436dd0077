import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@hooks/useAppTheme';
import { RADIUS } from '@styles/spacing';

const THUMB_TRAVEL = 20;
const TIMING = { duration: 160 };

/** The Material 3 switch, which Paper lacks. It only draws: its row handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : 0.7, TIMING) },
    ],
  }));

  return (
    <View
      style={[
        styles.track,
        isOn
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.outline },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: RADIUS.full },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
});
