import { expect, test, type Page } from '@playwright/test';

import { buildProject } from '@dev/testing/builders';

import {
  getButton,
  getCenter,
  getField,
  getText,
  openProject,
  selectOption,
  tapButton,
} from '../support/app';
import {
  dragFinger,
  getVertexPoint,
  LONG_PRESS_MS,
  offsetPoint,
  pressFingers,
  tapOffsets,
} from '../support/touch';

/** The scale of the blank canvas and of the L-shape template on a 390-point screen. */
const PIXELS_PER_METRE = 290 / 6;
// prettier-ignore
const OUTLINES_M = {
  lShape: [[-3, -2], [3, -2], [3, 0], [1, 0], [1, 2], [-3, 2]],
  triangle: [[-2, -2], [3, -1], [0, 2]],
} as const;

const getArea = (page: Page) => page.getByTestId('drawing-area');

async function tapOutline(page: Page, pointsM: readonly (readonly [number, number])[]) {
  const canvasCenter = await getCenter(page.getByTestId('drawing-canvas'));
  await tapOffsets(
    page,
    canvasCenter,
    pointsM.map(([xM, yM]) => [xM * PIXELS_PER_METRE, yM * PIXELS_PER_METRE]),
  );
}

async function tapSideLabel(page: Page, text: string | RegExp) {
  const { x, y } = await getCenter(getText(page, text));
  await page.touchscreen.tap(x, y);
}

/** Types on the keypad without touching the field, which must already have the focus. */
async function typeLength(page: Page, fieldName: string, text: string, buttonName = 'Next') {
  await expect(getField(page, fieldName)).toBeFocused();
  await page.keyboard.type(text);
  await tapButton(page, buttonName);
}

test.beforeEach(async ({ page }) => {
  await openProject(page, buildProject());
  await tapButton(page, 'Add room');
  await selectOption(page, 'Drawn');
  await expect(page.locator('#keyboard')).toBeHidden();
});

test('acceptance 5: a tapped L is 20.00 sq m, and crossing an edge disables "Done"', async ({
  page,
}) => {
  await tapOutline(page, OUTLINES_M.lShape);
  await expect(getArea(page)).toHaveText('20.00 sq m');
  await expect(getButton(page, 'Done')).toBeEnabled();

  const innerCorner = await getVertexPoint(page, 3);
  await dragFinger(
    page,
    innerCorner,
    offsetPoint(innerCorner, -2 * PIXELS_PER_METRE, 3 * PIXELS_PER_METRE),
  );
  await expect(getText(page, 'Edges cross')).toBeVisible();
  await expect(page.getByTestId('crossing-sides')).toBeVisible();
  await expect(getButton(page, 'Done')).toBeDisabled();
});

test('a tap on the first corner replaces the dashed edge with a side', async ({ page }) => {
  await tapOutline(page, OUTLINES_M.triangle);
  await expect(page.getByTestId('closing-edge')).toBeVisible();
  await tapOutline(page, OUTLINES_M.triangle.slice(0, 1));
  await expect(page.getByTestId('closing-edge')).toBeHidden();
});

test('a triangle typed as 3, 4 and 5 m is 6.00 sq m', async ({ page }) => {
  await tapOutline(page, OUTLINES_M.triangle);
  await tapSideLabel(page, /^A .* m$/);
  await typeLength(page, 'Side A length', '3');
  await typeLength(page, 'Side B length', '4');
  await typeLength(page, 'Side C length', '5', 'Finish');
  await expect(getArea(page)).toHaveText('6.00 sq m');
});

test.describe('on the L-shape template', () => {
  test.beforeEach(async ({ page }) => {
    await tapButton(page, 'L-shape');
    await expect(getArea(page)).toHaveText('20.00 sq m');
  });

  test('a long press deletes a corner on release', async ({ page }) => {
    const finger = await pressFingers(page, await getVertexPoint(page, 3));
    await expect(getText(page, 'Let go to delete this corner')).toBeVisible();
    await finger.release();
    await expect(getArea(page)).toHaveText('22.00 sq m');
  });

  test('a long press becomes a drag when the finger moves', async ({ page }) => {
    const corner = await getVertexPoint(page, 3);
    await dragFinger(page, corner, offsetPoint(corner, -PIXELS_PER_METRE, 0), {
      holdMs: LONG_PRESS_MS,
    });
    await expect(getArea(page)).toHaveText('19.00 sq m');
  });

  test('a tap adds a corner beside a side, but not far from every side', async ({ page }) => {
    // prettier-ignore
    await tapOffsets(page, await getVertexPoint(page, 0), [[100, -90], [PIXELS_PER_METRE, -30]]);
    await expect(getArea(page)).toHaveText('21.50 sq m');
  });

  test('a pinch zooms around the fingers without editing the corner under one', async ({
    page,
  }) => {
    const corner = await getVertexPoint(page, 3);
    const labelCenter = await getCenter(getText(page, 'C 2 m'));
    const opposite = offsetPoint(corner, 2 * PIXELS_PER_METRE, 0);
    const fingers = await pressFingers(page, corner, opposite);
    await fingers.moveTo(offsetPoint(corner, -40, -80), offsetPoint(opposite, 40, 80));
    await fingers.release();
    await expect(page.getByRole('switch', { name: 'Snap 0.2 m' })).toBeVisible();
    expect((await getCenter(getText(page, 'C 2 m'))).y).toBeCloseTo(labelCenter.y, -1);
    await expect(getArea(page)).toHaveText('20.00 sq m');
  });

  test('"Fit to view" undoes a pan', async ({ page }) => {
    const corner = await getVertexPoint(page, 0);
    await dragFinger(page, offsetPoint(corner, 90, 90), offsetPoint(corner, 190, 90));
    await expect.poll(async () => (await getVertexPoint(page, 0)).x).toBeGreaterThan(corner.x + 70);
    await tapButton(page, 'Fit to view');
    await expect.poll(() => getVertexPoint(page, 0)).toEqual(corner);
  });

  test('a tap on another side applies the typed length and marks it', async ({ page }) => {
    await tapSideLabel(page, 'A 6 m');
    await expect(page.locator('#keyboard')).toBeVisible();
    await page.keyboard.type('7');
    await expect(getText(page, 'Side C becomes 3 m')).toBeVisible();
    await tapSideLabel(page, 'F 4 m');
    await expect(getField(page, 'Side F length')).toBeFocused();
    await expect(page.getByTestId('typed-side-label')).toHaveText(['A 7 m']);
  });
});
