import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@hooks/useAppTheme';
import type { CharmId } from '@schemas/charm';
import { FLAVOUR_COLORS, GOLD_COLORS, PAPER_COLORS } from '@styles/artworkColors';

import { getScallopedCirclePath } from '../getScallopedCirclePath';
import { DRAWING_BY_CHARM } from './charmDrawings';

const RIM_PATH = getScallopedCirclePath(38, 18);

interface CharmArtworkProps {
  charmId: CharmId;
  size: number;
  /** False draws only outlines, in the theme's colours. */
  isEarned: boolean;
}

export function CharmArtwork({ charmId, size, isEarned }: CharmArtworkProps): ReactElement {
  const { colors } = useAppTheme();
  const Drawing = DRAWING_BY_CHARM[charmId];
  const outlineColors = {
    fill: colors.surfaceVariant,
    stroke: colors.outline,
    highlight: colors.surface,
  };

  return (
    <Svg aria-hidden width={size} height={size} viewBox='-50 -55 100 100'>
      {isEarned ? (
        <>
          <Circle cy={-47} r={6} fill='none' stroke={GOLD_COLORS.stroke} strokeWidth={3.6} />
          <Circle cy={-47} r={6} fill='none' stroke={GOLD_COLORS.fill} strokeWidth={1.6} />
          <Path
            d={RIM_PATH}
            fill={GOLD_COLORS.fill}
            stroke={GOLD_COLORS.stroke}
            strokeWidth={1.2}
          />
          <Path
            d='M-34-11A36 36 0 0 1-11-34'
            fill='none'
            stroke={GOLD_COLORS.highlight}
            strokeWidth={2.4}
            strokeLinecap='round'
          />
          <Circle
            r={32.5}
            fill={PAPER_COLORS.background}
            stroke={GOLD_COLORS.stroke}
            strokeWidth={1}
          />
        </>
      ) : (
        <G
          fill='none'
          stroke={colors.outline}
          strokeWidth={1.2}
          strokeLinecap='round'
          opacity={0.7}
        >
          <Path d='M0-54v15' />
          <Circle r={38} strokeDasharray='3 4.46' />
        </G>
      )}
      <G transform='scale(0.56) translate(-48 -48)'>
        <Drawing getColors={flavour => (isEarned ? FLAVOUR_COLORS[flavour] : outlineColors)} />
      </G>
    </Svg>
  );
}
