import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SectionDay } from '@domain/weekSections';
import { useIsLargeText } from '@hooks/useIsLargeText';

import { DAY_GROUP_PADDING, DayGroup } from './DayGroup';

export function DayGroupGrid({ sectionDays }: { sectionDays: SectionDay[] }): ReactElement {
  const groupWidth = useIsLargeText() ? '50%' : '33.3%';

  return (
    <View style={styles.grid}>
      {sectionDays.map(sectionDay => (
        <DayGroup key={sectionDay.day} sectionDay={sectionDay} width={groupWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -DAY_GROUP_PADDING },
});
