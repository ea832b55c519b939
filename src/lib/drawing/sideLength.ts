import { wrapIndex } from '@/lib/geometry/cyclic';
import { validatePolygon } from '@/lib/geometry/validation';
import type { Drawing } from '@/types/drawing.types';
import type { Vertex } from '@/types/room.types';

import { isCalculatedSlant, MEASUREMENT_TOLERANCE_MM } from './determinacy';
import { getSideCount, getSideLength, isSideResized, isSideTyped } from './edits';
import {
  areParallel,
  findParallelSides,
  getSideDirection,
  listFollowingSides,
} from './parallelSides';
import {
  resetSlantAngles,
  scaleSides,
  shiftVerticesBetween,
  solveOutline,
  type ResizeRequest,
} from './resizeStrategies';
import { findSlantedSides, groupSlantedSides, isTriangle, keepsSlantQuadrants } from './slants';

export interface SideLengthChange {
  drawing: Drawing;
  /** The other sides whose length changes. */
  resizedSideIndexes: number[];
  /** The other sides whose direction changes. */
  rotatedSideIndexes: number[];
  /** The resized sides that lose a length the user typed. These need the user's confirmation. */
  overwrittenSideIndexes: number[];
}

/** Outlines in which the side has the requested length, in order of preference. */
type Candidates = Generator<Vertex[] | null>;

/** Bounds the solver runs per keystroke on an outline with many typed sides. */
const MAX_OVERWRITE_ATTEMPT_COUNT = 8;

/** Lists the other sides that are not typed, nearest first. */
function listUntypedSides({ drawing, sideIndex }: ResizeRequest): number[] {
  const sideCount = drawing.vertices.length;
  const getDistance = (index: number) =>
    Math.min(wrapIndex(index - sideIndex, sideCount), wrapIndex(sideIndex - index, sideCount));
  return listFollowingSides(drawing, sideIndex)
    .filter((index) => !isSideTyped(drawing, index))
    .sort((left, right) => getDistance(left) - getDistance(right));
}

/** Three lengths determine every angle of a triangle, so both of its other sides can rotate. */
function listRotatableSides({ drawing, sideIndex }: ResizeRequest): number[] {
  return isTriangle(drawing) ? listFollowingSides(drawing, sideIndex) : findSlantedSides(drawing);
}

/** The closing edge of an open outline has no direction to keep unless it lies along an axis. */
function isClosingEdgeFree(drawing: Drawing): boolean {
  const closingSideIndex = drawing.vertices.length - 1;
  if (drawing.isClosed || isSideTyped(drawing, closingSideIndex)) return false;
  return getSideCount(drawing) === 1 || findSlantedSides(drawing).includes(closingSideIndex);
}

/** Keeps every typed length. Untyped lengths change before any angle does. */
function* generatePreservingCandidates(request: ResizeRequest): Candidates {
  const { drawing, sideIndex, lengthMm } = request;
  const differenceMm = Math.abs(lengthMm - getSideLength(drawing, sideIndex));
  if (isCalculatedSlant(drawing, sideIndex) && differenceMm <= MEASUREMENT_TOLERANCE_MM) {
    yield drawing.vertices;
  }

  const untypedIndexes = listUntypedSides(request);
  const parallelIndexes = findParallelSides(drawing, sideIndex);
  const absorberIndexes = untypedIndexes.filter((index) => parallelIndexes.includes(index));
  for (const absorberIndex of absorberIndexes) yield shiftVerticesBetween(request, absorberIndex);

  const closingSideIndex = drawing.vertices.length - 1;
  if (sideIndex !== closingSideIndex && isClosingEdgeFree(drawing)) {
    yield shiftVerticesBetween(request, closingSideIndex);
  }

  const sides = scaleSides(request);
  const nearestIndexes = untypedIndexes.slice(0, 2);
  yield solveOutline(request, sides, { resizableIndexes: nearestIndexes, rotatableGroups: [] });

  // The solver converges on a solution near its initial guess, and that solution can be invalid.
  const initialGuesses = [scaleSides(request, absorberIndexes), sides];
  for (const guess of initialGuesses) {
    yield solveOutline(request, guess, { resizableIndexes: untypedIndexes, rotatableGroups: [] });
  }

  const rotatableIndexes = listRotatableSides(request);
  const singleSideGroups = rotatableIndexes.map((index) => [index]);
  for (const rotatableGroups of [groupSlantedSides(drawing), singleSideGroups]) {
    for (const guess of [...initialGuesses, resetSlantAngles(request)]) {
      yield solveOutline(request, guess, { resizableIndexes: untypedIndexes, rotatableGroups });
    }
  }

  const freeSideIndex = untypedIndexes.find((index) => rotatableIndexes.includes(index));
  if (freeSideIndex !== undefined) yield shiftVerticesBetween(request, freeSideIndex);
}

/** Replaces one typed length, oldest first: a slanted side, then a parallel side, then any side. */
function* generateOverwritingCandidates(request: ResizeRequest): Candidates {
  const { drawing, sideIndex } = request;
  const typedIndexes = drawing.typedSideIndexes.filter((index) => index !== sideIndex);
  const untypedIndexes = listUntypedSides(request);
  const parallelIndexes = findParallelSides(drawing, sideIndex);
  const rotatableIndexes = listRotatableSides(request);
  const rotatableGroups = rotatableIndexes.map((index) => [index]);

  function* overwriteEachSide(indexes: number[]): Candidates {
    for (const index of indexes.slice(0, MAX_OVERWRITE_ATTEMPT_COUNT)) {
      yield solveOutline(request, scaleSides(request), {
        resizableIndexes: [index, ...untypedIndexes],
        rotatableGroups,
      });
    }
  }

  const typedSlantIndexes = typedIndexes.filter((index) => rotatableIndexes.includes(index));
  yield solveOutline(request, scaleSides(request), {
    resizableIndexes: untypedIndexes,
    approximateIndexes: typedSlantIndexes.slice(0, 1),
    rotatableGroups,
  });
  yield* overwriteEachSide(typedSlantIndexes);
  for (const index of typedIndexes) {
    if (parallelIndexes.includes(index)) yield shiftVerticesBetween(request, index);
  }
  yield* overwriteEachSide(typedIndexes.filter((index) => !rotatableIndexes.includes(index)));
  yield solveOutline(request, scaleSides(request, parallelIndexes), {
    resizableIndexes: untypedIndexes,
    rotatableGroups,
  });
}

/** Returns the first valid candidate that keeps the slants' quadrants, or else the first valid one. */
function selectCandidate(drawing: Drawing, candidates: Candidates): Vertex[] | null {
  const isAlreadyInvalid = validatePolygon(drawing.vertices) !== null;
  let fallback: Vertex[] | null = null;
  for (const vertices of candidates) {
    if (!vertices || (!isAlreadyInvalid && validatePolygon(vertices) !== null)) continue;
    if (keepsSlantQuadrants(drawing, vertices)) return vertices;
    fallback ??= vertices;
  }
  return fallback;
}

function buildChange({ drawing, sideIndex }: ResizeRequest, vertices: Vertex[]): SideLengthChange {
  const otherIndexes = listFollowingSides(drawing, sideIndex).sort((left, right) => left - right);
  const resizedSideIndexes = otherIndexes.filter((index) =>
    isSideResized(drawing, vertices, index),
  );
  const rotatedSideIndexes = otherIndexes.filter(
    (index) =>
      !areParallel(getSideDirection(drawing, index), getSideDirection({ vertices }, index)),
  );

  // A slanted side's true length is rarely a round number, so its typed length is approximate.
  const slantedIndexes = findSlantedSides(drawing);
  const isWithinTolerance = (index: number) =>
    slantedIndexes.includes(index) &&
    Math.abs(getSideLength({ vertices }, index) - getSideLength(drawing, index)) <=
      MEASUREMENT_TOLERANCE_MM;
  const overwrittenSideIndexes = resizedSideIndexes.filter(
    (index) => isSideTyped(drawing, index) && !isWithinTolerance(index),
  );
  const keptSideIndexes = drawing.typedSideIndexes.filter(
    (index) => index !== sideIndex && !overwrittenSideIndexes.includes(index),
  );
  return {
    drawing: {
      ...drawing,
      vertices,
      typedSideIndexes: [...keptSideIndexes, sideIndex],
      isClosed: drawing.isClosed || sideIndex === vertices.length - 1,
    },
    resizedSideIndexes,
    rotatedSideIndexes,
    overwrittenSideIndexes,
  };
}

/** Gives a side an exact length. Returns null when every candidate would make a valid outline invalid. */
export function setSideLength(
  drawing: Drawing,
  sideIndex: number,
  lengthMm: number,
): SideLengthChange | null {
  // A side between coincident vertices has no direction to extend in.
  if (getSideLength(drawing, sideIndex) === 0) return null;
  const request = { drawing, sideIndex, lengthMm };
  const vertices =
    selectCandidate(drawing, generatePreservingCandidates(request)) ??
    selectCandidate(drawing, generateOverwritingCandidates(request));
  return vertices && buildChange(request, vertices);
}
