import { useWindowDimensions } from 'react-native';

import { SCREEN_MARGIN } from '@styles/spacing';

const MAX_ARTWORK_WIDTH = 400;

/** The width of a drawing that spans the screen's content. It is known before the first layout. */
export function useArtworkWidth(): number {
  return Math.min(useWindowDimensions().width - 2 * SCREEN_MARGIN, MAX_ARTWORK_WIDTH);
}
