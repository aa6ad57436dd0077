import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { getScallopedCirclePath } from '@components/atoms/artwork/getScallopedCirclePath';
import type { DaySummary } from '@domain/weekSummary';
import { useAppTheme } from '@hooks/useAppTheme';
import { PAPER_COLORS } from '@styles/artworkColors';
import type { ColorRole } from '@styles/theme';

import { CHART_GRID_SIZE, getPolarPoint, WRAPPER_RING_RADIUS } from './chartLayout';

const SCALLOP_COUNT = 35;
const RIM_RADIUS = 168;
const INNER_RADIUS = 124;
const CENTER_RADIUS = 40;
const RIM_DOT_RADII = [137, 147, 157];

const RIM_PATH = getScallopedCirclePath(RIM_RADIUS, SCALLOP_COUNT);

interface ChartBackgroundProps {
  days: readonly DaySummary[];
  size: number;
  rimColor: ColorRole;
}

/** The circle, with one sector for each of `days` and a dashed ring in each empty one. */
export function ChartBackground({ days, size, rimColor }: ChartBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  const center = CHART_GRID_SIZE / 2;

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${CHART_GRID_SIZE} ${CHART_GRID_SIZE}`}>
      <G transform={`translate(${center} ${center})`}>
        <Path d={RIM_PATH} transform='translate(0 3.5)' fill={PAPER_COLORS.shadow} opacity={0.1} />
        <Path
          d={RIM_PATH}
          fill={colors[rimColor]}
          stroke={colors.primary}
          strokeOpacity={0.3}
          strokeWidth={1.2}
          strokeLinejoin='round'
        />
        <Circle r={INNER_RADIUS} fill={colors.surfaceVariant} />
        <Circle cy={2} r={INNER_RADIUS - 2} fill={colors.surface} />
        <Circle
          r={INNER_RADIUS}
          fill='none'
          stroke={colors.primary}
          strokeOpacity={0.45}
          strokeWidth={1.2}
        />
        {days.length > 1 &&
          days.map(({ day }, index) => (
            <SectorBoundary key={day} turns={(index + 0.5) / days.length} />
          ))}
        {days.map(
          ({ day, isEmpty }, index) =>
            isEmpty && <EmptyDayRing key={day} turns={index / days.length} />
        )}
        <Circle r={CENTER_RADIUS} fill={colors.surfaceVariant} />
      </G>
    </Svg>
  );
}

function SectorBoundary({ turns }: { turns: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G transform={`rotate(${360 * turns})`}>
      <Line
        y1={-CENTER_RADIUS - 7}
        y2={-INNER_RADIUS + 8}
        stroke={colors.surfaceVariant}
        strokeWidth={2}
        strokeLinecap='round'
      />
      {RIM_DOT_RADII.map((radius, index) => (
        <Circle key={radius} cy={-radius} r={1.5 + index / 2} fill={colors.primary} opacity={0.3} />
      ))}
    </G>
  );
}

function EmptyDayRing({ turns }: { turns: number }): ReactElement {
  const { colors } = useAppTheme();
  const { x, y } = getPolarPoint(turns, WRAPPER_RING_RADIUS);
  return (
    <Circle
      cx={x}
      cy={y}
      r={17}
      fill='none'
      stroke={colors.outline}
      strokeWidth={1.4}
      strokeDasharray='2.5 4.18'
      strokeLinecap='round'
    />
  );
}
