import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@styles/spacing';

/** Lists the reachable controls that are too small, and the text that overflows its own box. */
export function findLayoutProblems(page: Page) {
  return page.getByTestId('app-container').evaluate((container, minSize) => {
    const CONTROLS = 'input, textarea, [role=button], [role=radio], [role=switch], [role=slider]';
    const findReachable = (selector: string) =>
      [...container.querySelectorAll<HTMLElement>(selector)].filter(
        element => element.checkVisibility() && !element.closest('[aria-hidden=true]')
      );

    const smallControls = findReachable(CONTROLS)
      // On a phone, Paper extends this 40 dp button with a hitSlop, which the browser ignores.
      .filter(control => control.dataset.testid !== 'search-bar-icon')
      .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
      .map(control => `"${control.ariaLabel}" is ${control.offsetWidth}x${control.offsetHeight}`);
    const overflowingTexts = findReachable('[dir=auto]:not(input, textarea)')
      .filter(text => getComputedStyle(text).textOverflow !== 'ellipsis')
      .filter(text => text.scrollWidth > text.clientWidth + 1)
      .map(text => `"${text.textContent}" overflows`);
    return [...smallControls, ...overflowingTexts];
  }, MIN_TOUCH_TARGET);
}
