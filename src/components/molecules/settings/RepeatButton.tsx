import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { IconName } from '@components/atoms/AppIcon';
import { AppIconButton } from '@components/atoms/AppIconButton';

export const REPEAT_INTERVAL_MS = 160;

interface RepeatButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

/** Calls `onPress` once for a tap, and repeatedly from a long press until its release. */
export function RepeatButton({
  icon,
  accessibilityLabel,
  onPress,
}: RepeatButtonProps): ReactElement {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isRepeating) {
      return undefined;
    }
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  function startRepeating(): void {
    onPress();
    setIsRepeating(true);
  }

  return (
    <AppIconButton
      icon={icon}
      color='primary'
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      onLongPress={startRepeating}
      onPressOut={() => setIsRepeating(false)}
    />
  );
}
