import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { List } from 'react-native-paper';

import { AppIcon, type IconName } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { SwitchIndicator } from '@components/atoms/SwitchIndicator';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { SPACING } from '@styles/spacing';

interface RowContent {
  icon: IconName;
  title: string;
  description?: string;
}

interface BaseRowProps extends RowContent, AccessibilityProps {
  trailing: ReactElement;
  onPress: () => void;
}

function BaseRow({
  icon,
  title,
  description,
  trailing,
  onPress,
  ...accessibilityProps
}: BaseRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <List.Item
      {...accessibilityProps}
      aria-label={description ? `${title}, ${description}` : title}
      onPress={() => onPress()}
      style={styles.row}
      containerStyle={styles.container}
      contentStyle={styles.content}
      left={isLargeText ? undefined : () => <AppIcon name={icon} />}
      title={() => (
        <View>
          <AppText variant='bodyLarge'>{title}</AppText>
          {description !== undefined && (
            <AppText variant='bodySmall' color='onSurfaceVariant'>
              {description}
            </AppText>
          )}
        </View>
      )}
      right={() => trailing}
    />
  );
}

export function ButtonListRow(props: RowContent & { onPress: () => void }): ReactElement {
  return <BaseRow {...props} role='button' trailing={<AppIcon name='chevron-right' />} />;
}

interface SwitchListRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchListRow({ isOn, onChange, ...content }: SwitchListRowProps): ReactElement {
  return (
    <BaseRow
      {...content}
      role='switch'
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.lg },
  container: { minHeight: 42, marginVertical: 0, alignItems: 'center', gap: SPACING.md },
  content: { flex: 1, paddingLeft: 0 },
});
