import type { Vertex, WallSide } from '@/types/room.types';
import {
  buildPolygonRoom,
  buildRectangleRoom,
  buildVertices,
  buildWalls,
} from '@dev/testing/builders';

import { calculateNetArea, calculateRoomAreas } from './roomAreas';

// prettier-ignore
const OUTLINES = {
  lShape: buildVertices([[0, 0], [6000, 0], [6000, 2000], [4000, 2000], [4000, 4000], [0, 4000]]),
  triangle: buildVertices([[0, 0], [4000, 0], [0, 3000]]),
  collinear: buildVertices([[0, 0], [2000, 0], [4000, 0], [4000, 4000], [0, 4000]]),
  shallowTurn: buildVertices([[0, 0], [2000, -1], [4000, 0], [4000, 4000], [0, 4000]]),
  shortJog: buildVertices([[0, 0], [2000, 0], [2000, 50], [4000, 50], [4000, 4000], [0, 4000]]),
  narrowNotch: buildVertices([
    [0, 0], [1900, 0], [1900, 1500], [2100, 1500], [2100, 0], [4000, 0], [4000, 4000], [0, 4000],
  ]),
  courtyard: buildVertices([
    [0, 0], [2900, 0], [2900, 2000], [2000, 2000], [2000, 4000], [4000, 4000], [4000, 2000],
    [3100, 2000], [3100, 0], [6000, 0], [6000, 6000], [0, 6000],
  ]),
};

function setShared(walls: WallSide[], sideIndex: number): WallSide[] {
  return walls.map((wall) => (wall.sideIndex === sideIndex ? { ...wall, type: 'shared' } : wall));
}

function calculatePolygonGross(vertices: Vertex[], walls = buildWalls(vertices.length, 200)) {
  return calculateRoomAreas(buildPolygonRoom(vertices, { walls })).grossAreaMm2.toNumber();
}

function calculateRectangleGross(lengthMm: number, widthMm: number, walls: WallSide[]) {
  return calculateRoomAreas(
    buildRectangleRoom(lengthMm, widthMm, { walls }),
  ).grossAreaMm2.toFixed();
}

describe('net area', () => {
  it.each([
    ['lShape', 20_000_000],
    ['triangle', 6_000_000],
    ['collinear', 16_000_000],
    ['narrowNotch', 15_700_000],
  ] as const)('measures the %s outline', (name, expectedMm2) => {
    expect(calculateNetArea(OUTLINES[name]).toNumber()).toBe(expectedMm2);
  });

  it('keeps every digit of a rectangle at the stored resolution', () => {
    const { netAreaMm2 } = calculateRoomAreas(buildRectangleRoom(999_999.9999, 999_999.9999));
    expect(netAreaMm2.toFixed()).toBe('999999999800.00000001');
  });

  it('is zero without vertices', () => {
    expect(calculateNetArea([]).toNumber()).toBe(0);
  });
});

describe('gross area of a rectangle', () => {
  it('equals the net area without walls', () => {
    expect(calculateRectangleGross(4000, 4000, [])).toBe('16000000');
  });

  it('adds exterior walls in full', () => {
    expect(calculateRectangleGross(4000, 4000, buildWalls(4, 200))).toBe('19360000');
  });

  it('adds half of a shared wall', () => {
    expect(calculateRectangleGross(4000, 4000, setShared(buildWalls(4, 200), 0))).toBe('18920000');
  });

  it('applies a different wall type to each side', () => {
    const walls: WallSide[] = [
      { sideIndex: 0, thicknessMm: 300, type: 'exterior' },
      { sideIndex: 1, thicknessMm: 200, type: 'shared' },
      { sideIndex: 2, thicknessMm: 100, type: 'interior' },
      { sideIndex: 3, thicknessMm: 250, type: 'none' },
    ];
    expect(calculateRectangleGross(5000, 3000, walls)).toBe('17340000');
  });

  it('is 121 sq ft for 10 by 10 ft with 6 in walls', () => {
    expect(calculateRectangleGross(3048, 3048, buildWalls(4, 152.4))).toBe('11241267.84');
  });

  it('does not round half of a shared wall to the stored resolution', () => {
    const walls = buildWalls(1, 103.1875, 'shared');
    expect(calculateRectangleGross(1000, 1000, walls)).toBe('1051593.75');
  });

  it('ignores a wall whose side does not exist', () => {
    const walls: WallSide[] = [{ sideIndex: 4, thicknessMm: 200, type: 'exterior' }];
    expect(calculateRectangleGross(4000, 4000, walls)).toBe('16000000');
  });
});

describe('gross area of a polygon', () => {
  it('mitres convex and reflex corners', () => {
    expect(calculatePolygonGross(OUTLINES.lShape)).toBe(24_160_000);
  });

  it('offsets a counter-clockwise outline outward', () => {
    expect(calculatePolygonGross([...OUTLINES.lShape].reverse())).toBe(24_160_000);
  });

  it('mitres acute corners', () => {
    expect(calculatePolygonGross(OUTLINES.triangle)).toBe(8_640_000);
  });

  it('continues a wall across collinear sides', () => {
    expect(calculatePolygonGross(OUTLINES.collinear)).toBe(19_360_000);
  });

  it('steps between collinear walls of different thickness', () => {
    const walls = setShared(buildWalls(5, 200), 1);
    expect(calculatePolygonGross(OUTLINES.collinear, walls)).toBe(19_140_000);
  });

  it('steps at a shallow turn whose offset lines meet far away', () => {
    const walls = setShared(buildWalls(5, 200), 1);
    expect(calculatePolygonGross(OUTLINES.shallowTurn, walls) / 1e6).toBeCloseTo(19.142, 3);
  });

  it('steps at a side that is shorter than the adjacent wall is thick', () => {
    expect(calculatePolygonGross(OUTLINES.shortJog)).toBe(19_260_000);
  });

  it('counts walls that overlap in a narrow notch once', () => {
    expect(calculatePolygonGross(OUTLINES.narrowNotch)).toBe(19_360_000);
  });

  it('excludes a courtyard that the walls enclose', () => {
    expect(calculatePolygonGross(OUTLINES.courtyard)).toBe(38_400_000);
  });
});
