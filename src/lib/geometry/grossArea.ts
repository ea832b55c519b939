import { FillRule, union } from 'clipper2-ts';

import { calculateDoubleArea, type FixedPoint } from './fixedPoint';
import { isSelfIntersecting } from './intersections';
import type { OffsetCorner } from './offsetCorners';
import { getCyclicItem } from './cyclic';

function buildOffsetRing(corners: readonly OffsetCorner[]): FixedPoint[] {
  const points: FixedPoint[] = [];
  for (const corner of corners) {
    points.push(corner.incomingEnd);
    if (corner.join === 'reflexStep') points.push(corner.vertex);
    if (corner.join !== 'mitre') points.push(corner.outgoingStart);
  }
  return points.filter((point, pointIndex) => {
    const next = getCyclicItem(points, pointIndex + 1);
    return point.x !== next.x || point.y !== next.y;
  });
}

/** Returns twice the area that the offset outline encloses with a positive winding number. */
export function calculateGrossDoubleArea(
  corners: readonly OffsetCorner[],
  isClockwise: boolean,
): bigint {
  const ring = buildOffsetRing(corners);
  if (!isClockwise) ring.reverse();
  // A simple ring is its own union, and the test costs a fraction of the union.
  const rings = isSelfIntersecting(ring) ? union([ring], FillRule.Positive) : [ring];
  // Holes run counter-clockwise, so the signed sum subtracts them.
  return rings.reduce((sum, unionRing) => sum + calculateDoubleArea(unionRing), 0n);
}
