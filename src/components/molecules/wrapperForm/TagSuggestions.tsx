import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SuggestionChip } from '@components/atoms/SuggestionChip';
import { MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from '@styles/spacing';

interface TagSuggestionsProps {
  tags: readonly string[];
  onSelect: (tag: string) => void;
}

/** Keeps its height when `tags` is empty, so the form does not move while the user types. */
export function TagSuggestions({ tags, onSelect }: TagSuggestionsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {tags.map(tag => (
        <SuggestionChip key={tag} text={tag} onPress={() => onSelect(tag)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, minHeight: MIN_TOUCH_TARGET, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
