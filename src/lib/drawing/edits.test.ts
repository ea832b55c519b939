import { getWall } from '@/lib/geometry/walls';
import type { Drawing } from '@/types/drawing.types';
import { buildVertices, buildWalls } from '@dev/testing/builders';

import {
  copyUniformWalls,
  deleteVertex,
  flipDrawing,
  insertVertex,
  moveVertex,
  rotateDrawing,
  roundVertex,
} from './edits';
import { createTemplateDrawing } from './templates';

const RECTANGLE: Drawing = {
  ...createTemplateDrawing('rectangle', 'm'),
  walls: [100, 200, 300, 400].map((thicknessMm, sideIndex) => ({
    sideIndex,
    thicknessMm,
    type: 'exterior',
  })),
  typedSideIndexes: [3, 1, 0, 2],
};

function getThicknesses({ vertices, walls }: Drawing): number[] {
  return vertices.map((_, sideIndex) => getWall(walls, sideIndex).thicknessMm);
}

describe('roundVertex', () => {
  it('rounds to four decimal places', () => {
    expect(roundVertex({ xMm: 3 * 304.8, yMm: 0.00006 })).toEqual({ xMm: 914.4, yMm: 0.0001 });
  });

  it('clamps to the range that can be stored', () => {
    expect(roundVertex({ xMm: 2e8, yMm: -2e8 })).toEqual({ xMm: 1e8, yMm: -1e8 });
  });
});

describe('insertVertex', () => {
  const split = insertVertex(RECTANGLE, 2, { xMm: 5000, yMm: 1000 });

  it('gives the wall of the split side to both parts', () => {
    expect(getThicknesses(split)).toEqual([100, 200, 200, 300, 400]);
  });

  it('keeps the typed sides other than the split side', () => {
    expect(split.typedSideIndexes).toEqual([4, 0, 3]);
  });
});

describe('deleteVertex', () => {
  it.each([
    [0, [200, 300, 400]],
    [2, [100, 200, 400]],
    [3, [100, 200, 300]],
  ])('keeps walls with their sides when vertex %i is deleted', (vertexIndex, expected) => {
    expect(getThicknesses(deleteVertex(RECTANGLE, vertexIndex))).toEqual(expected);
  });

  it('gives the merged side the only wall of its two parts', () => {
    const drawing = { ...RECTANGLE, walls: RECTANGLE.walls.slice(0, 1) };
    expect(getThicknesses(deleteVertex(drawing, 0))).toEqual([0, 0, 100]);
  });

  it('keeps the typed sides that do not touch the vertex', () => {
    expect(deleteVertex(RECTANGLE, 2).typedSideIndexes).toEqual([2, 0]);
  });

  it('reopens an outline that has two vertices left', () => {
    expect(deleteVertex(deleteVertex(RECTANGLE, 0), 0).isClosed).toBe(false);
  });
});

describe('copyUniformWalls', () => {
  const lShape = createTemplateDrawing('lShape', 'm');

  it('gives a uniform wall to every side of the new outline', () => {
    const source = { ...RECTANGLE, walls: buildWalls(4, 150) };
    expect(copyUniformWalls(source, lShape).walls).toEqual(buildWalls(6, 150));
  });

  it('copies nothing when the walls differ by side', () => {
    expect(copyUniformWalls(RECTANGLE, lShape).walls).toEqual([]);
  });
});

it('no longer counts the sides of a moved vertex as typed', () => {
  expect(moveVertex(RECTANGLE, 0, { xMm: -500, yMm: -500 }).typedSideIndexes).toEqual([1, 2]);
});

it('rotates the top side to the right', () => {
  // prettier-ignore
  const expected = buildVertices([[4000, 0], [4000, 5000], [0, 5000], [0, 0]]);
  expect(rotateDrawing(RECTANGLE)).toEqual({ ...RECTANGLE, vertices: expected });
});

it('flips the right side to the left', () => {
  // prettier-ignore
  const expected = buildVertices([[5000, 0], [0, 0], [0, 4000], [5000, 4000]]);
  expect(flipDrawing(RECTANGLE)).toEqual({ ...RECTANGLE, vertices: expected });
});
