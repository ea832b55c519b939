import type { Vertex, WallSide, WallType } from '@/types/room.types';

import { getCyclicItem } from './cyclic';
import { calculateDoubleArea, toFixedPoints, toVertex } from './fixedPoint';
import { calculateOffsetCorners } from './offsetCorners';
import { getEffectiveThicknesses, getWall, hasWalls } from './walls';

interface WallPolygon {
  sideIndex: number;
  type: WallType;
  vertices: Vertex[];
}

/** Returns the part of each wall that counts towards gross area. */
export function calculateWallPolygons(
  vertices: readonly Vertex[],
  walls: readonly WallSide[],
): WallPolygon[] {
  if (!hasWalls(walls)) return [];
  const ring = toFixedPoints(vertices);
  const corners = calculateOffsetCorners(ring, walls, calculateDoubleArea(ring) > 0n);
  return getEffectiveThicknesses(walls, ring.length).flatMap((thicknessMm, sideIndex) => {
    if (thicknessMm === 0) return [];
    const start = getCyclicItem(corners, sideIndex);
    const end = getCyclicItem(corners, sideIndex + 1);
    // The wall that arrives at a convex step also fills the triangle between the two walls.
    const stepPoints = end.join === 'convexStep' ? [end.outgoingStart] : [];
    const points = [start.vertex, end.vertex, ...stepPoints, end.incomingEnd, start.outgoingStart];
    return { sideIndex, type: getWall(walls, sideIndex).type, vertices: points.map(toVertex) };
  });
}
