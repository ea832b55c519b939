import type { WallSide } from '@/types/room.types';

import { getCyclicItem } from './cyclic';
import { toFixedLength, type FixedPoint } from './fixedPoint';
import { getEffectiveThicknesses } from './walls';

/** How two offset sides meet at a vertex. In a mitre both have the same point; a step has two. */
export interface OffsetCorner {
  vertex: FixedPoint;
  incomingEnd: FixedPoint;
  outgoingStart: FixedPoint;
  join: 'mitre' | 'convexStep' | 'reflexStep';
}

interface Side {
  length: number;
  thickness: number;
  directionX: number;
  directionY: number;
  /** The thickness, negated in a counter-clockwise ring so that the offset points outward. */
  offset: number;
}

/** Below this sine of the turn angle, rounding errors dominate the intersection point. */
const COLLINEAR_SINE_TOLERANCE = 1e-7;
/** The furthest that a turn of less than 90° is mitred, in multiples of the thicker wall. */
const MITRE_LIMIT = 4;

function translatePoint(point: FixedPoint, deltaX: number, deltaY: number): FixedPoint {
  return { x: point.x + Math.round(deltaX), y: point.y + Math.round(deltaY) };
}

function offsetPoint(point: FixedPoint, side: Side): FixedPoint {
  return translatePoint(point, side.directionY * side.offset, -side.directionX * side.offset);
}

function calculateTurnSine(incoming: Side, outgoing: Side): number {
  return incoming.directionX * outgoing.directionY - incoming.directionY * outgoing.directionX;
}

/** Intersects the two offset lines. Returns null where the corner needs a step instead. */
function findMitrePoint(vertex: FixedPoint, incoming: Side, outgoing: Side): FixedPoint | null {
  const sine = calculateTurnSine(incoming, outgoing);
  if (Math.abs(sine) < COLLINEAR_SINE_TOLERANCE) return null;

  const x = (outgoing.offset * incoming.directionX - incoming.offset * outgoing.directionX) / sine;
  const y = (outgoing.offset * incoming.directionY - incoming.offset * outgoing.directionY) / sine;

  const cosine =
    incoming.directionX * outgoing.directionX + incoming.directionY * outgoing.directionY;
  const maxDistance = MITRE_LIMIT * Math.max(incoming.thickness, outgoing.thickness);
  if (cosine > 0 && x * x + y * y > maxDistance * maxDistance) return null;

  const incomingShortening = -(x * incoming.directionX + y * incoming.directionY);
  const outgoingShortening = x * outgoing.directionX + y * outgoing.directionY;
  if (incomingShortening > incoming.length || outgoingShortening > outgoing.length) return null;

  return translatePoint(vertex, x, y);
}

/** Offsets each side of a simple `ring` outward by its wall, and returns a corner per vertex. */
export function calculateOffsetCorners(
  ring: readonly FixedPoint[],
  walls: readonly WallSide[],
  isClockwise: boolean,
): OffsetCorner[] {
  const windingSign = isClockwise ? 1 : -1;
  const thicknessesMm = getEffectiveThicknesses(walls, ring.length);
  const sides = ring.map((start, sideIndex): Side => {
    const end = getCyclicItem(ring, sideIndex + 1);
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    // The minimum keeps the direction finite for the coincident vertices of a drawing in progress.
    const length = Math.max(Math.sqrt(deltaX * deltaX + deltaY * deltaY), 1);
    const thickness = toFixedLength(thicknessesMm[sideIndex] ?? 0);
    const offset = windingSign * thickness;
    return { length, thickness, directionX: deltaX / length, directionY: deltaY / length, offset };
  });

  return ring.map((vertex, vertexIndex): OffsetCorner => {
    const incoming = getCyclicItem(sides, vertexIndex - 1);
    const outgoing = getCyclicItem(sides, vertexIndex);
    const mitrePoint = findMitrePoint(vertex, incoming, outgoing);
    if (mitrePoint) {
      return { vertex, incomingEnd: mitrePoint, outgoingStart: mitrePoint, join: 'mitre' };
    }
    const isReflex =
      windingSign * calculateTurnSine(incoming, outgoing) < -COLLINEAR_SINE_TOLERANCE;
    return {
      vertex,
      incomingEnd: offsetPoint(vertex, incoming),
      outgoingStart: offsetPoint(vertex, outgoing),
      join: isReflex ? 'reflexStep' : 'convexStep',
    };
  });
}
