import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import type { ArtworkColors } from '@styles/artworkColors';

const GLASS_PATH = 'M27 16c0 20 16 24 16 32S27 60 27 80h42c0-20-16-24-16-32s16-12 16-32z';

interface HourglassDrawingProps {
  frame: ArtworkColors;
  sand: ArtworkColors;
  glassColor: string;
}

export function HourglassDrawing({ frame, sand, glassColor }: HourglassDrawingProps): ReactElement {
  return (
    <>
      <Path d={GLASS_PATH} fill={glassColor} />
      <Path
        d='M35 31h26c-4 7-11 10-13 16-2-6-9-9-13-16zM30 80c1-9 12-11 18-17 6 6 17 8 18 17z'
        fill={sand.fill}
      />
      <Path
        d='M48 51v9'
        stroke={sand.fill}
        strokeWidth={2.2}
        strokeDasharray='0.1 4'
        strokeLinecap='round'
      />
      <Path
        d='M37 75q3-3 7-5'
        stroke={sand.highlight}
        strokeWidth={2.4}
        strokeLinecap='round'
        fill='none'
      />
      <Path d={GLASS_PATH} fill='none' stroke={frame.stroke} strokeWidth={2} />
      {[8, 79].map(y => (
        <Rect
          key={y}
          x={20}
          y={y}
          width={56}
          height={9}
          rx={4.5}
          fill={frame.fill}
          stroke={frame.stroke}
          strokeWidth={1.8}
        />
      ))}
      <Path
        d='M26 11.8h16M26 82.8h16'
        stroke={frame.highlight}
        strokeWidth={2}
        strokeLinecap='round'
      />
    </>
  );
}
