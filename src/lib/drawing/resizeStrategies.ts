import { getCyclicItem, wrapIndex } from '@/lib/geometry/cyclic';
import { translateVertex, type Direction } from '@/lib/geometry/outline';
import {
  calculateCrossProduct,
  calculateDotProduct,
  rotateVector,
  scaleVector,
  type Vector,
} from '@/lib/geometry/vector';
import type { Drawing } from '@/types/drawing.types';
import type { Vertex } from '@/types/room.types';

import { solveClosure, type Unknowns } from './closureSolver';
import { getSideLength, ROUNDING_TOLERANCE_MM, roundVertex } from './edits';
import { areParallel, getSideDirection, getSideVector } from './parallelSides';
import { findMainAxis, findSlantedSides } from './slants';

export interface ResizeRequest {
  drawing: Drawing;
  sideIndex: number;
  lengthMm: number;
}

/**
 * Moves the vertices between the side and side `absorberIndex` together. Returns null when that
 * side is parallel and would vanish or reverse. An absorber that is not parallel rotates.
 */
export function shiftVerticesBetween(
  { drawing, sideIndex, lengthMm }: ResizeRequest,
  absorberIndex: number,
): Vertex[] | null {
  const direction = getSideDirection(drawing, sideIndex);
  const absorberDirection = getSideDirection(drawing, absorberIndex);
  const differenceMm = lengthMm - getSideLength(drawing, sideIndex);
  const remainderMm =
    getSideLength(drawing, absorberIndex) -
    differenceMm * calculateDotProduct(direction, absorberDirection);
  if (areParallel(direction, absorberDirection) && remainderMm < ROUNDING_TOLERANCE_MM) return null;

  const getOffset = (index: number) => wrapIndex(index - sideIndex - 1, drawing.vertices.length);
  return drawing.vertices.map((vertex, vertexIndex) =>
    getOffset(vertexIndex) <= getOffset(absorberIndex)
      ? roundVertex(translateVertex(vertex, direction, differenceMm))
      : vertex,
  );
}

/** Rotates `side` to the diagonal of its quadrant between `axis` and its normal. */
function rotateToDiagonal(side: Vector, axis: Direction): Vector {
  const sine = calculateCrossProduct(axis, side);
  const cosine = calculateDotProduct(axis, side);
  const diagonalRad = Math.atan2(Math.sign(sine), Math.sign(cosine));
  return rotateVector(side, diagonalRad - Math.atan2(sine, cosine));
}

/** Returns the side vectors with the side resized, and `scaledIndexes` scaled by the same factor. */
export function scaleSides(
  { drawing, sideIndex, lengthMm }: ResizeRequest,
  scaledIndexes: readonly number[] = [],
): Vector[] {
  const factor = lengthMm / getSideLength(drawing, sideIndex);
  return drawing.vertices.map((_, index) => {
    const side = getSideVector(drawing, index);
    return index === sideIndex || scaledIndexes.includes(index) ? scaleVector(side, factor) : side;
  });
}

/** Returns the side vectors with the side resized, and every slanted side at 45°. */
export function resetSlantAngles(request: ResizeRequest): Vector[] {
  const axis = findMainAxis(request.drawing);
  const slantedIndexes = findSlantedSides(request.drawing);
  return scaleSides(request).map((side, index) =>
    slantedIndexes.includes(index) ? rotateToDiagonal(side, axis) : side,
  );
}

/** Closes `initialSides` by changing only `unknowns`. The side's start vertex does not move. */
export function solveOutline(
  { drawing, sideIndex }: ResizeRequest,
  initialSides: readonly Vector[],
  unknowns: Unknowns,
): Vertex[] | null {
  const sides = solveClosure(initialSides, unknowns, findMainAxis(drawing));
  if (!sides) return null;

  const vertices = [...drawing.vertices];
  let position = getCyclicItem(vertices, sideIndex);
  for (let offset = 1; offset < vertices.length; offset += 1) {
    const { x, y } = getCyclicItem(sides, sideIndex + offset - 1);
    position = { xMm: position.xMm + x, yMm: position.yMm + y };
    vertices[wrapIndex(sideIndex + offset, vertices.length)] = roundVertex(position);
  }
  return vertices;
}
