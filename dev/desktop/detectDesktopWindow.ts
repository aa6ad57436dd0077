import { Platform } from 'react-native';

const DESKTOP_MEDIA_QUERY = '(min-width: 760px)';

/** The result chooses the root component, so the page reloads when a resize changes it. */
export function detectDesktopWindow(): boolean {
  if (Platform.OS !== 'web') {
    return false;
  }
  const mediaQuery = matchMedia(DESKTOP_MEDIA_QUERY);
  mediaQuery.addEventListener('change', () => location.reload());
  return mediaQuery.matches;
}
