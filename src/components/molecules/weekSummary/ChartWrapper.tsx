import type { ReactElement } from 'react';

import { getWrapperRotation } from '@components/atoms/artwork/getWrapperRotation';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import type { Wrapper } from '@schemas/wrapper';

/** Wrappers lie more loosely on the chart than in a row. */
const ROTATION_FACTOR = 2;

export function ChartWrapper({ wrapper, size }: { wrapper: Wrapper; size: number }): ReactElement {
  return (
    <WrapperArtwork
      shape={wrapper.shape}
      flavour={wrapper.flavour}
      size={size}
      rotationDegrees={ROTATION_FACTOR * getWrapperRotation(wrapper.id)}
    />
  );
}
