import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface SparkleProps {
  x: number;
  y: number;
  radius: number;
  color: string;
}

/** A four-pointed star, for use inside an `Svg`. */
export function Sparkle({ x, y, radius, color }: SparkleProps): ReactElement {
  return (
    <Path
      d='M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10z'
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
      fill={color}
    />
  );
}
