import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { SectionLabel } from '@components/atoms/SectionLabel';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import type { VowEditor } from '@hooks/insights/useVowEditor';
import { layoutStyles } from '@styles/layout';
import { ICON_SIZE, SPACING } from '@styles/spacing';

import { LoadingPlaceholder } from './LoadingPlaceholder';

interface VowCardProps {
  status: VowEditor['status'];
  text: string;
  onEdit: () => void;
}

export function VowCard({ status, text, onEdit }: VowCardProps): ReactElement {
  const { t } = useTranslation();
  const displayedText = text || t('insights.vow.empty');

  if (status !== 'ready') {
    return (
      <SurfaceCard>
        <SectionLabel text={t('insights.vow.label')} />
        {status === 'loading' ? (
          <LoadingPlaceholder />
        ) : (
          <AppText variant='bodyMedium' color='onSurfaceVariant'>
            {t('insights.vow.damaged')}
          </AppText>
        )}
      </SurfaceCard>
    );
  }

  return (
    <SurfaceCard isFullBleed>
      <TouchableRipple
        role='button'
        aria-label={t('insights.vow.editLabel', { text: displayedText })}
        accessibilityHint={t('insights.vow.editHint')}
        onPress={() => onEdit()}
      >
        <View style={styles.content}>
          <View style={layoutStyles.row}>
            <AppText variant='labelMedium' color='onSurfaceVariant' style={layoutStyles.fill}>
              {t('insights.vow.label')}
            </AppText>
            <AppIcon name='pencil-outline' size={ICON_SIZE.md} color='primary' />
          </View>
          <AppText variant='tagLarge' color={text ? 'onSurface' : 'onSurfaceVariant'}>
            {displayedText}
          </AppText>
          {!text && (
            <AppText variant='bodySmall' color='onSurfaceVariant'>
              {t('insights.vow.emptyCaption')}
            </AppText>
          )}
        </View>
      </TouchableRipple>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, padding: SPACING.lg },
});
