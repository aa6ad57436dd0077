import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@hooks/useAppTheme';
import { layoutStyles } from '@styles/layout';
import { RADIUS } from '@styles/spacing';

import { AppIcon } from './AppIcon';

/** Marks a round swatch as selected with a ring and a check mark, never by colour alone. */
export function SelectionRing({
  isSelected,
  children,
}: PropsWithChildren<{ isSelected: boolean }>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.ring, { borderColor: isSelected ? colors.primary : 'transparent' }]}>
      {children}
      {isSelected && (
        <View
          style={[
            layoutStyles.centered,
            styles.badge,
            { backgroundColor: colors.primary, borderColor: colors.background },
          ]}
        >
          <AppIcon name='check-bold' size={11} color='onPrimary' />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.full },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -3,
    width: 20,
    height: 20,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
});
