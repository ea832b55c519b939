import { createProjectContents, type RoomFields } from '@/lib/projects/projectFactory';
import type { ProjectContents, ProjectFields } from '@/types/project.types';
import type { RoomShape, Vertex, WallSide, WallType } from '@/types/room.types';

type RoomOptions = Partial<Omit<RoomFields, keyof RoomShape>>;

const DEFAULT_ROOM_OPTIONS: Required<RoomOptions> = {
  label: 'Room',
  spaceTypeId: null,
  inputUnit: 'm',
  walls: [],
  typedSideIndexes: [],
  priceOverride: null,
  priceOverrideUnit: null,
  bufferOverride: null,
};

let uuidCount = 0;

export function createSequentialUuid(): string {
  uuidCount += 1;
  return `10000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

export function buildVertices(coordinatesMm: readonly (readonly [number, number])[]): Vertex[] {
  return coordinatesMm.map(([xMm, yMm]) => ({ xMm, yMm }));
}

export function buildWalls(
  sideCount: number,
  thicknessMm: number,
  type: WallType = 'exterior',
): WallSide[] {
  return Array.from({ length: sideCount }, (_, sideIndex) => ({ sideIndex, thicknessMm, type }));
}

export function buildRectangleRoom(
  lengthMm: number,
  widthMm: number,
  options: RoomOptions = {},
): RoomFields {
  return {
    ...DEFAULT_ROOM_OPTIONS,
    ...options,
    shapeKind: 'rect',
    lengthMm,
    widthMm,
    vertices: [],
  };
}

export function buildPolygonRoom(vertices: Vertex[], options: RoomOptions = {}): RoomFields {
  const shape = { shapeKind: 'polygon', lengthMm: null, widthMm: null, vertices } as const;
  return { ...DEFAULT_ROOM_OPTIONS, ...options, ...shape };
}

export function buildProject(
  fields: Partial<ProjectFields> = {},
  rooms: readonly RoomFields[] = [],
): ProjectContents {
  const displayUnit = fields.displayUnit ?? 'm';
  return createProjectContents(
    {
      name: 'Project',
      displayUnit,
      currency: 'USD',
      pricePerUnit: '0',
      priceUnit: displayUnit,
      bufferPct: '0',
      areaBasis: 'net',
      loadFactorPct: '0',
      ...fields,
    },
    rooms.map((room) =>
      room.priceOverride === null
        ? room
        : { ...room, priceOverrideUnit: room.priceOverrideUnit ?? displayUnit },
    ),
    createSequentialUuid,
  );
}
