import { buildVertices, buildWalls } from '@dev/testing/builders';

import { calculateWallPolygons } from './wallPolygons';
import { getWall, hasWalls } from './walls';

// prettier-ignore
const SQUARE = buildVertices([[0, 0], [4000, 0], [4000, 4000], [0, 4000]]);

it('reads a side without a record as no wall', () => {
  expect(getWall(buildWalls(1, 200), 2)).toEqual({ sideIndex: 2, thicknessMm: 0, type: 'none' });
});

it.each([
  ['shared', 200, true],
  ['none', 200, false],
  ['exterior', 0, false],
] as const)('counts type %s at %i mm as a wall: %s', (type, thicknessMm, expected) => {
  expect(hasWalls(buildWalls(4, thicknessMm, type))).toBe(expected);
});

describe('calculateWallPolygons', () => {
  it('mitres a wall against its neighbours', () => {
    // prettier-ignore
    const expected = buildVertices([[0, 0], [4000, 0], [4200, -200], [-200, -200]]);
    expect(calculateWallPolygons(SQUARE, buildWalls(4, 200))[0].vertices).toEqual(expected);
  });

  it('draws the half of a shared wall that counts', () => {
    // prettier-ignore
    const vertices = buildVertices([[0, 0], [4000, 0], [4000, -100], [0, -100]]);
    expect(calculateWallPolygons(SQUARE, buildWalls(1, 200, 'shared'))).toEqual([
      { sideIndex: 0, type: 'shared', vertices },
    ]);
  });
});
