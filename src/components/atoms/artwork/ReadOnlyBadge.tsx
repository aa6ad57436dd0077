import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@hooks/useAppTheme';

const LOBE_ANGLES = Array.from({ length: 10 }, (_, index) => (index * Math.PI) / 5);

/** The badge on a read-only day. */
export function ReadOnlyBadge({ size }: { size: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 24 24'>
      <G fill={colors.outline}>
        <Circle cx={12} cy={12} r={9.5} />
        {LOBE_ANGLES.map(angle => (
          <Circle
            key={angle}
            cx={12 + 8.8 * Math.sin(angle)}
            cy={12 + 8.8 * Math.cos(angle)}
            r={3}
          />
        ))}
      </G>
      <Rect x={8} y={11} width={8} height={6} rx={1.4} fill={colors.surface} />
      <Path
        d='M9.7 11V9.6a2.3 2.3 0 0 1 4.6 0V11'
        fill='none'
        stroke={colors.surface}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
