import {
  calculateDistance,
  calculateDistanceToEdge,
  calculateMidpoint,
  getEdge,
  getEdges,
} from '@/lib/geometry/outline';
import type { Drawing } from '@/types/drawing.types';

import { toPlanPoint, type Box, type ScreenPoint, type Viewport } from './viewport';

export interface LabelBox extends Box {
  sideIndex: number;
}

export type TouchTarget =
  { kind: 'vertex'; vertexIndex: number } | { kind: 'side' | 'besideSide'; sideIndex: number };

const VERTEX_RADIUS_PX = 24;
const SIDE_RADIUS_PX = 22;
/** Narrower, because a tap near a side of an open outline usually places the next vertex. */
const OPEN_SIDE_RADIUS_PX = 12;
const BESIDE_SIDE_RADIUS_PX = 40;
const LABEL_HIT_SLOP_PX = 10;

function findMinimum(distances: readonly number[]) {
  const distance = Math.min(...distances);
  return { distance, index: distances.indexOf(distance) };
}

function findNearestVertex({ vertices }: Drawing, viewport: Viewport, point: ScreenPoint) {
  const position = toPlanPoint(viewport, point);
  const nearest = findMinimum(vertices.map((vertex) => calculateDistance(vertex, position)));
  return nearest.distance * viewport.pixelsPerMm <= VERTEX_RADIUS_PX ? nearest : null;
}

export function findTouchedVertex(
  drawing: Drawing,
  viewport: Viewport,
  point: ScreenPoint,
): number | null {
  return findNearestVertex(drawing, viewport, point)?.index ?? null;
}

function isInsideLabel(label: LabelBox, point: ScreenPoint, marginPx: number): boolean {
  return (
    Math.abs(point.xPx - label.center.xPx) <= label.widthPx / 2 + marginPx &&
    Math.abs(point.yPx - label.center.yPx) <= label.heightPx / 2 + marginPx
  );
}

function findSideTarget(
  drawing: Drawing,
  viewport: Viewport,
  labels: readonly LabelBox[],
  point: ScreenPoint,
) {
  const { vertices, isClosed } = drawing;
  const label =
    labels.find((candidate) => isInsideLabel(candidate, point, 0)) ??
    labels.find((candidate) => isClosed && isInsideLabel(candidate, point, LABEL_HIT_SLOP_PX));
  if (label) return { kind: 'side', sideIndex: label.sideIndex } as const;

  const position = toPlanPoint(viewport, point);
  const edges = isClosed ? getEdges(vertices) : getEdges(vertices).slice(0, -1);
  const nearest = findMinimum(edges.map((edge) => calculateDistanceToEdge(edge, position)));
  const distancePx = nearest.distance * viewport.pixelsPerMm;
  if (distancePx > (isClosed ? BESIDE_SIDE_RADIUS_PX : OPEN_SIDE_RADIUS_PX)) return null;
  return {
    kind: distancePx <= SIDE_RADIUS_PX ? 'side' : 'besideSide',
    sideIndex: nearest.index,
  } as const;
}

/**
 * Returns the target of a tap. A vertex lies on its sides, so when `point` is within the hit radius
 * of both, the nearer of the vertex and the side's midpoint is selected.
 */
export function findTouchTarget(
  drawing: Drawing,
  viewport: Viewport,
  labels: readonly LabelBox[],
  point: ScreenPoint,
): TouchTarget | null {
  const sideTarget = findSideTarget(drawing, viewport, labels, point);
  const vertex = findNearestVertex(drawing, viewport, point);
  if (!vertex) return sideTarget;
  if (sideTarget?.kind === 'side') {
    const midpoint = calculateMidpoint(getEdge(drawing.vertices, sideTarget.sideIndex));
    if (calculateDistance(midpoint, toPlanPoint(viewport, point)) < vertex.distance)
      return sideTarget;
  }
  return { kind: 'vertex', vertexIndex: vertex.index };
}
