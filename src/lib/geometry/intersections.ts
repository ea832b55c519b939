import { orient2d } from 'robust-predicates';

import { getCyclicItem } from './cyclic';
import type { FixedPoint } from './fixedPoint';

interface Segment {
  index: number;
  start: FixedPoint;
  end: FixedPoint;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

function createSegment(start: FixedPoint, index: number, ring: readonly FixedPoint[]): Segment {
  const end = getCyclicItem(ring, index + 1);
  return {
    index,
    start,
    end,
    minX: Math.min(start.x, end.x),
    maxX: Math.max(start.x, end.x),
    minY: Math.min(start.y, end.y),
    maxY: Math.max(start.y, end.y),
  };
}

/** The sign tells which side of the segment's line `point` is on, and is exact. */
function calculateOrientation({ start, end }: Segment, point: FixedPoint): number {
  return orient2d(start.x, start.y, end.x, end.y, point.x, point.y);
}

function touchesLine(segment: Segment, line: Segment): boolean {
  return calculateOrientation(line, segment.start) * calculateOrientation(line, segment.end) <= 0;
}

/** True when `outgoing` runs back along `incoming`, or when either has zero length. */
function isReversal(incoming: Segment, outgoing: Segment): boolean {
  const dotProduct =
    (incoming.end.x - incoming.start.x) * (outgoing.end.x - outgoing.start.x) +
    (incoming.end.y - incoming.start.y) * (outgoing.end.y - outgoing.start.y);
  return dotProduct <= 0 && calculateOrientation(incoming, outgoing.end) === 0;
}

/** Requires overlapping bounding boxes, which decides the case of collinear segments. */
function areIntersecting(first: Segment, second: Segment, segmentCount: number): boolean {
  if ((first.index + 1) % segmentCount === second.index) return isReversal(first, second);
  if ((second.index + 1) % segmentCount === first.index) return isReversal(second, first);
  return touchesLine(first, second) && touchesLine(second, first);
}

/**
 * Returns the index pairs of the ring's segments that cross, touch or overlap. A sweep along the
 * x axis limits the tests to segments whose bounding boxes overlap.
 */
export function findIntersectingPairs(
  ring: readonly FixedPoint[],
  maxPairCount = Infinity,
): [number, number][] {
  const segments = ring.map(createSegment).sort((left, right) => left.minX - right.minX);
  const pairs: [number, number][] = [];
  let sweepIndex = 0;
  for (const segment of segments) {
    sweepIndex += 1;
    for (let otherIndex = sweepIndex; otherIndex < segments.length; otherIndex += 1) {
      const other = segments[otherIndex];
      if (!other || other.minX > segment.maxX) break;
      if (other.minY > segment.maxY || other.maxY < segment.minY) continue;
      if (!areIntersecting(segment, other, segments.length)) continue;
      pairs.push([segment.index, other.index]);
      if (pairs.length === maxPairCount) return pairs;
    }
  }
  return pairs;
}

export function isSelfIntersecting(ring: readonly FixedPoint[]): boolean {
  return findIntersectingPairs(ring, 1).length > 0;
}
