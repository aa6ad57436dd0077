import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import { IllustratedMessage, MESSAGE_ARTWORK_SIZE } from '@components/molecules/IllustratedMessage';
import { NoSearchResult } from '@components/molecules/packList/NoSearchResult';
import { PackSearchBar } from '@components/molecules/packList/PackSearchBar';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { PackList } from '@components/organisms/packList/PackList';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { usePackSearch } from '@hooks/packs/usePackSearch';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useSetting } from '@hooks/useSetting';
import type { ScreenProps } from '@navigation/routes';
import { formatWeekday } from '@translations/dateFormats';

export function PackListScreen({ navigation }: ScreenProps<'PackList'>): ReactElement {
  const { t } = useTranslation();
  const clearingDay = useSetting('clearingDay');
  const { allPacks, query, setQuery, prepareSearch, result, suggestedQueries, isResultComplete } =
    usePackSearch();
  const packs = result?.packs ?? allPacks;
  const packCountText = t('common.packCount', { count: allPacks.length });
  const resultCountText =
    result && t('packList.resultCount', { matchCount: packs.length, packCountText });
  useAnnouncement(isResultComplete ? resultCountText : null);

  function openPack(packId: string): void {
    Keyboard.dismiss();
    navigation.navigate('PackDetail', { packId });
  }

  if (allPacks.length === 0) {
    return (
      <ScreenTemplate header={<ScreenHeader title={t('packList.title')} />}>
        <IllustratedMessage
          artwork={<PackArtwork flavour={null} size={MESSAGE_ARTWORK_SIZE} />}
          title={t('packList.emptyTitle')}
          body={t('packList.emptyBody', { weekday: formatWeekday(clearingDay, 'weekday') })}
        />
      </ScreenTemplate>
    );
  }

  return (
    <ScreenTemplate
      isScrollable={packs.length === 0}
      header={
        <>
          <ScreenHeader title={t('packList.title')} caption={resultCountText ?? packCountText} />
          <PackSearchBar query={query} onChange={setQuery} onFocus={prepareSearch} />
        </>
      }
    >
      {packs.length > 0 ? (
        <PackList
          packs={packs}
          query={query}
          matchedWords={result?.matchedWords ?? null}
          onOpen={openPack}
        />
      ) : (
        <NoSearchResult
          isResultComplete={isResultComplete}
          suggestedQueries={suggestedQueries}
          onSelectQuery={setQuery}
        />
      )}
    </ScreenTemplate>
  );
}
