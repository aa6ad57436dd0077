import type { ComponentType, ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { CharmId } from '@schemas/charm';
import { FLAVOURS, type Flavour } from '@schemas/wrapper';
import type { ArtworkColors } from '@styles/artworkColors';

import { DropDrawing } from '../DropDrawing';
import { HourglassDrawing } from '../HourglassDrawing';
import { PackBoxDrawing, BINDING_PATHS } from '../PackDrawing';

interface CharmDrawingProps {
  getColors: (flavour: Flavour) => ArtworkColors;
}

const PETAL_ANGLES = [0, 72, 144, 216, 288];
const PACK_LAYOUT = [
  { flavour: 'cherry', x: 5, y: 2 },
  { flavour: 'lemon', x: 47, y: 2 },
  { flavour: 'lime', x: 5, y: 43 },
  { flavour: 'grape', x: 47, y: 43 },
] as const;

function FirstWrapperDrawing({ getColors }: CharmDrawingProps): ReactElement {
  return (
    <G transform='rotate(-24 48 48) translate(-5 -5) scale(1.1)'>
      <DropDrawing {...getColors('cherry')} />
    </G>
  );
}

function FirstHeldPauseDrawing({ getColors }: CharmDrawingProps): ReactElement {
  return (
    <HourglassDrawing
      frame={getColors('grape')}
      sand={getColors('orange')}
      glassColor={getColors('white').highlight}
    />
  );
}

function FiveHeldPausesDrawing({ getColors }: CharmDrawingProps): ReactElement {
  const petal = getColors('strawberry');
  const center = getColors('lemon');
  return (
    <>
      {PETAL_ANGLES.map(angle => (
        <G key={angle} transform={`rotate(${angle} 48 48)`}>
          <Path
            d='M48 48C28 34 28 10 41 6l7 5 7-5c13 4 13 28-7 42z'
            fill={petal.fill}
            stroke={petal.stroke}
            strokeWidth={2}
            strokeLinejoin='round'
          />
          <Path d='M48 33V22' stroke={petal.highlight} strokeWidth={3.5} strokeLinecap='round' />
        </G>
      ))}
      <Circle cx={48} cy={48} r={10} fill={center.fill} stroke={center.stroke} strokeWidth={2} />
    </>
  );
}

function TwoEmptyDaysDrawing({ getColors }: CharmDrawingProps): ReactElement {
  const { fill, stroke, highlight } = getColors('lime');
  return (
    <G strokeLinecap='round' strokeLinejoin='round'>
      <Path
        d='M46 64C20 68 7 52 8 30c24-1 40 10 38 34zM48 52C44 26 58 11 84 13c2 26-11 41-36 39z'
        fill={fill}
        stroke={stroke}
        strokeWidth={2}
      />
      <Path d='M40 58 21 41M54 45l19-21' stroke={highlight} strokeWidth={3} />
      <Path d='M46 88q3-14 0-24l2-12' fill='none' stroke={stroke} strokeWidth={4} />
    </G>
  );
}

function FourPacksDrawing({ getColors }: CharmDrawingProps): ReactElement {
  return (
    <>
      {PACK_LAYOUT.map(({ flavour, x, y }) => (
        <G key={flavour} transform={`translate(${x} ${y}) scale(0.47)`}>
          <PackBoxDrawing {...getColors(flavour)} />
          <Path
            d={Object.values(BINDING_PATHS).join('')}
            fill='none'
            stroke={getColors(flavour).stroke}
            strokeWidth={4.5}
          />
        </G>
      ))}
    </>
  );
}

function AllFlavoursDrawing({ getColors }: CharmDrawingProps): ReactElement {
  const center = getColors('white');
  return (
    <>
      {FLAVOURS.map((flavour, index) => (
        <Path
          key={flavour}
          d='M48 48Q34 26 48 6a42 42 0 0 1 29.7 12.3Q53.7 22.5 48 48z'
          transform={`rotate(${index * 45} 48 48)`}
          fill={getColors(flavour).fill}
          stroke={getColors(flavour).stroke}
          strokeWidth={1.6}
          strokeLinejoin='round'
        />
      ))}
      <Circle
        cx={48}
        cy={48}
        r={6}
        fill={center.highlight}
        stroke={center.stroke}
        strokeWidth={1.6}
      />
    </>
  );
}

/** Each drawing is laid out on the 96 by 96 grid of the wrapper drawings. */
export const DRAWING_BY_CHARM: Record<CharmId, ComponentType<CharmDrawingProps>> = {
  firstWrapper: FirstWrapperDrawing,
  firstHeldPause: FirstHeldPauseDrawing,
  fiveHeldPauses: FiveHeldPausesDrawing,
  twoEmptyDays: TwoEmptyDaysDrawing,
  fourPacks: FourPacksDrawing,
  allFlavours: AllFlavoursDrawing,
};
