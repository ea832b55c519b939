import { EMPTY_DRAWING } from '@/lib/drawing/edits';
import { getOutline } from '@/lib/geometry/outline';
import { createLengthInput } from '@/lib/input/lengthInput';
import { createNumberInput, createPriceInput, parseNumberInput } from '@/lib/input/numberInput';
import { convertPrice } from '@/lib/units/units';
import type { Drawing } from '@/types/drawing.types';
import type { DeviceLocale } from '@/types/locale.types';
import type { Project } from '@/types/project.types';
import type { Room, RoomShape } from '@/types/room.types';
import type { RoomDraft } from '@/types/roomDraft.types';
import type { SpaceType } from '@/types/spaceType.types';

import { getDraftWalls } from './draftWalls';
import { parseRectangleInput } from './rectangle';
import { createNumberedRoomLabel, createUniqueRoomLabel } from './roomLabel';

/** A new room supplies only the required fields. */
type DraftSource = Pick<Room, 'id' | 'label' | 'inputUnit'> & Partial<Room>;

/** An override that equals the default of the room's `spaceType` counts as copied, not typed. */
export function createRoomDraft(
  room: DraftSource,
  spaceType: SpaceType | null,
  project: Project,
  locale: DeviceLocale,
): RoomDraft {
  const { id, label, inputUnit, vertices = [], walls = [], typedSideIndexes = [] } = room;
  const { priceOverride = null, bufferOverride = null } = room;
  const isPolygon = room.shapeKind === 'polygon';
  return {
    id,
    projectId: project.id,
    label,
    spaceTypeId: room.spaceTypeId ?? null,
    inputUnit,
    shapeKind: room.shapeKind ?? 'rect',
    length: createLengthInput(room.lengthMm ?? null, inputUnit, locale),
    width: createLengthInput(room.widthMm ?? null, inputUnit, locale),
    rectangleWalls: isPolygon ? [] : walls,
    polygon: isPolygon ? { vertices, walls, typedSideIndexes, isClosed: true } : null,
    activeDrawing: null,
    invalidThickness: null,
    price: createPriceInput(priceOverride, project.currency, locale),
    priceUnit: room.priceOverrideUnit ?? project.displayUnit,
    buffer: createNumberInput(bufferOverride, locale),
    isLabelTyped: room.shapeKind !== undefined,
    isPriceTyped: priceOverride !== null && priceOverride !== getDefaultPrice(spaceType, project),
    isBufferTyped: bufferOverride !== null && bufferOverride !== spaceType?.defaultBufferPct,
  };
}

/** Returns null while the measurements are incomplete or invalid. */
export function parseDraftShape(draft: RoomDraft, locale: DeviceLocale): RoomShape | null {
  if (draft.shapeKind === 'rect') return parseRectangleInput(draft, locale);
  if (!draft.polygon) return null;
  return { shapeKind: 'polygon', lengthMm: null, widthMm: null, vertices: draft.polygon.vertices };
}

/** Returns null while the price or the buffer is invalid. */
export function parseDraftOverrides(draft: RoomDraft, locale: DeviceLocale) {
  const price = parseNumberInput(draft.price, 'price', locale);
  const buffer = parseNumberInput(draft.buffer, 'buffer', locale);
  if (price.problem || buffer.problem) return null;
  return {
    priceOverride: price.value,
    priceOverrideUnit: price.value === null ? null : draft.priceUnit,
    bufferOverride: buffer.value,
  };
}

/** Returns null while any number is incomplete or invalid. The label is not validated. */
export function parseRoomDraft(draft: RoomDraft, locale: DeviceLocale): Room | null {
  const shape = parseDraftShape(draft, locale);
  const overrides = parseDraftOverrides(draft, locale);
  if (!shape || !overrides || draft.invalidThickness) return null;
  return {
    ...shape,
    ...overrides,
    id: draft.id,
    projectId: draft.projectId,
    label: draft.label,
    spaceTypeId: draft.spaceTypeId,
    inputUnit: draft.inputUnit,
    walls: getDraftWalls(draft),
    typedSideIndexes:
      shape.shapeKind === 'polygon' && draft.polygon ? draft.polygon.typedSideIndexes : [],
  };
}

/** The drawing screen starts from the room's polygon, else its rectangle, else a blank canvas. */
export function createInitialDrawing(draft: RoomDraft, locale: DeviceLocale): Drawing {
  if (draft.polygon) return draft.polygon;
  const rectangle = parseRectangleInput(draft, locale);
  if (!rectangle) return EMPTY_DRAWING;
  return {
    vertices: [...getOutline(rectangle)],
    walls: draft.rectangleWalls,
    typedSideIndexes: [],
    isClosed: true,
  };
}

function getDefaultPrice(spaceType: SpaceType | null, { displayUnit }: Project) {
  if (spaceType?.defaultPrice == null) return null;
  return convertPrice(
    spaceType.defaultPrice,
    spaceType.defaultPriceUnit ?? displayUnit,
    displayUnit,
  );
}

/** Copies the type's name and defaults into the fields that the user has not typed. */
export function applySpaceType(
  draft: RoomDraft,
  spaceType: SpaceType | null,
  { project, rooms }: { project: Project; rooms: readonly Room[] },
  locale: DeviceLocale,
): Partial<RoomDraft> {
  const changes: Partial<RoomDraft> = { spaceTypeId: spaceType?.id ?? null };
  if (!draft.isLabelTyped) {
    const otherRooms = rooms.filter(({ id }) => id !== draft.id);
    changes.label = spaceType
      ? createUniqueRoomLabel(spaceType.name, otherRooms)
      : createNumberedRoomLabel(otherRooms);
  }
  if (!draft.isPriceTyped) {
    changes.price = createPriceInput(getDefaultPrice(spaceType, project), project.currency, locale);
    changes.priceUnit = project.displayUnit;
  }
  if (!draft.isBufferTyped)
    changes.buffer = createNumberInput(spaceType?.defaultBufferPct ?? null, locale);
  return changes;
}
