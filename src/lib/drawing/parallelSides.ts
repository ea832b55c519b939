import { wrapIndex } from '@/lib/geometry/cyclic';
import { calculateEdgeDirection, getEdge, type Direction } from '@/lib/geometry/outline';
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

export function calculateDotProduct(first: Direction, second: Direction): number {
  return first.x * second.x + first.y * second.y;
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

/** A side is determined when it is typed, or when it has parallel sides and all of them are. */
export function isSideDetermined(drawing: Drawing, sideIndex: number): boolean {
  const isTyped = (index: number) => drawing.typedSideIndexes.includes(index);
  if (isTyped(sideIndex)) return true;
  const parallelSides = findParallelSides(drawing, sideIndex);
  return parallelSides.length > 0 && parallelSides.every(isTyped);
}

/** Returns the first side from `startIndex` on whose length is not determined, or null. */
export function findUndeterminedSide(drawing: Drawing, startIndex: number): number | null {
  const sideIndex = wrapIndex(startIndex, getSideCount(drawing));
  const sideIndexes = [sideIndex, ...listFollowingSides(drawing, sideIndex)];
  return sideIndexes.find((index) => !isSideDetermined(drawing, index)) ?? null;
}
