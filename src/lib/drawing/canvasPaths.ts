import { getEdge } from '@/lib/geometry/outline';
import type { Drawing } from '@/types/drawing.types';
import type { Vertex } from '@/types/room.types';

import { getSideLength } from './edits';
import {
  isPointVisible,
  toScreenPoint,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './viewport';

// Each layer of the canvas is one SVG path, so the number of native views does not grow with the
// number of vertices.

const MIN_HANDLE_RADIUS_PX = 2;
const MAX_HANDLE_RADIUS_PX = 8.5;
/** A handle takes at most this fraction of its shorter side. */
const HANDLE_SIDE_FRACTION = 0.25;

function formatPoint({ xPx, yPx }: ScreenPoint): string {
  return `${xPx.toFixed(1)} ${yPx.toFixed(1)}`;
}

function listGridPositions(originPx: number, spacingPx: number, extentPx: number): string[] {
  const firstPx = originPx - Math.floor(originPx / spacingPx) * spacingPx;
  return Array.from({ length: Math.ceil((extentPx - firstPx) / spacingPx) }, (_, lineIndex) =>
    (firstPx + lineIndex * spacingPx).toFixed(1),
  );
}

export function createGridPath(
  stepMm: number,
  { origin, pixelsPerMm }: Viewport,
  { widthPx, heightPx }: Size,
): string {
  const spacingPx = stepMm * pixelsPerMm;
  return [
    ...listGridPositions(origin.xPx, spacingPx, widthPx).map((x) => `M${x} 0V${heightPx}`),
    ...listGridPositions(origin.yPx, spacingPx, heightPx).map((y) => `M0 ${y}H${widthPx}`),
  ].join('');
}

/** Returns SVG path data for the closed outline through `vertices`. */
export function createOutlinePath(vertices: readonly Vertex[], viewport: Viewport): string {
  const points = vertices.map((vertex) => formatPoint(toScreenPoint(viewport, vertex)));
  return points.length === 0 ? '' : `M${points.join('L')}Z`;
}

export function createSidesPath(
  { vertices }: Drawing,
  sideIndexes: readonly number[],
  viewport: Viewport,
): string {
  return sideIndexes
    .map((sideIndex) => {
      const { start, end } = getEdge(vertices, sideIndex);
      return `M${formatPoint(toScreenPoint(viewport, start))}L${formatPoint(toScreenPoint(viewport, end))}`;
    })
    .join('');
}

/** Guide lines across the canvas, where the vertex shares an x or y coordinate with a neighbour. */
export function createGuidesPath(
  { vertices }: Drawing,
  vertexIndex: number,
  viewport: Viewport,
  size: Size,
): string {
  const { start: vertex, end: next } = getEdge(vertices, vertexIndex);
  const neighbours = [getEdge(vertices, vertexIndex - 1).start, next];
  const { xPx, yPx } = toScreenPoint(viewport, vertex);
  const vertical = neighbours.some(({ xMm }) => xMm === vertex.xMm)
    ? `M${xPx} 0V${size.heightPx}`
    : '';
  const horizontal = neighbours.some(({ yMm }) => yMm === vertex.yMm)
    ? `M0 ${yPx}H${size.widthPx}`
    : '';
  return vertical + horizontal;
}

/** Handles shrink where vertices are close together, and are left out where they would merge. */
export function createHandlesPath(drawing: Drawing, viewport: Viewport, size: Size): string {
  return drawing.vertices
    .map((vertex, vertexIndex) => {
      const center = toScreenPoint(viewport, vertex);
      const lengthsMm = [
        getSideLength(drawing, vertexIndex - 1),
        getSideLength(drawing, vertexIndex),
      ];
      const spacePx =
        Math.min(...lengthsMm.filter((lengthMm) => lengthMm > 0)) * viewport.pixelsPerMm;
      const radius = Math.min(Math.round(spacePx * HANDLE_SIDE_FRACTION), MAX_HANDLE_RADIUS_PX);
      if (radius < MIN_HANDLE_RADIUS_PX || !isPointVisible(center, size, radius)) return '';
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${formatPoint(center)}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
    })
    .join('');
}
