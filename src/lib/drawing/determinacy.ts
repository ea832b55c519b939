import { wrapIndex } from '@/lib/geometry/cyclic';
import type { Direction } from '@/lib/geometry/outline';
import {
  calculateDotProduct,
  calculateMagnitude,
  scaleVector,
  sumVectors,
  type Vector,
} from '@/lib/geometry/vector';
import type { Drawing } from '@/types/drawing.types';

import { getSideCount, isSideTyped } from './edits';
import { findParallelSides, getSideVector, listFollowingSides } from './parallelSides';
import {
  areInSameQuadrant,
  findMainAxis,
  findSlantedSides,
  groupSlantedSides,
  isTriangle,
} from './slants';

/** The rounding error of a length that is measured to the nearest centimetre. */
export const MEASUREMENT_TOLERANCE_MM = 5;

/** True for an outline's only slanted side once every other side is typed. */
export function isCalculatedSlant(drawing: Drawing, sideIndex: number): boolean {
  const otherIndexes = listFollowingSides(drawing, sideIndex);
  // The third side of a triangle sets its angles, including one that is sketched as 90°.
  if (otherIndexes.length < 3) return false;
  if (!otherIndexes.every((index) => isSideTyped(drawing, index))) return false;
  const slantedIndexes = findSlantedSides(drawing);
  return slantedIndexes.length === 1 && slantedIndexes[0] === sideIndex;
}

/** True when the side's length is typed, or follows from typed lengths and right angles alone. */
export function isSideDetermined(drawing: Drawing, sideIndex: number): boolean {
  if (isSideTyped(drawing, sideIndex) || isCalculatedSlant(drawing, sideIndex)) return true;
  const parallelIndexes = findParallelSides(drawing, sideIndex);
  return (
    parallelIndexes.length > 0 &&
    parallelIndexes.every((index) => isSideTyped(drawing, index)) &&
    findSlantedSides(drawing).length === 0
  );
}

/** Returns the first side from `startIndex` on whose length is not determined, or null. */
export function findUndeterminedSide(drawing: Drawing, startIndex: number): number | null {
  const sideIndex = wrapIndex(startIndex, getSideCount(drawing));
  const sideIndexes = [sideIndex, ...listFollowingSides(drawing, sideIndex)];
  return sideIndexes.find((index) => !isSideDetermined(drawing, index)) ?? null;
}

/**
 * Two chords of known lengths also close the outline when reflected across their sum. The sketch
 * excludes that solution only if it moves a chord to another quadrant.
 */
function hasSecondSolution(chords: readonly Vector[], axis: Direction): boolean {
  const sum = sumVectors(chords);
  const sumMm = calculateMagnitude(sum);
  if (sumMm < MEASUREMENT_TOLERANCE_MM) return true;
  return chords.every((chord) => {
    const projection = scaleVector(sum, calculateDotProduct(chord, sum) / sumMm ** 2);
    const reflection = sumVectors([scaleVector(projection, 2), scaleVector(chord, -1)]);
    return areInSameQuadrant(chord, reflection, axis);
  });
}

/** True when the same typed lengths would give another shape from other sketched angles. */
export function dependsOnSketchedAngle(drawing: Drawing): boolean {
  const groups = groupSlantedSides(drawing);
  if (groups.length === 0) return false;
  if (findUndeterminedSide(drawing, 0) !== null) return true;
  if (groups.length === 1 || isTriangle(drawing)) return false;
  // Closing the outline gives two equations, which determine at most two angles.
  if (groups.length > 2) return true;
  const chords = groups.map((group) =>
    sumVectors(group.map((sideIndex) => getSideVector(drawing, sideIndex))),
  );
  return hasSecondSolution(chords, findMainAxis(drawing));
}
