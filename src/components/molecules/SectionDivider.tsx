import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppIcon } from '@components/atoms/AppIcon';
import { SectionLabel } from '@components/atoms/SectionLabel';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE } from '@styles/spacing';

export function SectionDivider({ label }: { label: string }): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <Divider style={styles.line} />
      <AppIcon name='arrow-down' size={ICON_SIZE.sm} />
      <View style={layoutStyles.shrink}>
        <SectionLabel text={label} />
      </View>
      <Divider style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 1 },
});
