import { MAX_VERTEX_COUNT, MIN_VERTEX_COUNT, type Vertex } from '@/types/room.types';
import { MAX_LENGTH_MM } from '@/types/value.types';

import { getCyclicItem } from './cyclic';
import { toFixedPoints } from './fixedPoint';
import { findIntersectingPairs, isSelfIntersecting } from './intersections';
import { calculateDistance } from './outline';

export type PolygonProblem = 'tooFewVertices' | 'tooManyVertices' | 'edgeTooLong' | 'edgesCross';

/** A slanted edge typed at the maximum length can exceed it once its vertices are rounded. */
const MAX_LENGTH_EXCESS_MM = 0.001;

function isEdgeTooLong(start: Vertex, sideIndex: number, vertices: readonly Vertex[]): boolean {
  const lengthMm = calculateDistance(start, getCyclicItem(vertices, sideIndex + 1));
  return lengthMm > MAX_LENGTH_MM + MAX_LENGTH_EXCESS_MM;
}

/** An outline of zero area always has overlapping edges, and is reported as `edgesCross`. */
export function validatePolygon(vertices: readonly Vertex[]): PolygonProblem | null {
  if (vertices.length < MIN_VERTEX_COUNT) return 'tooFewVertices';
  if (vertices.length > MAX_VERTEX_COUNT) return 'tooManyVertices';
  if (vertices.some(isEdgeTooLong)) return 'edgeTooLong';
  return isSelfIntersecting(toFixedPoints(vertices)) ? 'edgesCross' : null;
}

/** Returns the ascending indexes of the sides that cross, touch or overlap another side. */
export function findIntersectingEdges(vertices: readonly Vertex[]): number[] {
  if (vertices.length < MIN_VERTEX_COUNT) return [];
  const sideIndexes = new Set(findIntersectingPairs(toFixedPoints(vertices)).flat());
  return [...sideIndexes].sort((left, right) => left - right);
}
