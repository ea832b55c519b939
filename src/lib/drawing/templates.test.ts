import { calculateNetArea } from '@/lib/geometry/roomAreas';
import { validatePolygon } from '@/lib/geometry/validation';
import { buildVertices } from '@dev/testing/builders';

import { setSideLength } from './sideLength';
import { createBayDrawing, createTemplateDrawing, TEMPLATE_NAMES } from './templates';

const SHAPE_NAMES = TEMPLATE_NAMES.filter((name) => name !== 'blank');
const BAY_SIZE = { openingMm: 2400, frontMm: 1200, depthMm: 500, cornerDistanceMm: 900 };

it.each(SHAPE_NAMES)('starts %s as a valid polygon', (name) => {
  expect(validatePolygon(createTemplateDrawing(name, 'm').vertices)).toBeNull();
});

it.each(SHAPE_NAMES)('starts the imperial %s on whole feet', (name) => {
  const { vertices } = createTemplateDrawing(name, 'ftin');
  for (const coordinateMm of vertices.flatMap(({ xMm, yMm }) => [xMm, yMm])) {
    expect((coordinateMm / 304.8).toFixed(6)).toMatch(/\.000000$/);
  }
});

it('starts the metric L-shape as 6 by 4 m minus 2 by 2 m', () => {
  expect(calculateNetArea(createTemplateDrawing('lShape', 'cm').vertices).toNumber()).toBe(
    20_000_000,
  );
});

it('places a bay by its opening, front, depth and distance from the corner', () => {
  // prettier-ignore
  const expected = buildVertices([[0, 0], [900, 0], [1500, -500], [2700, -500], [3300, 0]]);
  expect(createBayDrawing(BAY_SIZE, 'm').vertices.slice(0, 5)).toEqual(expected);
});

it('keeps the bay when the length of the room is typed', () => {
  expect(setSideLength(createBayDrawing(BAY_SIZE, 'm'), 6, 6000).resizedSideIndexes).toEqual([4]);
});
