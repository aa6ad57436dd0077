import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { useAnnouncement } from '@hooks/useAnnouncement';
import type { TagError } from '@schemas/tag';
import { SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE, FONTS } from '@styles/typography';

interface TagHintProps {
  tagError: TagError | null;
  isFieldEmpty: boolean;
}

export function TagHint({ tagError, isFieldEmpty }: TagHintProps): ReactElement {
  const { t } = useTranslation();
  const cause = tagError && tagError !== 'wordCount' ? t(`wrapperForm.tagError.${tagError}`) : null;
  useAnnouncement(cause);

  return (
    <View style={styles.hint}>
      {tagError && (
        <AppText
          variant='labelMedium'
          color={isFieldEmpty ? 'onSurfaceVariant' : 'error'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {t('wrapperForm.tagHint')}
        </AppText>
      )}
      {cause !== null && (
        <AppText variant='bodySmall' color='error' maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {cause}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: FONTS.labelMedium.lineHeight, paddingHorizontal: SPACING.xs },
});
