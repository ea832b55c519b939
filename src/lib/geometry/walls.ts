import type { WallSide, WallType } from '@/types/room.types';

const THICKNESS_FACTORS: Record<WallType, number> = {
  exterior: 1,
  interior: 1,
  shared: 0.5,
  none: 0,
};

export function getWall(walls: readonly WallSide[], sideIndex: number): WallSide {
  const wall = walls.find((candidate) => candidate.sideIndex === sideIndex);
  return wall ?? { sideIndex, thicknessMm: 0, type: 'none' };
}

function getEffectiveThickness(wall: WallSide): number {
  return wall.thicknessMm * THICKNESS_FACTORS[wall.type];
}

export function hasWalls(walls: readonly WallSide[]): boolean {
  return walls.some((wall) => getEffectiveThickness(wall) > 0);
}

/** Returns the millimetres of wall that count towards gross area, indexed by side. */
export function getEffectiveThicknesses(walls: readonly WallSide[], sideCount: number): number[] {
  const thicknessesMm = new Array<number>(sideCount).fill(0);
  // In reverse, so that the first record of a side applies, as it does in `getWall`.
  for (const wall of [...walls].reverse()) {
    if (wall.sideIndex < sideCount) thicknessesMm[wall.sideIndex] = getEffectiveThickness(wall);
  }
  return thicknessesMm;
}
