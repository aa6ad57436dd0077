import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { ArtworkBackdrop } from '@components/atoms/ArtworkBackdrop';
import type { PackCoverage } from '@domain/weekSections';
import { useIsShortScreen } from '@hooks/useIsShortScreen';
import { layoutStyles } from '@styles/layout';
import { SPACING } from '@styles/spacing';

const TITLE_KEYS = {
  none: 'currentWeek.emptyTitle',
  partial: 'currentWeek.partlyPackedTitle',
  full: 'currentWeek.packedTitle',
} as const;

/** Replaces today's rows while the week has no wrapper, or all of them are in a pack. */
export function EmptyWeekMessage({ packCoverage }: { packCoverage: PackCoverage }): ReactElement {
  const { t } = useTranslation();
  const isPacked = packCoverage === 'full';
  const backdropSize = useIsShortScreen() ? 76 : 116;
  const artworkSize = backdropSize * 0.72;

  return (
    <View style={[layoutStyles.centered, styles.message]}>
      <ArtworkBackdrop size={backdropSize}>
        {isPacked ? (
          <PackArtwork flavour={null} size={artworkSize} />
        ) : (
          <WrapperArtwork
            shape='drop'
            flavour='strawberry'
            size={artworkSize}
            rotationDegrees={-14}
          />
        )}
      </ArtworkBackdrop>
      <AppText variant='titleMedium' isCentered>
        {t(TITLE_KEYS[packCoverage])}
      </AppText>
      <AppText variant='bodyMedium' color='onSurfaceVariant' isCentered maxFontSizeMultiplier={1.6}>
        {t(isPacked ? 'currentWeek.packedBody' : 'currentWeek.emptyBody')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.xxl },
});
