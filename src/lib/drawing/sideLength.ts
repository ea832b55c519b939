import { wrapIndex } from '@/lib/geometry/cyclic';
import { validatePolygon } from '@/lib/geometry/validation';
import type { Drawing } from '@/types/drawing.types';
import type { Vertex } from '@/types/room.types';

import { getSideLength, isSideResized } from './edits';
import {
  areParallel,
  findParallelSides,
  getSideDirection,
  listFollowingSides,
} from './parallelSides';
import {
  distributeDifference,
  pivotEndVertex,
  shiftVerticesBetween,
  slideEndVertex,
  stretchOutline,
  type ResizeRequest,
} from './resizeStrategies';

export interface SideLengthChange {
  drawing: Drawing;
  /** The other sides whose length changes. */
  resizedSideIndexes: number[];
  /** The side whose direction changes. Null when every angle is kept. */
  turnedSideIndex: number | null;
  /** The resized sides whose length the user had typed. These need the user's confirmation. */
  overwrittenSideIndexes: number[];
}

/** Sides that are not typed come first, nearest first. Typed sides follow, oldest first. */
function rankAbsorbers({ drawing, sideIndex }: ResizeRequest): number[] {
  const sideCount = drawing.vertices.length;
  const getTypingOrder = (index: number) => drawing.typedSideIndexes.indexOf(index);
  const getDistance = (index: number) =>
    Math.min(wrapIndex(index - sideIndex, sideCount), wrapIndex(sideIndex - index, sideCount));
  return findParallelSides(drawing, sideIndex).sort(
    (left, right) =>
      getTypingOrder(left) - getTypingOrder(right) || getDistance(left) - getDistance(right),
  );
}

/** Yields outlines in which the side has the requested length, in order of preference. */
function* generateCandidates(request: ResizeRequest): Generator<Vertex[] | null> {
  const { drawing, sideIndex } = request;
  const closingSideIndex = drawing.vertices.length - 1;
  const absorberIndexes = rankAbsorbers(request);
  const untypedIndexes = absorberIndexes.filter(
    (index) => !drawing.typedSideIndexes.includes(index),
  );
  const typedIndexes = absorberIndexes.slice(untypedIndexes.length);

  for (const absorberIndex of untypedIndexes) yield shiftVerticesBetween(request, absorberIndex);
  // In a room much smaller than its template, no single side can absorb the difference.
  yield distributeDifference(request, untypedIndexes);
  for (const absorberIndex of typedIndexes) yield shiftVerticesBetween(request, absorberIndex);
  yield stretchOutline(request);
  // The closing edge of an open outline has no angle of its own to keep.
  if (!drawing.isClosed && sideIndex !== closingSideIndex) {
    yield shiftVerticesBetween(request, closingSideIndex);
  }
  if (drawing.typedSideIndexes.includes(wrapIndex(sideIndex + 1, drawing.vertices.length))) {
    yield pivotEndVertex(request);
  }
  yield slideEndVertex(request);
}

function describeChange(
  { drawing, sideIndex }: ResizeRequest,
  vertices: Vertex[],
): SideLengthChange {
  const resizedSideIndexes = listFollowingSides(drawing, sideIndex)
    .filter((index) => isSideResized(drawing, vertices, index))
    .sort((left, right) => left - right);
  const turnedSideIndex = listFollowingSides(drawing, sideIndex).find(
    (index) =>
      !areParallel(getSideDirection(drawing, index), getSideDirection({ vertices }, index)),
  );
  const keptSideIndexes = drawing.typedSideIndexes.filter(
    (index) => index !== sideIndex && !resizedSideIndexes.includes(index),
  );
  return {
    drawing: {
      ...drawing,
      vertices,
      typedSideIndexes: [...keptSideIndexes, sideIndex],
      isClosed: drawing.isClosed || sideIndex === vertices.length - 1,
    },
    resizedSideIndexes,
    turnedSideIndex: turnedSideIndex ?? null,
    overwrittenSideIndexes: resizedSideIndexes.filter((index) =>
      drawing.typedSideIndexes.includes(index),
    ),
  };
}

/** Gives a side an exact length. Returns null when every way would make a valid outline invalid. */
export function setSideLength(
  drawing: Drawing,
  sideIndex: number,
  lengthMm: number,
): SideLengthChange | null {
  // A side between coincident vertices has no direction to extend in.
  if (getSideLength(drawing, sideIndex) === 0) return null;
  const request = { drawing, sideIndex, lengthMm };
  const isAlreadyInvalid = validatePolygon(drawing.vertices) !== null;
  for (const vertices of generateCandidates(request)) {
    if (vertices && (isAlreadyInvalid || validatePolygon(vertices) === null)) {
      return describeChange(request, vertices);
    }
  }
  return null;
}
