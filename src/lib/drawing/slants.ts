import { wrapIndex } from '@/lib/geometry/cyclic';
import type { Direction } from '@/lib/geometry/outline';
import { calculateCrossProduct, calculateDotProduct, type Vector } from '@/lib/geometry/vector';
import type { Drawing } from '@/types/drawing.types';
import type { Vertex } from '@/types/room.types';

import { listSideIndexes } from './edits';
import { areParallel, arePerpendicular, getSideDirection } from './parallelSides';

const GRID_AXIS: Direction = { x: 1, y: 0 };

function isAligned(direction: Direction, axis: Direction): boolean {
  return areParallel(direction, axis) || arePerpendicular(direction, axis);
}

function startsAtRightAngle(drawing: Drawing, sideIndex: number): boolean {
  return arePerpendicular(
    getSideDirection(drawing, sideIndex - 1),
    getSideDirection(drawing, sideIndex),
  );
}

/** The quadrants are those between `axis` and its normal. */
export function areInSameQuadrant(first: Vector, second: Vector, axis: Direction): boolean {
  return (
    calculateDotProduct(axis, first) * calculateDotProduct(axis, second) > 0 &&
    calculateCrossProduct(axis, first) * calculateCrossProduct(axis, second) > 0
  );
}

export function isTriangle({ vertices }: Drawing): boolean {
  return vertices.length === 3;
}

/** Returns the direction with which most right angles are aligned. The grid's axis wins a tie. */
export function findMainAxis(drawing: Drawing): Direction {
  const directions = listSideIndexes(drawing)
    .filter((sideIndex) => startsAtRightAngle(drawing, sideIndex))
    .map((sideIndex) => getSideDirection(drawing, sideIndex));
  let best = { axis: GRID_AXIS, count: 0 };
  for (const axis of [GRID_AXIS, ...directions]) {
    if (2 * best.count >= directions.length) break;
    const count = directions.filter((direction) => isAligned(direction, axis)).length;
    if (count > best.count) best = { axis, count };
  }
  return best.axis;
}

/** Lists the sides that are neither parallel nor perpendicular to the main axis. */
export function findSlantedSides(drawing: Drawing): number[] {
  const axis = findMainAxis(drawing);
  return listSideIndexes(drawing).filter(
    (sideIndex) => !isAligned(getSideDirection(drawing, sideIndex), axis),
  );
}

/** Groups the slanted sides that right angles join. Rotating a whole group keeps those angles. */
export function groupSlantedSides(drawing: Drawing): number[][] {
  return findSlantedSides(drawing)
    .filter((sideIndex) => !startsAtRightAngle(drawing, sideIndex))
    .map((firstIndex) => {
      const group = [firstIndex];
      while (startsAtRightAngle(drawing, firstIndex + group.length)) {
        group.push(wrapIndex(firstIndex + group.length, drawing.vertices.length));
      }
      return group;
    });
}

/** True when every slanted side of `drawing` points into the same quadrant in `vertices`. */
export function keepsSlantQuadrants(drawing: Drawing, vertices: Vertex[]): boolean {
  const axis = findMainAxis(drawing);
  return findSlantedSides(drawing).every((index) =>
    areInSameQuadrant(
      getSideDirection(drawing, index),
      getSideDirection({ vertices }, index),
      axis,
    ),
  );
}
