import { findTouchTarget } from './hitTesting';
import { createTemplateDrawing } from './templates';

/** The rectangle covers 250 by 200 pixels. */
const VIEWPORT = { pixelsPerMm: 0.05, origin: { xPx: 0, yPx: 0 } };
const RECTANGLE = createTemplateDrawing('rectangle', 'm');
const LABELS = [{ sideIndex: 1, center: { xPx: 250, yPx: 100 }, widthPx: 100, heightPx: 24 }];

it.each([
  ['a vertex, although its side is closer', 235, 2, { kind: 'vertex', vertexIndex: 1 }],
  ['a side', 80, 195, { kind: 'side', sideIndex: 2 }],
  ['the end of a wide label', 295, 100, { kind: 'side', sideIndex: 1 }],
  ['the strip beside a side', 80, -30, { kind: 'besideSide', sideIndex: 0 }],
  ['nothing far from every side', 100, 100, null],
])('finds %s', (_, xPx, yPx, expected) => {
  expect(findTouchTarget(RECTANGLE, VIEWPORT, LABELS, { xPx, yPx })).toEqual(expected);
});

it('finds a short side between two vertices that are both in reach', () => {
  const viewport = { ...VIEWPORT, pixelsPerMm: 0.006 };
  expect(findTouchTarget(RECTANGLE, viewport, [], { xPx: 14, yPx: -2 })).toEqual({
    kind: 'side',
    sideIndex: 0,
  });
});

it('ignores the closing edge of an open outline', () => {
  const drawing = { ...RECTANGLE, isClosed: false };
  expect(findTouchTarget(drawing, VIEWPORT, [], { xPx: 0, yPx: 100 })).toBeNull();
});
