import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** The centre of an element, or a point in viewport coordinates. */
type TouchTarget = Locator | Point;

const MOVE_STEP_COUNT = 16;
const FRAME_DURATION_MS = 16;
const LONG_PRESS_DURATION_MS = 900;
/** Long enough for the velocity to fall to zero, so that a drag does not end as a fling. */
const DROP_DELAY_MS = 150;

async function getPoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`target must be visible, received ${target}`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends real touch input, so that gestures compete with scrolling as they do on a phone. */
export async function createTouchDriver(page: Page) {
  const session = await page.context().newCDPSession(page);

  /** Puts a pointer down on `target` and keeps it there until `release`. */
  async function press(target: TouchTarget) {
    if (!('x' in target)) {
      await target.scrollIntoViewIfNeeded();
    }
    let position = await getPoint(target);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });

    async function moveBy({ x = 0, y = 0 }: Partial<Point>) {
      const start = position;
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const progress = step / MOVE_STEP_COUNT;
        position = { x: start.x + x * progress, y: start.y + y * progress };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [position],
        });
        await page.waitForTimeout(FRAME_DURATION_MS);
      }
    }

    async function moveTo(destination: TouchTarget) {
      const { x, y } = await getPoint(destination);
      await moveBy({ x: x - position.x, y: y - position.y });
    }

    async function release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    return { moveBy, moveTo, release };
  }

  return {
    press,
    async drag(source: TouchTarget, destination: TouchTarget) {
      const finger = await press(source);
      await finger.moveTo(destination);
      await page.waitForTimeout(DROP_DELAY_MS);
      await finger.release();
    },
    async swipe(source: TouchTarget, distance: Partial<Point>) {
      const finger = await press(source);
      await finger.moveBy(distance);
      await finger.release();
    },
    async longPress(target: TouchTarget) {
      const finger = await press(target);
      await page.waitForTimeout(LONG_PRESS_DURATION_MS);
      await finger.release();
    },
  };
}
