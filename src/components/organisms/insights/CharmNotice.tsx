import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppIconButton } from '@components/atoms/AppIconButton';
import { AppText } from '@components/atoms/AppText';
import { CharmArtwork } from '@components/atoms/artwork/charms/CharmArtwork';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { useCharms } from '@hooks/insights/useCharms';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { layoutStyles } from '@styles/layout';
import { SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';

/** Names the charms that were just earned, until it is closed or the insights screen has shown them. */
export function CharmNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { newCharmIds, dismissNewCharms } = useCharms();
  const latestCharmId = newCharmIds.at(-1);
  const title = t('insights.charms.notice', { count: newCharmIds.length });
  const names = newCharmIds.map(id => t(`insights.charms.name.${id}`)).join(', ');
  const label = t('insights.charms.noticeLabel', { title, names });
  useAnnouncement(latestCharmId && isFocused ? label : null);

  if (!latestCharmId) {
    return null;
  }

  return (
    <Animated.View entering={FadeIn}>
      <SurfaceCard isFullBleed style={styles.card}>
        <TouchableRipple
          role='button'
          aria-label={label}
          accessibilityHint={t('insights.charms.noticeHint')}
          onPress={() => navigation.navigate('Insights')}
          style={layoutStyles.fill}
        >
          <View style={[layoutStyles.row, styles.content]}>
            <CharmArtwork charmId={latestCharmId} size={44} isEarned />
            <View style={layoutStyles.fill}>
              <AppText
                variant='labelSmall'
                color='onSurfaceVariant'
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {title}
              </AppText>
              <AppText variant='titleSmall' maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {names}
              </AppText>
            </View>
          </View>
        </TouchableRipple>
        <AppIconButton
          icon='close'
          color='onSurfaceVariant'
          accessibilityLabel={t('insights.charms.dismissNotice')}
          onPress={dismissNewCharms}
        />
      </SurfaceCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: { paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
});
