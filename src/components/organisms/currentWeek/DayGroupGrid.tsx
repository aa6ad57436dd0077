import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TableDay } from '@domain/weekSections';
import { useIsLargeText } from '@hooks/useIsLargeText';

import { DAY_GROUP_PADDING, DayGroup } from './DayGroup';

export function DayGroupGrid({ tableDays }: { tableDays: TableDay[] }): ReactElement {
  const groupWidth = useIsLargeText() ? '50%' : '33.3%';

  return (
    <View style={styles.grid}>
      {tableDays.map(tableDay => (
        <DayGroup key={tableDay.day} tableDay={tableDay} width={groupWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -DAY_GROUP_PADDING },
});
