import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import { SectionLabel } from '@components/atoms/SectionLabel';
import { SuggestionChip } from '@components/atoms/SuggestionChip';
import { IllustratedMessage, MESSAGE_ARTWORK_SIZE } from '@components/molecules/IllustratedMessage';
import { SPACING } from '@styles/spacing';

interface NoSearchResultProps {
  isResultComplete: boolean;
  suggestedQueries: readonly string[];
  onSelectQuery: (query: string) => void;
}

/** The suggestions come first, so that they stay visible above the keyboard. */
export function NoSearchResult({
  isResultComplete,
  suggestedQueries,
  onSelectQuery,
}: NoSearchResultProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {isResultComplete && suggestedQueries.length > 0 && (
        <View style={styles.suggestions}>
          <SectionLabel text={t('packList.suggestionsLabel')} />
          {suggestedQueries.map(query => (
            <SuggestionChip key={query} text={query} onPress={() => onSelectQuery(query)} />
          ))}
        </View>
      )}
      <IllustratedMessage
        artwork={<PackArtwork flavour={null} size={MESSAGE_ARTWORK_SIZE} />}
        title={t(isResultComplete ? 'packList.noResultTitle' : 'packList.searchingTitle')}
        body={t(isResultComplete ? 'packList.noResultBody' : 'packList.searchingBody')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
