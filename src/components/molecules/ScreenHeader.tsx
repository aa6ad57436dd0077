import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIconButton } from '@components/atoms/AppIconButton';
import { AppText } from '@components/atoms/AppText';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { layoutStyles } from '@styles/layout';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';

interface ScreenHeaderProps {
  title: string;
  /** Short secondary text, such as a date range or a count. */
  caption?: string;
  /** Replaces the back arrow with a close button. */
  onClose?: () => void;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  caption,
  onClose,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.header}>
      <AppIconButton
        icon={onClose ? 'close' : 'arrow-left'}
        accessibilityLabel={t(onClose ? 'common.close' : 'common.back')}
        onPress={onClose ?? (() => navigation.goBack())}
      />
      <View
        style={[
          layoutStyles.fill,
          !actions && styles.titlesWithoutActions,
          !isLargeText && styles.inlineTitles,
        ]}
      >
        <AppText role='heading' variant='titleLarge' maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText
            variant='labelMedium'
            color='onSurfaceVariant'
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {caption}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const HEADER_PADDING = SPACING.sm;

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: HEADER_PADDING,
    paddingVertical: SPACING.xs,
  },
  titlesWithoutActions: { paddingRight: SCREEN_MARGIN - HEADER_PADDING },
  inlineTitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
