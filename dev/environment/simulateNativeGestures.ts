import { DRAG_ACTIVATION_DISTANCE, LONG_PRESS_DURATION_MS } from '@styles/motion';

const LONG_PRESS_AREA = '[data-testid="long-press-area"]';
const SWIPE_AREA = '[data-testid="swipe-area"]';
/** Gesture handler sets this inline style on the view of every enabled gesture. */
export const GESTURE_AREA = '[style*="touch-action: none"]';

function isInside({ target }: Event, selector: string): boolean {
  return target instanceof Element && target.closest(selector) !== null;
}

/** On a phone, a view that is only held or swiped sideways still lets its scroll view scroll. */
function allowVerticalScrolling(): void {
  const style = document.createElement('style');
  style.textContent = `${LONG_PRESS_AREA}, ${SWIPE_AREA} { touch-action: pan-y !important; }`;
  document.head.append(style);
}

/** On a phone, an active gesture cancels the press. A browser sends a click on release. */
function cancelClicksAfterGestures(): void {
  let gestureStart: PointerEvent | null = null;
  let hasPanned = false;
  let hasLongPressed = false;

  function handlePointerDown(event: PointerEvent): void {
    gestureStart = isInside(event, GESTURE_AREA) ? event : null;
    hasPanned = false;
    hasLongPressed = false;
  }

  function handlePointerMove({ clientX, clientY }: PointerEvent): void {
    if (gestureStart) {
      const distance = Math.hypot(clientX - gestureStart.clientX, clientY - gestureStart.clientY);
      hasPanned ||= distance >= DRAG_ACTIVATION_DISTANCE;
    }
  }

  function handlePointerUp({ timeStamp }: PointerEvent): void {
    hasLongPressed =
      gestureStart !== null &&
      isInside(gestureStart, LONG_PRESS_AREA) &&
      timeStamp - gestureStart.timeStamp >= LONG_PRESS_DURATION_MS;
    gestureStart = null;
  }

  function handleClick(event: MouseEvent): void {
    // A click from the keyboard has a `detail` of 0.
    if (event.detail > 0 && (hasPanned || hasLongPressed)) {
      event.stopPropagation();
    }
  }

  addEventListener('pointerdown', handlePointerDown, { capture: true });
  addEventListener('pointermove', handlePointerMove, { capture: true });
  addEventListener('pointerup', handlePointerUp, { capture: true });
  addEventListener('click', handleClick, { capture: true });
}

/** Makes gestures share touches with scrolling and presses as they do on a phone. */
export function simulateNativeGestures(): void {
  allowVerticalScrolling();
  cancelClicksAfterGestures();
}
