import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useAppTheme } from '@hooks/useAppTheme';
import type { DayPart } from '@schemas/calendar';
import { ICON_SIZE } from '@styles/spacing';
import type { ColorRole } from '@styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const DAY_PART_ICONS: Record<DayPart, IconName> = {
  morning: 'weather-sunset-up',
  noon: 'white-balance-sunny',
  evening: 'weather-night',
};

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function AppIcon({
  name,
  size = ICON_SIZE.lg,
  color = 'onSurfaceVariant',
}: AppIconProps): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
