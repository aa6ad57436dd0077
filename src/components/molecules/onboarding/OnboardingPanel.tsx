import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useIsShortScreen } from '@hooks/useIsShortScreen';
import { SCREEN_MARGIN, SPACING } from '@styles/spacing';

import { DaysScene } from './DaysScene';
import { PacksScene } from './PacksScene';
import { WrappersScene } from './WrappersScene';

export const ONBOARDING_TOPICS = ['wrappers', 'days', 'packs'] as const;

const SCENES = { wrappers: WrappersScene, days: DaysScene, packs: PacksScene };

interface OnboardingPanelProps {
  topic: (typeof ONBOARDING_TOPICS)[number];
  width: number;
  isActive: boolean;
}

export function OnboardingPanel({
  topic,
  width,
  isActive,
  children,
}: PropsWithChildren<OnboardingPanelProps>): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const TopicScene = SCENES[topic];
  const title = t(`onboarding.${topic}.title`);
  useAnnouncement(isActive ? title : null);

  return (
    <View aria-hidden={!isActive} collapsable={false} style={[styles.panel, { width }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <TopicScene />
        <View style={[styles.text, !isShortScreen && styles.tallScreenText]}>
          <AppText role='heading' variant={isShortScreen ? 'headlineSmall' : 'headlineLarge'}>
            {title}
          </AppText>
          <AppText variant={isShortScreen ? 'bodyMedium' : 'bodyLarge'} color='onSurfaceVariant'>
            {t(`onboarding.${topic}.body`)}
          </AppText>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  text: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  tallScreenText: { paddingTop: SPACING.xl, paddingBottom: SPACING.lg },
});
