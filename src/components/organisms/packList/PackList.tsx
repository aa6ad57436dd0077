import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@components/atoms/SectionLabel';
import { useAppTheme } from '@hooks/useAppTheme';
import type { Day } from '@schemas/calendar';
import type { Pack } from '@schemas/pack';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';
import { formatDay } from '@translations/dateFormats';

import { PackRow } from './PackRow';

type ListItem =
  { type: 'month'; key: string; day: Day } | { type: 'pack'; key: string; pack: Pack };

/** A pack is listed under the month in which it ends. */
function createListItems(packs: readonly Pack[]): ListItem[] {
  const items: ListItem[] = [];
  let previousMonth = '';
  for (const pack of packs) {
    const month = pack.weekEnd.slice(0, 7);
    if (month !== previousMonth) {
      items.push({ type: 'month', key: month, day: pack.weekEnd });
    }
    items.push({ type: 'pack', key: pack.id, pack });
    previousMonth = month;
  }
  return items;
}

interface PackListProps {
  packs: readonly Pack[];
  query: string;
  matchedWords: ReadonlySet<string> | null;
  onOpen: (packId: string) => void;
}

export function PackList({ packs, query, matchedWords, onOpen }: PackListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { colors } = useAppTheme();
  const items = createListItems(packs);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      testID='pack-list'
      data={items}
      stickyHeaderIndices={items.flatMap((item, index) => (item.type === 'month' ? index : []))}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      contentContainerStyle={styles.content}
      renderItem={({ item, target }) =>
        item.type === 'month' ? (
          <View
            aria-hidden={target === 'StickyHeader'}
            style={[styles.month, { backgroundColor: colors.background }]}
          >
            <SectionLabel text={formatDay(item.day, 'monthYear')} />
          </View>
        ) : (
          <PackRow pack={item.pack} matchedWords={matchedWords} onOpen={onOpen} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  month: { paddingHorizontal: SCREEN_MARGIN + SPACING.xs, paddingVertical: SPACING.sm },
});
