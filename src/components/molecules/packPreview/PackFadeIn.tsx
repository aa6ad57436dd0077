import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import type { WeekSummary } from '@domain/weekSummary';
import { useTimeline } from '@hooks/useTimeline';
import { layoutStyles } from '@styles/layout';
import { formatDayRange } from '@translations/dateFormats';

import { IllustratedMessage, MESSAGE_ARTWORK_SIZE } from '../IllustratedMessage';
import { getPhaseProgress, type Phase } from './packTimeline';

const DURATION_MS = 1200;
const FADE_PHASE: Phase = [0, 200];

interface PackFadeInProps {
  summary: WeekSummary;
  onEnd: () => void;
}

/** Replaces `PackAnimation` under reduce-motion. */
export function PackFadeIn({ summary, onEnd }: PackFadeInProps): ReactElement {
  const { t } = useTranslation();
  const elapsedMs = useTimeline(DURATION_MS, onEnd);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: getPhaseProgress(elapsedMs.get(), FADE_PHASE),
  }));

  return (
    <Animated.View style={[layoutStyles.fill, fadeStyle]}>
      <IllustratedMessage
        artwork={<PackArtwork flavour={summary.topFlavour} size={MESSAGE_ARTWORK_SIZE} />}
        title={t('packPreview.createdTitle')}
        body={formatDayRange(summary.range, 'dayMonth')}
      />
    </Animated.View>
  );
}
