import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { getPackRange } from '@domain/packRanges';
import { usePackTags } from '@hooks/packs/usePackTags';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useIsShortScreen } from '@hooks/useIsShortScreen';
import type { Pack } from '@schemas/pack';
import { layoutStyles } from '@styles/layout';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';
import { formatDayRange } from '@translations/dateFormats';

const SAMPLE_TAG_COUNT = 3;
const MAX_MATCHING_TAG_COUNT = 8;

interface PackRowProps {
  pack: Pack;
  matchedWords: ReadonlySet<string> | null;
  onOpen: (packId: string) => void;
}

export function PackRow({ pack, matchedWords, onOpen }: PackRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const isCompact = isLargeText || isShortScreen;
  const { tags, hasMatchingTags, isDamaged } = usePackTags(pack.id, matchedWords);
  const { count, topFlavour } = pack.summary;

  const rangeText = formatDayRange(getPackRange(pack), 'shortDayMonth');
  const summaryText = topFlavour
    ? t('packList.packSummary', {
        count,
        flavour: t(`common.flavour.${topFlavour}`),
      })
    : t('packList.emptyPackSummary');
  const tagsText = tags
    .slice(0, hasMatchingTags ? MAX_MATCHING_TAG_COUNT : SAMPLE_TAG_COUNT)
    .join(', ');
  const detailText = isDamaged ? t('packList.damagedPack') : tagsText;

  return (
    <SurfaceCard isFullBleed style={styles.card}>
      <TouchableRipple
        role='button'
        aria-label={[rangeText, summaryText, detailText].filter(Boolean).join(', ')}
        onPress={() => onOpen(pack.id)}
      >
        <View style={styles.content}>
          <PackArtwork flavour={topFlavour} size={isCompact ? 52 : 72} />
          <View style={layoutStyles.fill}>
            <AppText variant='titleMedium'>{rangeText}</AppText>
            <AppText variant='bodySmall' color='onSurfaceVariant'>
              {summaryText}
            </AppText>
            {detailText !== '' && (
              <AppText
                variant={isDamaged ? 'labelMedium' : 'tagSmall'}
                color={hasMatchingTags || isDamaged ? 'primary' : 'onSurfaceVariant'}
                numberOfLines={hasMatchingTags || isDamaged ? undefined : 1}
              >
                {detailText}
              </AppText>
            )}
          </View>
          {!isCompact && <AppIcon name='chevron-right' />}
        </View>
      </TouchableRipple>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
  content: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
