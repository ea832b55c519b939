import type { RoomShape, Vertex } from '@/types/room.types';

import { getCyclicItem } from './cyclic';

export interface Bounds {
  minXMm: number;
  minYMm: number;
  widthMm: number;
  heightMm: number;
}

interface Edge {
  start: Vertex;
  end: Vertex;
}

/** A unit vector, or the zero vector for an edge of zero length. */
export interface Direction {
  x: number;
  y: number;
}

interface LabelPoint {
  point: Vertex;
  /** The distance from `point` to the nearest edge. */
  clearanceMm: number;
}

/** Fractions of the height. The centre comes first, so that it wins a tie. */
const LABEL_SCANLINE_FRACTIONS = [0.5, 0.37, 0.63, 0.24, 0.76, 0.11, 0.89];

export function getOutline(shape: RoomShape): readonly Vertex[] {
  if (shape.shapeKind === 'polygon') return shape.vertices;
  return [
    { xMm: 0, yMm: 0 },
    { xMm: shape.lengthMm, yMm: 0 },
    { xMm: shape.lengthMm, yMm: shape.widthMm },
    { xMm: 0, yMm: shape.widthMm },
  ];
}

export function calculateBounds(vertices: readonly Vertex[]): Bounds {
  if (vertices.length === 0) return { minXMm: 0, minYMm: 0, widthMm: 0, heightMm: 0 };
  const xValues = vertices.map((vertex) => vertex.xMm);
  const yValues = vertices.map((vertex) => vertex.yMm);
  const minXMm = Math.min(...xValues);
  const minYMm = Math.min(...yValues);
  return {
    minXMm,
    minYMm,
    widthMm: Math.max(...xValues) - minXMm,
    heightMm: Math.max(...yValues) - minYMm,
  };
}

/** Side `sideIndex` runs from the vertex of that index to the next. */
export function getEdge(vertices: readonly Vertex[], sideIndex: number): Edge {
  return { start: getCyclicItem(vertices, sideIndex), end: getCyclicItem(vertices, sideIndex + 1) };
}

export function getEdges(vertices: readonly Vertex[]): Edge[] {
  return vertices.map((_, sideIndex) => getEdge(vertices, sideIndex));
}

export function calculateDistance(from: Vertex, to: Vertex): number {
  const deltaX = to.xMm - from.xMm;
  const deltaY = to.yMm - from.yMm;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function calculateEdgeLength(edge: Edge): number {
  return calculateDistance(edge.start, edge.end);
}

export function calculateMidpoint({ start, end }: Edge): Vertex {
  return { xMm: (start.xMm + end.xMm) / 2, yMm: (start.yMm + end.yMm) / 2 };
}

export function calculatePerimeter(vertices: readonly Vertex[]): number {
  return getEdges(vertices).reduce((totalMm, edge) => totalMm + calculateEdgeLength(edge), 0);
}

export function calculateEdgeDirection(edge: Edge): Direction {
  const lengthMm = calculateEdgeLength(edge);
  if (lengthMm === 0) return { x: 0, y: 0 };
  return {
    x: (edge.end.xMm - edge.start.xMm) / lengthMm,
    y: (edge.end.yMm - edge.start.yMm) / lengthMm,
  };
}

export function translateVertex(vertex: Vertex, direction: Direction, distanceMm: number): Vertex {
  return { xMm: vertex.xMm + direction.x * distanceMm, yMm: vertex.yMm + direction.y * distanceMm };
}

function findNearestEdgePoint(edge: Edge, point: Vertex): Vertex {
  const { start } = edge;
  const direction = calculateEdgeDirection(edge);
  const projectionMm =
    (point.xMm - start.xMm) * direction.x + (point.yMm - start.yMm) * direction.y;
  const distanceMm = Math.min(Math.max(projectionMm, 0), calculateEdgeLength(edge));
  return translateVertex(start, direction, distanceMm);
}

export function calculateDistanceToEdge(edge: Edge, point: Vertex): number {
  return calculateDistance(point, findNearestEdgePoint(edge, point));
}

/** Returns one normal per side, for either winding order. */
export function calculateOutwardNormals(vertices: readonly Vertex[]): Direction[] {
  const edges = getEdges(vertices);
  const doubleArea = edges.reduce(
    (sum, { start, end }) => sum + (start.xMm + end.xMm) * (end.yMm - start.yMm),
    0,
  );
  const windingSign = doubleArea < 0 ? -1 : 1;
  return edges
    .map(calculateEdgeDirection)
    .map(({ x, y }) => ({ x: windingSign * y, y: -windingSign * x }));
}

/** Returns the inside intervals of the line on which `fixedAxis` equals `positionMm`. */
function findInsideIntervals(edges: readonly Edge[], fixedAxis: keyof Vertex, positionMm: number) {
  const freeAxis = fixedAxis === 'xMm' ? 'yMm' : 'xMm';
  const crossings = edges
    .filter(({ start, end }) => start[fixedAxis] <= positionMm !== end[fixedAxis] <= positionMm)
    .map(({ start, end }) => {
      const fraction = (positionMm - start[fixedAxis]) / (end[fixedAxis] - start[fixedAxis]);
      return start[freeAxis] + fraction * (end[freeAxis] - start[freeAxis]);
    })
    .sort((left, right) => left - right);
  return Array.from({ length: crossings.length / 2 }, (_, intervalIndex) => ({
    minMm: getCyclicItem(crossings, 2 * intervalIndex),
    maxMm: getCyclicItem(crossings, 2 * intervalIndex + 1),
  }));
}

/** Centres a point in the widest inside interval at `scanlineYMm`, then centres it vertically. */
function findLabelCandidate(edges: readonly Edge[], scanlineYMm: number): Vertex | null {
  const [row] = findInsideIntervals(edges, 'yMm', scanlineYMm).sort(
    (left, right) => right.maxMm - right.minMm - (left.maxMm - left.minMm),
  );
  if (!row) return null;
  const xMm = (row.minMm + row.maxMm) / 2;
  const column = findInsideIntervals(edges, 'xMm', xMm).find(
    ({ minMm, maxMm }) => minMm <= scanlineYMm && scanlineYMm <= maxMm,
  );
  return { xMm, yMm: column ? (column.minMm + column.maxMm) / 2 : scanlineYMm };
}

/** Finds a point well inside the outline, in time linear in the vertex count. */
export function findLabelPoint(vertices: readonly Vertex[]): LabelPoint {
  const edges = getEdges(vertices);
  const { minXMm, minYMm, heightMm } = calculateBounds(vertices);
  let best: LabelPoint = { point: { xMm: minXMm, yMm: minYMm }, clearanceMm: 0 };
  for (const fraction of LABEL_SCANLINE_FRACTIONS) {
    const point = findLabelCandidate(edges, minYMm + heightMm * fraction);
    if (!point) continue;
    const clearanceMm = Math.min(...edges.map((edge) => calculateDistanceToEdge(edge, point)));
    if (clearanceMm > best.clearanceMm) best = { point, clearanceMm };
  }
  return best;
}
