import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@hooks/useAppTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@styles/spacing';

import { AppText } from './AppText';

/** Looks like Paper's `Chip`, whose touch target is only 32 dp high. */
export function SuggestionChip({
  text,
  onPress,
}: {
  text: string;
  onPress: () => void;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role='button'
      aria-label={text}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { borderColor: colors.outlineVariant, backgroundColor: colors.surface },
        ]}
      >
        <AppText variant='tagMedium'>{text}</AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
});
