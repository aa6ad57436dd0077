import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { AppButton } from '@components/atoms/AppButton';
import { AppText } from '@components/atoms/AppText';
import { ButtonRow } from '@components/atoms/ButtonRow';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { SwitchListRow } from '@components/molecules/ListRow';
import { PackCard } from '@components/molecules/packDetail/PackCard';
import { PackDayList } from '@components/molecules/packDetail/PackDayList';
import { PackImageSource } from '@components/molecules/packDetail/PackImageSource';
import { SectionDivider } from '@components/molecules/SectionDivider';
import { WeekSummaryDetails } from '@components/molecules/weekSummary/WeekSummaryDetails';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import type { WeekSummary } from '@domain/weekSummary';
import { usePackSharing } from '@hooks/packs/usePackSharing';
import { useArtworkWidth } from '@hooks/useArtworkWidth';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useSetting } from '@hooks/useSetting';
import { PAPER_COLORS } from '@styles/artworkColors';
import { layoutStyles } from '@styles/layout';
import { RADIUS } from '@styles/spacing';
import { createTheme } from '@styles/theme';

interface LoadedPackProps {
  header: ReactNode;
  summary: WeekSummary;
  onRestore: () => void;
}

export function LoadedPack({ header, summary, onRestore }: LoadedPackProps): ReactElement {
  const { t } = useTranslation();
  const cardWidth = useArtworkWidth();
  const isLargeText = useIsLargeText();
  const { viewRef, shareImage } = usePackSharing(summary.range.startDay);
  const [hasTags, setHasTags] = useState(false);
  const hasWrappers = summary.count > 0;
  // The card previews the shared image, which is the same in light and dark.
  const cardTheme = createTheme(useSetting('icing'), 'light');

  // Two buttons with large labels would cover too much of a small screen, so this one scrolls.
  const restoreButton = (
    <AppButton mode='tonal' label={t('packDetail.restore.action')} onPress={onRestore} />
  );

  return (
    <View style={layoutStyles.fill}>
      <ThemeProvider theme={cardTheme}>
        <PackImageSource ref={viewRef} summary={summary} hasTags={hasTags} />
      </ThemeProvider>
      <ScreenTemplate
        header={header}
        footer={
          <ButtonRow>
            {!isLargeText && restoreButton}
            <AppButton
              isExpanded
              icon='share-variant-outline'
              label={t('packDetail.shareAction')}
              onPress={shareImage}
            />
          </ButtonRow>
        }
      >
        <View style={styles.card}>
          <ThemeProvider theme={cardTheme}>
            <PackCard summary={summary} hasTags={hasTags} width={cardWidth} />
          </ThemeProvider>
        </View>
        {hasWrappers && (
          <SurfaceCard isFullBleed>
            <SwitchListRow
              icon='tag-outline'
              title={t('packDetail.tagSwitch.title')}
              description={t('packDetail.tagSwitch.description')}
              isOn={hasTags}
              onChange={setHasTags}
            />
          </SurfaceCard>
        )}
        {isLargeText && restoreButton}
        <SectionDivider label={t('packDetail.daysTitle')} />
        {hasWrappers && (
          <AppText variant='bodySmall' color='onSurfaceVariant' isCentered>
            {t('packDetail.flipHint')}
          </AppText>
        )}
        <PackDayList days={summary.days} />
        {hasWrappers && <SectionDivider label={t('packDetail.detailsTitle')} />}
        <WeekSummaryDetails summary={summary} />
      </ScreenTemplate>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    boxShadow: `0 2px 8px ${PAPER_COLORS.shadow}2E`,
  },
});
