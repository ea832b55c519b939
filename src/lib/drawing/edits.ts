import { wrapIndex } from '@/lib/geometry/cyclic';
import { calculateBounds, calculateEdgeLength, getEdge } from '@/lib/geometry/outline';
import { getWall } from '@/lib/geometry/walls';
import type { Drawing } from '@/types/drawing.types';
import { MAX_COORDINATE_MM, MIN_VERTEX_COUNT, type Vertex } from '@/types/room.types';

const STORED_UNITS_PER_MM = 10_000;
/** Larger than the error that rounding both of a side's vertices can cause. */
export const ROUNDING_TOLERANCE_MM = 0.0005;

export const EMPTY_DRAWING: Drawing = {
  vertices: [],
  walls: [],
  typedSideIndexes: [],
  isClosed: false,
};

function roundCoordinate(coordinateMm: number): number {
  const clampedMm = Math.min(Math.max(coordinateMm, -MAX_COORDINATE_MM), MAX_COORDINATE_MM);
  // Adding 0 turns -0 into 0.
  return Math.round(clampedMm * STORED_UNITS_PER_MM) / STORED_UNITS_PER_MM + 0;
}

/** Brings a vertex to the resolution and range in which vertices are stored. */
export function roundVertex(vertex: Vertex): Vertex {
  return { xMm: roundCoordinate(vertex.xMm), yMm: roundCoordinate(vertex.yMm) };
}

/** Two vertices have one side. From three on, the closing edge counts as a side. */
export function getSideCount({ vertices }: Drawing): number {
  return vertices.length >= MIN_VERTEX_COUNT ? vertices.length : Math.max(vertices.length - 1, 0);
}

export function listSideIndexes(drawing: Drawing): number[] {
  return Array.from({ length: getSideCount(drawing) }, (_, sideIndex) => sideIndex);
}

export function getSideLength({ vertices }: Pick<Drawing, 'vertices'>, sideIndex: number): number {
  return calculateEdgeLength(getEdge(vertices, sideIndex));
}

export function isSideTyped({ typedSideIndexes }: Drawing, sideIndex: number): boolean {
  return typedSideIndexes.includes(sideIndex);
}

export function isSideResized(drawing: Drawing, vertices: Vertex[], sideIndex: number): boolean {
  const differenceMm = getSideLength(drawing, sideIndex) - getSideLength({ vertices }, sideIndex);
  return Math.abs(differenceMm) > ROUNDING_TOLERANCE_MM;
}

/** A side whose length changes is no longer a typed side. */
export function moveVertex(drawing: Drawing, vertexIndex: number, position: Vertex): Drawing {
  const vertices = drawing.vertices.map((vertex, index) =>
    index === vertexIndex ? roundVertex(position) : vertex,
  );
  const typedSideIndexes = drawing.typedSideIndexes.filter(
    (sideIndex) => !isSideResized(drawing, vertices, sideIndex),
  );
  return { ...drawing, vertices, typedSideIndexes };
}

/** Inserts a vertex at `vertexIndex`. The side that it splits gives its wall to both parts. */
export function insertVertex(drawing: Drawing, vertexIndex: number, position: Vertex): Drawing {
  const splitSideIndex = vertexIndex - 1;
  const shiftIndex = (sideIndex: number) =>
    sideIndex > splitSideIndex ? sideIndex + 1 : sideIndex;
  const vertices = [...drawing.vertices];
  vertices.splice(vertexIndex, 0, roundVertex(position));
  return {
    ...drawing,
    vertices,
    walls: drawing.walls.flatMap((wall) =>
      wall.sideIndex === splitSideIndex
        ? [wall, { ...wall, sideIndex: vertexIndex }]
        : { ...wall, sideIndex: shiftIndex(wall.sideIndex) },
    ),
    typedSideIndexes: drawing.typedSideIndexes
      .filter((sideIndex) => sideIndex !== splitSideIndex)
      .map(shiftIndex),
  };
}

/** The merged side keeps the wall of the side before the vertex, or else of the side after it. */
export function deleteVertex(drawing: Drawing, vertexIndex: number): Drawing {
  const vertices = drawing.vertices.filter((_, index) => index !== vertexIndex);
  if (vertices.length === 0) return EMPTY_DRAWING;

  const incomingSideIndex = wrapIndex(vertexIndex - 1, drawing.vertices.length);
  const hasIncomingWall = getWall(drawing.walls, incomingSideIndex).type !== 'none';
  const discardedSideIndex = hasIncomingWall ? vertexIndex : incomingSideIndex;
  const shiftIndex = (sideIndex: number) =>
    sideIndex >= vertexIndex ? wrapIndex(sideIndex - 1, vertices.length) : sideIndex;
  return {
    vertices,
    walls: drawing.walls
      .filter((wall) => wall.sideIndex !== discardedSideIndex)
      .map((wall) => ({ ...wall, sideIndex: shiftIndex(wall.sideIndex) })),
    typedSideIndexes: drawing.typedSideIndexes
      .filter((sideIndex) => sideIndex !== incomingSideIndex && sideIndex !== vertexIndex)
      .map(shiftIndex),
    isClosed: drawing.isClosed && vertices.length >= MIN_VERTEX_COUNT,
  };
}

/** When every side of `source` has the same wall, gives that wall to every side of `target`. */
export function copyUniformWalls(source: Drawing, target: Drawing): Drawing {
  const { type, thicknessMm } = getWall(source.walls, 0);
  const isUniform = listSideIndexes(source)
    .map((sideIndex) => getWall(source.walls, sideIndex))
    .every((wall) => wall.type === type && wall.thicknessMm === thicknessMm);
  if (type === 'none' || !isUniform) return target;
  const walls = listSideIndexes(target).map((sideIndex) => ({ sideIndex, thicknessMm, type }));
  return { ...target, walls };
}

/** Rotates the outline 90° clockwise. Its top left bound is unchanged, so it stays on the grid. */
export function rotateDrawing(drawing: Drawing): Drawing {
  const { minXMm, minYMm, heightMm } = calculateBounds(drawing.vertices);
  const vertices = drawing.vertices.map(({ xMm, yMm }) =>
    roundVertex({ xMm: minXMm + heightMm - (yMm - minYMm), yMm: minYMm + (xMm - minXMm) }),
  );
  return { ...drawing, vertices };
}

/** Mirrors the outline left to right within its bounds. */
export function flipDrawing(drawing: Drawing): Drawing {
  const { minXMm, widthMm } = calculateBounds(drawing.vertices);
  const vertices = drawing.vertices.map(({ xMm, yMm }) =>
    roundVertex({ xMm: minXMm + widthMm - (xMm - minXMm), yMm }),
  );
  return { ...drawing, vertices };
}
