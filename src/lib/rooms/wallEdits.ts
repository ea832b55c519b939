import { getOutline } from '@/lib/geometry/outline';
import { getWall, hasWalls } from '@/lib/geometry/walls';
import { isImperialUnit } from '@/lib/units/units';
import type { Room, WallSide, WallType } from '@/types/room.types';
import type { Unit } from '@/types/value.types';

const USUAL_THICKNESSES_MM: Record<'metric' | 'imperial', Record<WallType, number>> = {
  metric: { exterior: 200, shared: 200, interior: 100, none: 0 },
  // 6 in and 4½ in.
  imperial: { exterior: 152.4, shared: 152.4, interior: 114.3, none: 0 },
};

export function getUsualThickness(type: WallType, inputUnit: Unit): number {
  return USUAL_THICKNESSES_MM[isImperialUnit(inputUnit) ? 'imperial' : 'metric'][type];
}

function updateWalls(
  walls: readonly WallSide[],
  sideIndexes: readonly number[],
  updateWall: (wall: WallSide) => WallSide,
): WallSide[] {
  return [
    ...walls.filter(({ sideIndex }) => !sideIndexes.includes(sideIndex)),
    ...sideIndexes.map((sideIndex) => updateWall(getWall(walls, sideIndex))),
  ].sort((first, second) => first.sideIndex - second.sideIndex);
}

/** Fills in the type's usual thickness where the thickness is 0. */
export function setWallType(
  walls: readonly WallSide[],
  sideIndexes: readonly number[],
  type: WallType,
  inputUnit: Unit,
): WallSide[] {
  const usualThicknessMm = getUsualThickness(type, inputUnit);
  return updateWalls(walls, sideIndexes, (wall) => ({
    ...wall,
    type,
    thicknessMm: wall.thicknessMm || usualThicknessMm,
  }));
}

export function setWallThickness(
  walls: readonly WallSide[],
  sideIndexes: readonly number[],
  thicknessMm: number,
): WallSide[] {
  return updateWalls(walls, sideIndexes, (wall) => ({ ...wall, thicknessMm }));
}

/** Returns the type and the thickness that the sides have in common. Each is null if they differ. */
export function findCommonWall(walls: readonly WallSide[], sideIndexes: readonly number[]) {
  const { type, thicknessMm } = getWall(walls, sideIndexes[0] ?? 0);
  const sides = sideIndexes.map((sideIndex) => getWall(walls, sideIndex));
  return {
    type: sides.every((side) => side.type === type) ? type : null,
    thicknessMm: sides.every((side) => side.thicknessMm === thicknessMm) ? thicknessMm : null,
  };
}

export function listRoomsWithoutWalls(rooms: readonly Room[]): Room[] {
  return rooms.filter(({ walls }) => !hasWalls(walls));
}

/** Puts `wall` on every side of a room that has no walls. Any other room keeps its identity. */
export function fillMissingWalls(room: Room, wall: Omit<WallSide, 'sideIndex'>): Room {
  if (hasWalls(room.walls)) return room;
  return { ...room, walls: getOutline(room).map((_, sideIndex) => ({ sideIndex, ...wall })) };
}
