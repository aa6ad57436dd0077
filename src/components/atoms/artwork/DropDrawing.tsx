import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import type { ArtworkColors } from '@styles/artworkColors';

export function DropDrawing({ fill, stroke, highlight }: ArtworkColors): ReactElement {
  return (
    <>
      <Path
        d='M30 48 7 32l3 8-5 4 4 4-4 4 5 4-3 8zM66 48l23-16-3 8 5 4-4 4 4 4-5 4 3 8z'
        fill={highlight}
        stroke={stroke}
        strokeWidth={1.6}
        strokeLinejoin='round'
      />
      <Path
        d='M27 47 12 41M27 49l-15 6M69 47l15-6M69 49l15 6'
        stroke={stroke}
        strokeOpacity={0.45}
        strokeWidth={1.2}
        strokeLinecap='round'
      />
      <Ellipse cx={48} cy={48} rx={23} ry={18.5} fill={fill} stroke={stroke} strokeWidth={1.6} />
      <Path
        d='M41 30.4Q32 47 38 64.7L42.5 66Q36 47.5 45.5 29.6zM53 29.9Q44 48 50 66.4L54.3 65.8Q48.2 48 57.3 31.1z'
        fill={highlight}
        opacity={0.75}
      />
      <Path d='M27 54q8 12 21 12t21-12q-9 7-21 7t-21-7' fill={stroke} opacity={0.3} />
      <Ellipse cx={48} cy={48} rx={23} ry={18.5} fill='none' stroke={stroke} strokeWidth={1.6} />
    </>
  );
}
