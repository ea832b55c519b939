import { RECTANGLE_VERTEX_COUNT } from '@/lib/drawing/templates';
import { parseThicknessText } from '@/lib/input/thicknessInput';
import type { DeviceLocale } from '@/types/locale.types';
import type { WallSide } from '@/types/room.types';
import type { RoomDraft } from '@/types/roomDraft.types';

import { setWallThickness } from './wallEdits';

export function getDraftWalls({ shapeKind, polygon, rectangleWalls }: RoomDraft): WallSide[] {
  return shapeKind === 'polygon' && polygon ? polygon.walls : rectangleWalls;
}

export function setDraftWalls(
  { shapeKind, polygon }: RoomDraft,
  walls: WallSide[],
): Partial<RoomDraft> {
  return shapeKind === 'polygon' && polygon
    ? { polygon: { ...polygon, walls } }
    : { rectangleWalls: walls };
}

/** A null `sideIndex` selects every side. */
export function listSelectedSides(
  { shapeKind, polygon }: RoomDraft,
  sideIndex: number | null,
): number[] {
  if (sideIndex !== null) return [sideIndex];
  const sideCount =
    shapeKind === 'polygon' && polygon ? polygon.vertices.length : RECTANGLE_VERTEX_COUNT;
  return Array.from({ length: sideCount }, (_, index) => index);
}

/** Sets the thickness of the selected sides, or records `entry` as invalid. */
export function applyThicknessEntry(
  draft: RoomDraft,
  entry: RoomDraft['invalidThickness'],
  locale: DeviceLocale,
): Partial<RoomDraft> {
  const thicknessMm = entry && parseThicknessText(entry.text, draft.inputUnit, locale).value;
  if (!entry || thicknessMm == null) return { invalidThickness: entry };
  const walls = setWallThickness(
    getDraftWalls(draft),
    listSelectedSides(draft, entry.sideIndex),
    thicknessMm,
  );
  return { ...setDraftWalls(draft, walls), invalidThickness: null };
}
