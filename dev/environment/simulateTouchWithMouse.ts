import { DRAG_ACTIVATION_DISTANCE } from '@styles/motion';

import { GESTURE_AREA } from './simulateNativeGestures';

/** On a phone, scroll bars take no width and a drag selects no text. */
const MOUSE_STYLE = `@media (pointer: fine) {
  * { scrollbar-width: none; }
  div { user-select: none; }
}`;

/** Returns `null` if a gesture inside the scroll view handles the drag. */
function findHorizontalScrollView(target: EventTarget | null): HTMLElement | null {
  if (!(target instanceof Element) || target.matches(GESTURE_AREA)) {
    return null;
  }
  const isScrollView =
    target instanceof HTMLElement &&
    target.scrollWidth > target.clientWidth &&
    getComputedStyle(target).overflowX === 'auto';
  return isScrollView ? target : findHorizontalScrollView(target.parentElement);
}

function trackDrag(scrollView: HTMLElement, startX: number): void {
  scrollView.style.scrollSnapType = '';
  const isPager = getComputedStyle(scrollView).scrollSnapType !== 'none';
  const startOffset = scrollView.scrollLeft;
  const drag = new AbortController();
  const options = { capture: true, signal: drag.signal };
  let distance = 0;
  let hasDragged = false;

  function handlePointerMove({ clientX }: PointerEvent): void {
    distance = startX - clientX;
    hasDragged ||= Math.abs(distance) >= DRAG_ACTIVATION_DISTANCE;
    if (hasDragged) {
      scrollView.style.scrollSnapType = 'none';
      scrollView.scrollLeft = startOffset + distance;
    }
  }

  function scrollToAdjacentPage(): void {
    const pageIndex = Math.round(startOffset / scrollView.clientWidth) + Math.sign(distance);
    // react-native-web replaces the element's `scrollTo` with React Native's signature.
    scrollView.scroll({ left: pageIndex * scrollView.clientWidth, behavior: 'smooth' });
    scrollView.addEventListener('scrollend', () => (scrollView.style.scrollSnapType = ''), {
      once: true,
    });
  }

  function handlePointerUp(): void {
    if (hasDragged) {
      addEventListener('click', event => event.stopPropagation(), options);
    }
    if (hasDragged && isPager) {
      scrollToAdjacentPage();
    }
    // The click of this release is dispatched before the timer.
    setTimeout(() => drag.abort());
  }

  addEventListener('pointermove', handlePointerMove, options);
  addEventListener('pointerup', handlePointerUp, options);
}

/** Lets a mouse drag horizontal scroll views, which its wheel does not scroll. */
export function simulateTouchWithMouse(): void {
  const style = document.createElement('style');
  style.textContent = MOUSE_STYLE;
  document.head.append(style);

  addEventListener('pointerdown', ({ pointerType, button, target, clientX }) => {
    const scrollView = pointerType === 'mouse' && button === 0 && findHorizontalScrollView(target);
    if (scrollView) {
      trackDrag(scrollView, clientX);
    }
  });
}
