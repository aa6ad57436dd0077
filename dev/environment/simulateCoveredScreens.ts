/** The web navigator's inline style for a screen that another screen covers. */
const COVERED_SCREEN = '[aria-hidden="true"][style*="display: none"]';

/**
 * On a phone a covered screen keeps its layout. Without that, a virtualized list measures its rows
 * as empty, mounts all of them and loses its scroll position.
 */
export function simulateCoveredScreens(): void {
  const style = document.createElement('style');
  style.textContent = `${COVERED_SCREEN} { display: flex !important; visibility: hidden; }`;
  document.head.append(style);
}
