import { Decimal } from '@/lib/decimal';
import type { Vertex } from '@/types/room.types';

import { getCyclicItem } from './cyclic';

/** A point with integer coordinates, on which intersection tests and areas are exact. */
export interface FixedPoint {
  x: number;
  y: number;
}

/** Lengths are stored to 0.0001 mm. A unit is half of that, so half a shared wall is an integer. */
const UNITS_PER_MM = 20_000;
const MM2_PER_DOUBLE_AREA_UNIT = new Decimal(1).dividedBy(2 * UNITS_PER_MM ** 2);

export function toFixedLength(lengthMm: number): number {
  return Math.round(lengthMm * UNITS_PER_MM);
}

export function toFixedPoints(vertices: readonly Vertex[]): FixedPoint[] {
  return vertices.map((vertex) => ({ x: toFixedLength(vertex.xMm), y: toFixedLength(vertex.yMm) }));
}

export function toVertex(point: FixedPoint): Vertex {
  return { xMm: point.x / UNITS_PER_MM, yMm: point.y / UNITS_PER_MM };
}

/** The shoelace sum: twice the area, positive for a ring that runs clockwise on screen. */
export function calculateDoubleArea(ring: readonly FixedPoint[]): bigint {
  if (ring.length === 0) return 0n;
  let sum = 0n;
  let start = getCyclicItem(ring, -1);
  for (const end of ring) {
    if (end.y !== start.y) sum += BigInt(start.x + end.x) * BigInt(end.y - start.y);
    start = end;
  }
  return sum;
}

export function toAreaMm2(doubleArea: bigint): Decimal {
  return MM2_PER_DOUBLE_AREA_UNIT.times((doubleArea < 0n ? -doubleArea : doubleArea).toString());
}
