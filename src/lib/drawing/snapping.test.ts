import { getGridStep, snapVertex } from './snapping';

const ORIGIN = { xPx: 0, yPx: 0 };
const VIEWPORT = { pixelsPerMm: 0.05, origin: ORIGIN };

it.each([
  ['m', 0.05, 500],
  ['m', 0.2, 100],
  ['ftin', 0.05, 304.8],
  ['ftin', 0.6, 25.4],
  ['yd', 0.05, 457.2],
] as const)(
  'spaces the %s grid at %d pixels per millimetre by %d mm',
  (unit, pixelsPerMm, expectedMm) => {
    expect(getGridStep(unit, { pixelsPerMm, origin: ORIGIN })).toBe(expectedMm);
  },
);

it('snaps to the nearest grid point', () => {
  expect(snapVertex({ xMm: 900, yMm: -100 }, [], 'ftin', VIEWPORT)).toEqual({ xMm: 914.4, yMm: 0 });
});

it('aligns with a close neighbour that is off the grid', () => {
  const neighbours = [{ xMm: 5130, yMm: 0 }];
  expect(snapVertex({ xMm: 5020, yMm: 2900 }, neighbours, 'm', VIEWPORT)).toEqual({
    xMm: 5130,
    yMm: 3000,
  });
});
