import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@components/atoms/AppButton';
import { ButtonRow } from '@components/atoms/ButtonRow';
import { InlineMessage } from '@components/atoms/InlineMessage';
import { DiscardChangesDialog } from '@components/dialogs/DiscardChangesDialog';
import { FavouritesCard } from '@components/molecules/insights/FavouritesCard';
import { HeldPausesCard } from '@components/molecules/insights/HeldPausesCard';
import { PeakPausePartCard } from '@components/molecules/insights/PeakPausePartCard';
import { VowCard } from '@components/molecules/insights/VowCard';
import { VowField } from '@components/molecules/insights/VowField';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { CharmGrid } from '@components/organisms/insights/CharmGrid';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { useInsights } from '@hooks/insights/useInsights';
import { useVowEditor } from '@hooks/insights/useVowEditor';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useScrollToFocusedField } from '@hooks/useScrollToFocusedField';
import { SPACING } from '@styles/spacing';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { favourites, pauses, isHistoryDamaged } = useInsights();
  const vow = useVowEditor();
  const { scrollViewProps, onFieldLayout, onFieldFocus, onFieldBlur } = useScrollToFocusedField();
  const isEditingVow = vow.draftText !== null;

  return (
    <ScreenTemplate
      scrollViewProps={scrollViewProps}
      header={<ScreenHeader title={t('insights.title')} />}
      footer={
        isEditingVow ? (
          <ButtonRow>
            <AppButton
              mode='text'
              isCompact
              label={t('common.cancel')}
              onPress={vow.discardDraft}
            />
            <AppButton
              isCompact
              isExpanded
              isDisabled={vow.isDraftTooLong}
              label={t('common.save')}
              onPress={vow.saveDraft}
            />
          </ButtonRow>
        ) : undefined
      }
    >
      {isHistoryDamaged && <InlineMessage message={t('insights.damagedHistory')} />}
      <FavouritesCard favourites={favourites} />
      <View onLayout={onFieldLayout}>
        {isEditingVow ? (
          <VowField editor={vow} onFocus={onFieldFocus} onBlur={onFieldBlur} />
        ) : (
          <VowCard
            status={vow.status}
            text={vow.savedText}
            onEdit={() => vow.changeDraft(vow.savedText)}
          />
        )}
      </View>
      <View style={[styles.statistics, !isLargeText && styles.row]}>
        <HeldPausesCard pauses={pauses} />
        <PeakPausePartCard recentPauses={pauses && pauses.recentPauses} />
      </View>
      <CharmGrid />
      <DiscardChangesDialog hasChanges={vow.hasUnsavedText} />
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  statistics: { gap: SPACING.md },
  row: { flexDirection: 'row' },
});
