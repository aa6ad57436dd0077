import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { WeekSummary } from '@domain/weekSummary';
import { useTimeline } from '@hooks/useTimeline';
import { layoutStyles } from '@styles/layout';
import { formatDayRange } from '@translations/dateFormats';

import { ChartCaption } from '../weekSummary/ChartCaption';
import { CHART_GRID_SIZE, getWrapperPlacements } from '../weekSummary/chartLayout';
import { WeekSummaryChart } from '../weekSummary/WeekSummaryChart';
import { AnimatedPack } from './AnimatedPack';
import { AnimatedPackContainer } from './AnimatedPackContainer';
import { GatheringWrapper } from './GatheringWrapper';
import { getPhaseProgress, PACK_ANIMATION_DURATION_MS, PHASES } from './packTimeline';

/** The chart, and the container's cabinet below it, in the units of the chart's grid. */
const SCENE_HEIGHT = 490;

interface PackAnimationProps {
  summary: WeekSummary;
  chartSize: number;
  onEnd: () => void;
}

/** Its first frame is the preview's chart. Screen readers get the result from a toast instead. */
export function PackAnimation({ summary, chartSize, onEnd }: PackAnimationProps): ReactElement {
  const { t } = useTranslation();
  const elapsedMs = useTimeline(PACK_ANIMATION_DURATION_MS, onEnd);
  const scale = chartSize / CHART_GRID_SIZE;

  const sceneHeight = SCENE_HEIGHT * scale;
  const [availableHeight, setAvailableHeight] = useState(0);
  const centeringOffset = Math.max(0, availableHeight - sceneHeight) / 2;

  const sceneStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: centeringOffset * getPhaseProgress(elapsedMs.get(), PHASES.centerScene) },
    ],
  }));
  const chartStyle = useAnimatedStyle(() => {
    const progress = getPhaseProgress(elapsedMs.get(), PHASES.hideChart);
    return { opacity: 1 - progress, transform: [{ scale: 1 - 0.12 * progress }] };
  });
  const titleStyle = useAnimatedStyle(() => ({
    opacity: getPhaseProgress(elapsedMs.get(), PHASES.showTitle),
  }));

  return (
    <View
      aria-hidden
      testID='pack-animation'
      style={layoutStyles.fill}
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <Animated.View style={[styles.scene, { width: chartSize, height: sceneHeight }, sceneStyle]}>
        <Animated.View needsOffscreenAlphaCompositing style={chartStyle}>
          <WeekSummaryChart summary={summary} size={chartSize} hasWrappers={false} />
        </Animated.View>
        <Animated.View
          style={[layoutStyles.centered, styles.title, { height: chartSize }, titleStyle]}
        >
          <ChartCaption
            title={t('packPreview.createdTitle')}
            body={formatDayRange(summary.range, 'dayMonth')}
          />
        </Animated.View>
        {getWrapperPlacements(summary.days).map(placement => (
          <GatheringWrapper
            key={placement.wrapper.id}
            placement={placement}
            elapsedMs={elapsedMs}
            scale={scale}
          />
        ))}
        <AnimatedPackContainer elapsedMs={elapsedMs} scale={scale}>
          <AnimatedPack flavour={summary.topFlavour} elapsedMs={elapsedMs} scale={scale} />
        </AnimatedPackContainer>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center' },
  title: { position: 'absolute', width: '100%' },
});
