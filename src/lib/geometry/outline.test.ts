import { buildRectangleRoom, buildVertices } from '@dev/testing/builders';

import {
  calculateBounds,
  calculateOutwardNormals,
  calculatePerimeter,
  findLabelPoint,
  getOutline,
} from './outline';

// prettier-ignore
const RECTANGLE = buildVertices([[0, 0], [5000, 0], [5000, 3000], [0, 3000]]);
// prettier-ignore
const TRIANGLE = buildVertices([[-1000, 500], [3000, 500], [-1000, 3500]]);
// prettier-ignore
const U_SHAPE = buildVertices([
  [0, 0], [1000, 0], [1000, 4000], [5000, 4000], [5000, 0], [6000, 0], [6000, 6000], [0, 6000],
]);

it('starts a rectangle with its length along the top', () => {
  expect(getOutline(buildRectangleRoom(5000, 3000))).toEqual(RECTANGLE);
});

it('calculates bounds away from the origin', () => {
  expect(calculateBounds(TRIANGLE)).toEqual({
    minXMm: -1000,
    minYMm: 500,
    widthMm: 4000,
    heightMm: 3000,
  });
});

it('includes the closing edge in the perimeter', () => {
  expect(calculatePerimeter(TRIANGLE)).toBe(12_000);
});

it('points a normal out of a clockwise outline', () => {
  expect(calculateOutwardNormals(TRIANGLE)[1]).toEqual({ x: 0.6, y: 0.8 });
});

it('points a normal out of a counter-clockwise outline', () => {
  expect(calculateOutwardNormals([...TRIANGLE].reverse())[0]).toEqual({ x: 0.6, y: 0.8 });
});

it('puts the label point at the centre of a rectangle', () => {
  expect(findLabelPoint(RECTANGLE)).toEqual({ point: { xMm: 2500, yMm: 1500 }, clearanceMm: 1500 });
});

it('puts the label point on the floor when the centre is outside the outline', () => {
  expect(findLabelPoint(U_SHAPE)).toEqual({ point: { xMm: 3000, yMm: 5000 }, clearanceMm: 1000 });
});
