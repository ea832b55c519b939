import type { Decimal } from '@/lib/decimal';
import type { RoomShape, Vertex, WallSide } from '@/types/room.types';

import { calculateDoubleArea, toAreaMm2, toFixedPoints } from './fixedPoint';
import { calculateGrossDoubleArea } from './grossArea';
import { calculateOffsetCorners } from './offsetCorners';
import { getOutline } from './outline';
import { hasWalls } from './walls';

export interface RoomAreas {
  netAreaMm2: Decimal;
  grossAreaMm2: Decimal;
}

export function calculateNetArea(vertices: readonly Vertex[]): Decimal {
  return toAreaMm2(calculateDoubleArea(toFixedPoints(vertices)));
}

export function calculateRoomAreas(room: RoomShape & { walls: readonly WallSide[] }): RoomAreas {
  const ring = toFixedPoints(getOutline(room));
  const signedDoubleArea = calculateDoubleArea(ring);
  const netAreaMm2 = toAreaMm2(signedDoubleArea);
  if (!hasWalls(room.walls)) return { netAreaMm2, grossAreaMm2: netAreaMm2 };

  const isClockwise = signedDoubleArea > 0n;
  const netDoubleArea = isClockwise ? signedDoubleArea : -signedDoubleArea;
  const corners = calculateOffsetCorners(ring, room.walls, isClockwise);
  const grossDoubleArea = calculateGrossDoubleArea(corners, isClockwise);
  return {
    netAreaMm2,
    grossAreaMm2: grossDoubleArea > netDoubleArea ? toAreaMm2(grossDoubleArea) : netAreaMm2,
  };
}
