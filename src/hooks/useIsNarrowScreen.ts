import { useWindowDimensions } from 'react-native';

const MIN_WIDE_SCREEN_WIDTH = 375;

/** True on phones that need fewer columns or shorter buttons to keep a row on one line. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_WIDE_SCREEN_WIDTH;
}
