import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';

import { RepeatButton } from './RepeatButton';

interface NumberStepperProps {
  text: string;
  accessibilityLabels: { label: string; increment: string; decrement: string };
  onStep: (direction: 1 | -1) => void;
}

export function NumberStepper({
  text,
  accessibilityLabels,
  onStep,
}: NumberStepperProps): ReactElement {
  const { colors } = useAppTheme();
  const { label, increment, decrement } = accessibilityLabels;

  return (
    <View style={layoutStyles.centered}>
      <RepeatButton icon='chevron-up' accessibilityLabel={increment} onPress={() => onStep(1)} />
      <View
        style={[layoutStyles.centered, styles.value, { backgroundColor: colors.primaryContainer }]}
      >
        <AppText aria-label={`${label}, ${text}`} variant='displaySmall' color='onPrimaryContainer'>
          {text}
        </AppText>
      </View>
      <RepeatButton icon='chevron-down' accessibilityLabel={decrement} onPress={() => onStep(-1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { width: 72, paddingVertical: SPACING.md, borderRadius: RADIUS.md },
});
