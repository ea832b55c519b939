import { fitViewport, toPlanPoint, toScreenPoint, zoomViewport } from './viewport';

const VIEWPORT = { pixelsPerMm: 0.05, origin: { xPx: 40, yPx: 100 } };
const SIZE = { widthPx: 400, heightPx: 600 };
const INSETS = { top: 100, right: 50, bottom: 200, left: 50 };

it('converts millimetres to pixels', () => {
  expect(toScreenPoint(VIEWPORT, { xMm: 2000, yMm: -1000 })).toEqual({ xPx: 140, yPx: 50 });
});

it('converts pixels to millimetres', () => {
  expect(toPlanPoint(VIEWPORT, { xPx: 140, yPx: 50 })).toEqual({ xMm: 2000, yMm: -1000 });
});

it('centres the bounds inside the insets', () => {
  const bounds = { minXMm: 0, minYMm: 0, widthMm: 6000, heightMm: 4000 };
  expect(fitViewport(bounds, SIZE, INSETS)).toEqual({
    pixelsPerMm: 0.05,
    origin: { xPx: 50, yPx: 150 },
  });
});

it('keeps the focal point in place while zooming', () => {
  expect(zoomViewport(VIEWPORT, 2, { xPx: 140, yPx: 50 })).toEqual({
    pixelsPerMm: 0.1,
    origin: { xPx: -60, yPx: 150 },
  });
});

it.each([
  [1e6, 2],
  [1e-6, 0.0001],
])('limits a zoom by %d to %d pixels per millimetre', (factor, expected) => {
  expect(zoomViewport(VIEWPORT, factor, VIEWPORT.origin).pixelsPerMm).toBe(expected);
});
