import { wrapIndex } from '@/lib/geometry/cyclic';
import { calculateEdgeDirection, getEdge, type Direction } from '@/lib/geometry/outline';
import { calculateDotProduct, type Vector } from '@/lib/geometry/vector';
import type { Drawing } from '@/types/drawing.types';

import { getSideCount } from './edits';

/** Allows for the rounding of vertices on slanted sides as short as 20 mm. */
const ANGLE_TOLERANCE_RADIANS = 1e-5;

export function getSideDirection(
  { vertices }: Pick<Drawing, 'vertices'>,
  sideIndex: number,
): Direction {
  return calculateEdgeDirection(getEdge(vertices, sideIndex));
}

/** The displacement from the side's start to its end, in millimetres. */
export function getSideVector({ vertices }: Drawing, sideIndex: number): Vector {
  const { start, end } = getEdge(vertices, sideIndex);
  return { x: end.xMm - start.xMm, y: end.yMm - start.yMm };
}

export function arePerpendicular(first: Direction, second: Direction): boolean {
  return Math.abs(calculateDotProduct(first, second)) < ANGLE_TOLERANCE_RADIANS;
}

export function areParallel(first: Direction, second: Direction): boolean {
  return arePerpendicular(first, { x: -second.y, y: second.x });
}

/** Lists every other side, in outline order from the one after `sideIndex`. */
export function listFollowingSides(drawing: Drawing, sideIndex: number): number[] {
  const sideCount = getSideCount(drawing);
  return Array.from({ length: sideCount - 1 }, (_, offset) =>
    wrapIndex(sideIndex + 1 + offset, sideCount),
  );
}

export function findParallelSides(drawing: Drawing, sideIndex: number): number[] {
  const direction = getSideDirection(drawing, sideIndex);
  return listFollowingSides(drawing, sideIndex).filter((otherIndex) =>
    areParallel(direction, getSideDirection(drawing, otherIndex)),
  );
}
