import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getWrapperRotation } from '@components/atoms/artwork/getWrapperRotation';
import { WrapperArtwork, type HighlightOffset } from '@components/atoms/artwork/WrapperArtwork';
import { TagLabel } from '@components/atoms/TagLabel';
import { useFeedback } from '@hooks/useFeedback';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { useWrapperName } from '@hooks/useWrapperName';
import type { Wrapper } from '@schemas/wrapper';
import { layoutStyles } from '@styles/layout';
import { SHORT_TIMING } from '@styles/motion';
import { MIN_TOUCH_TARGET, SPACING } from '@styles/spacing';

const TAG_ROTATION_RATIO = 0.3;

export interface WrapperFlipButtonProps extends Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  wrapper: Wrapper;
  size: number;
  isFlipped: boolean;
  onFlip: () => void;
  isReadOnly?: boolean;
  /** Sets the tag small and at a fixed size, for a parent that cannot grow. */
  hasCompactTag?: boolean;
  highlightOffset?: HighlightOffset;
}

/** Shows the artwork or the tag. It grows to the tag's size while `isFlipped` is true. */
export function WrapperFlipButton({
  wrapper,
  size,
  isFlipped,
  onFlip,
  isReadOnly = false,
  hasCompactTag = false,
  highlightOffset,
  ...accessibilityProps
}: WrapperFlipButtonProps): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const isMotionReduced = useReducedMotion();
  const wrapperName = useWrapperName(wrapper);
  const rotationDegrees = getWrapperRotation(wrapper.id);
  const minSize = Math.max(size, MIN_TOUCH_TARGET);

  // The visible side turns until it is edge-on (1), is replaced, and the other side turns in (0).
  const [isTagVisible, setIsTagVisible] = useState(isFlipped);
  const turnProgress = useSharedValue(0);

  useEffect(() => {
    if (isTagVisible === isFlipped) {
      return undefined;
    }
    turnProgress.set(
      withTiming(1, SHORT_TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(setIsTagVisible, isFlipped);
        }
      })
    );
    return () => turnProgress.set(withTiming(0, SHORT_TIMING));
  }, [isFlipped, isTagVisible, turnProgress]);

  const turnStyle = useAnimatedStyle(() => {
    const angle = isMotionReduced ? 0 : turnProgress.get() * (isTagVisible ? -90 : 90);
    return {
      opacity: isMotionReduced ? 1 - turnProgress.get() : 1,
      transform: [{ perspective: 400 }, { rotateY: `${angle}deg` }],
    };
  });

  function handlePress(): void {
    playFeedback('wrapperFlipped');
    onFlip();
  }

  return (
    <Pressable
      role='button'
      aria-label={t('common.wrapperLabel', { wrapperName, tag: wrapper.tag })}
      aria-expanded={isFlipped}
      onPress={handlePress}
      // Without a native view of its own, iOS would cut the turning side where it meets siblings.
      collapsable={false}
      style={({ pressed }) => [
        layoutStyles.centered,
        styles.button,
        { minWidth: minSize, minHeight: minSize },
        pressed && styles.pressed,
      ]}
      {...accessibilityProps}
    >
      <Animated.View style={[styles.side, turnStyle]}>
        {isTagVisible ? (
          <TagLabel
            tag={hasCompactTag ? wrapper.tag.replace(' ', '\n') : wrapper.tag}
            flavour={wrapper.flavour}
            variant={hasCompactTag ? 'tagSmall' : 'tagMedium'}
            allowFontScaling={!hasCompactTag}
            style={[
              styles.tag,
              { transform: [{ rotate: `${rotationDegrees * TAG_ROTATION_RATIO}deg` }] },
            ]}
          />
        ) : (
          <WrapperArtwork
            shape={wrapper.shape}
            flavour={wrapper.flavour}
            size={size}
            rotationDegrees={rotationDegrees}
            isReadOnly={isReadOnly}
            highlightOffset={highlightOffset}
          />
        )}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  pressed: { transform: [{ scale: 0.94 }] },
  side: { maxWidth: '100%' },
  tag: { marginVertical: SPACING.xs },
});
