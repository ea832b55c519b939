import { getCyclicItem, wrapIndex } from '@/lib/geometry/cyclic';
import {
  calculateDistance,
  calculateEdgeDirection,
  getEdge,
  translateVertex,
  type Direction,
} from '@/lib/geometry/outline';
import type { Drawing } from '@/types/drawing.types';
import type { Vertex } from '@/types/room.types';

import { getSideLength, LENGTH_TOLERANCE_MM, moveVertex, roundVertex } from './edits';
import {
  areParallel,
  arePerpendicular,
  calculateDotProduct,
  getSideDirection,
  listFollowingSides,
} from './parallelSides';

export interface ResizeRequest {
  drawing: Drawing;
  sideIndex: number;
  lengthMm: number;
}

/** The signed distance from `origin` to `vertex`, measured along `direction`. */
function projectVertex(vertex: Vertex, origin: Vertex, direction: Direction): number {
  return (vertex.xMm - origin.xMm) * direction.x + (vertex.yMm - origin.yMm) * direction.y;
}

/** The millimetres that side `absorberIndex` would lose. Negative when it would grow. */
function calculateShortening(
  { drawing, sideIndex, lengthMm }: ResizeRequest,
  absorberIndex: number,
): number {
  const alignment = calculateDotProduct(
    getSideDirection(drawing, sideIndex),
    getSideDirection(drawing, absorberIndex),
  );
  return (lengthMm - getSideLength(drawing, sideIndex)) * alignment;
}

/**
 * Moves the vertices between the side and side `absorberIndex` together. Returns null when that
 * side would vanish or reverse.
 */
export function shiftVerticesBetween(
  request: ResizeRequest,
  absorberIndex: number,
): Vertex[] | null {
  const { drawing, sideIndex, lengthMm } = request;
  const direction = getSideDirection(drawing, sideIndex);
  const differenceMm = lengthMm - getSideLength(drawing, sideIndex);
  const remainderMm =
    getSideLength(drawing, absorberIndex) - calculateShortening(request, absorberIndex);
  if (remainderMm < LENGTH_TOLERANCE_MM) return null;

  const getOffset = (index: number) => wrapIndex(index - sideIndex - 1, drawing.vertices.length);
  return drawing.vertices.map((vertex, vertexIndex) =>
    getOffset(vertexIndex) <= getOffset(absorberIndex)
      ? roundVertex(translateVertex(vertex, direction, differenceMm))
      : vertex,
  );
}

/**
 * Shortens several of `parallelSideIndexes` in proportion to their lengths. Returns null when
 * they are too short even together.
 */
export function distributeDifference(
  request: ResizeRequest,
  parallelSideIndexes: readonly number[],
): Vertex[] | null {
  const { drawing, sideIndex, lengthMm } = request;
  const absorberIndexes = parallelSideIndexes.filter(
    (index) => calculateShortening(request, index) > 0,
  );
  if (absorberIndexes.length === 0) return null;
  const totalMm = absorberIndexes.reduce((sum, index) => sum + getSideLength(drawing, index), 0);

  let stepLengthMm = getSideLength(drawing, sideIndex);
  const differenceMm = lengthMm - stepLengthMm;
  let vertices: Vertex[] | null = drawing.vertices;
  for (const absorberIndex of absorberIndexes) {
    stepLengthMm += (differenceMm * getSideLength(drawing, absorberIndex)) / totalMm;
    vertices &&= shiftVerticesBetween(
      { drawing: { ...drawing, vertices }, sideIndex, lengthMm: stepLengthMm },
      absorberIndex,
    );
  }
  return vertices;
}

/** Scales a rectilinear outline along the side. Returns null for any other, whose angles would change. */
export function stretchOutline({ drawing, sideIndex, lengthMm }: ResizeRequest): Vertex[] | null {
  const direction = getSideDirection(drawing, sideIndex);
  const isRectilinear = listFollowingSides(drawing, sideIndex)
    .map((otherIndex) => getSideDirection(drawing, otherIndex))
    .every((other) => areParallel(direction, other) || arePerpendicular(direction, other));
  if (!isRectilinear) return null;

  const start = getCyclicItem(drawing.vertices, sideIndex);
  const growth = lengthMm / getSideLength(drawing, sideIndex) - 1;
  return drawing.vertices.map((vertex) =>
    roundVertex(
      translateVertex(vertex, direction, growth * projectVertex(vertex, start, direction)),
    ),
  );
}

function placeEndVertex({ drawing, sideIndex }: ResizeRequest, position: Vertex): Vertex[] {
  return moveVertex(drawing, wrapIndex(sideIndex + 1, drawing.vertices.length), position).vertices;
}

/**
 * Moves the end vertex so that the next side keeps its length. Returns null when the two lengths
 * cannot form a triangle with the distance between their outer vertices.
 */
export function pivotEndVertex(request: ResizeRequest): Vertex[] | null {
  const { drawing, sideIndex, lengthMm } = request;
  const { start, end } = getEdge(drawing.vertices, sideIndex);
  const pivot = getCyclicItem(drawing.vertices, sideIndex + 2);
  const baseMm = calculateDistance(start, pivot);
  if (baseMm === 0) return null;

  const nextLengthMm = calculateDistance(end, pivot);
  const alongBaseMm = (lengthMm ** 2 - nextLengthMm ** 2 + baseMm ** 2) / (2 * baseMm);
  if (Math.abs(alongBaseMm) > lengthMm) return null;

  const baseDirection = calculateEdgeDirection({ start, end: pivot });
  const normal = { x: -baseDirection.y, y: baseDirection.x };
  const sideOfBase = projectVertex(end, start, normal) < 0 ? -1 : 1;
  const heightMm = sideOfBase * Math.sqrt(lengthMm ** 2 - alongBaseMm ** 2);
  const basePoint = translateVertex(start, baseDirection, alongBaseMm);
  return placeEndVertex(request, translateVertex(basePoint, normal, heightMm));
}

/** Moves the end vertex along the side. */
export function slideEndVertex(request: ResizeRequest): Vertex[] {
  const { drawing, sideIndex, lengthMm } = request;
  const start = getCyclicItem(drawing.vertices, sideIndex);
  return placeEndVertex(
    request,
    translateVertex(start, getSideDirection(drawing, sideIndex), lengthMm),
  );
}
