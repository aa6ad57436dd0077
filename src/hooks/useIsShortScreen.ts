import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 720;

/** True on phones that need smaller artwork to keep their controls in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
