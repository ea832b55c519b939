import type { Page } from '@playwright/test';

/** In CSS pixels from the top left of the page. */
interface PagePoint {
  x: number;
  y: number;
}

export const LONG_PRESS_MS = 800;
const MOVE_STEP_COUNT = 12;
/** A finger that lifts while it moves starts a fling, and Chromium then swallows the next tap. */
const RELEASE_DELAY_MS = 150;

/** Puts fingers on the screen. Playwright's own touch API can only tap. */
export async function pressFingers(page: Page, ...startPoints: PagePoint[]) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: PagePoint[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  let currentPoints = startPoints;
  await sendTouches('touchStart', currentPoints);

  return {
    async moveTo(...endPoints: PagePoint[]) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const fraction = step / MOVE_STEP_COUNT;
        const points = currentPoints.map((start, fingerIndex) => {
          const end = endPoints[fingerIndex] ?? start;
          return offsetPoint(start, (end.x - start.x) * fraction, (end.y - start.y) * fraction);
        });
        await sendTouches('touchMove', points);
      }
      currentPoints = endPoints;
    },

    async release() {
      await page.waitForTimeout(RELEASE_DELAY_MS);
      await sendTouches('touchEnd', []);
      await session.detach();
    },
  };
}

export async function dragFinger(page: Page, from: PagePoint, to: PagePoint, { holdMs = 0 } = {}) {
  const finger = await pressFingers(page, from);
  await page.waitForTimeout(holdMs);
  await finger.moveTo(to);
  await finger.release();
}

export function offsetPoint({ x, y }: PagePoint, deltaX: number, deltaY: number): PagePoint {
  return { x: x + deltaX, y: y + deltaY };
}

/** Taps each of `offsets` from `origin`, in order. */
export async function tapOffsets(
  page: Page,
  origin: PagePoint,
  offsets: readonly (readonly [x: number, y: number])[],
) {
  for (const [deltaX, deltaY] of offsets)
    await page.touchscreen.tap(origin.x + deltaX, origin.y + deltaY);
}

/** Locates a vertex of the drawing canvas. The handles are subpaths of one SVG path. */
export async function getVertexPoint(page: Page, vertexIndex: number): Promise<PagePoint> {
  const pathData = (await page.getByTestId('vertex-handles').getAttribute('d')) ?? '';
  const canvasBox = await page.getByTestId('drawing-canvas').boundingBox();
  const match = [...pathData.matchAll(/M(-?[\d.]+) (-?[\d.]+)/g)][vertexIndex];
  if (!canvasBox || !match)
    throw new RangeError(`vertexIndex ${vertexIndex} has no visible handle`);
  return offsetPoint(canvasBox, Number(match[1]), Number(match[2]));
}
