import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { TagLabel } from '@components/atoms/TagLabel';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsShortScreen } from '@hooks/useIsShortScreen';
import { useWrapperName } from '@hooks/useWrapperName';
import type { WrapperInput } from '@schemas/wrapper';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';

export function WrapperPreview({ shape, flavour, tag }: WrapperInput): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();
  const wrapperName = useWrapperName({ shape, flavour });

  return (
    <View
      accessible
      role='img'
      aria-label={t('wrapperForm.previewLabel', { wrapperName })}
      style={[
        layoutStyles.row,
        layoutStyles.centered,
        styles.card,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <WrapperArtwork
        shape={shape}
        flavour={flavour}
        size={isShortScreen ? 64 : 140}
        rotationDegrees={-10}
      />
      <TagLabel
        tag={tag.trim() || t('wrapperForm.emptyTagPreview')}
        flavour={flavour}
        variant={isShortScreen ? 'tagMedium' : 'tagLarge'}
        allowFontScaling={false}
        style={styles.tag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 220,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  tag: { flexShrink: 1, transform: [{ rotate: '4deg' }] },
});
