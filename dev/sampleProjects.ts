import { BUILT_IN_SPACE_TYPES, type BuiltInSpaceTypeKey } from '@/lib/settings/builtInSpaceTypes';
import type { ProjectContents } from '@/types/project.types';

import {
  buildPolygonRoom,
  buildProject,
  buildRectangleRoom,
  buildVertices,
  buildWalls,
} from './testing/builders';

const DAY_MS = 86_400_000;
const SIX_INCHES_MM = 152.4;

const convertFeetToMm = (feet: number) => Math.round(feet * 3048) / 10;
const buildFootVertices = (coordinates: [number, number][]) =>
  buildVertices(coordinates.map(([x, y]) => [convertFeetToMm(x), convertFeetToMm(y)]));
const getSpaceTypeId = (key: BuiltInSpaceTypeKey) =>
  BUILT_IN_SPACE_TYPES.find((spaceType) => spaceType.key === key)?.id ?? null;

function buildFootRoomOptions(label: string, key: BuiltInSpaceTypeKey, sideCount: number) {
  return {
    label,
    inputUnit: 'ftin',
    spaceTypeId: getSpaceTypeId(key),
    walls: buildWalls(sideCount, SIX_INCHES_MM),
  } as const;
}

function backdateProject({ project, rooms }: ProjectContents, dayCount: number): ProjectContents {
  const timestamp = new Date(Date.now() - dayCount * DAY_MS).toISOString();
  return { project: { ...project, createdAt: timestamp, updatedAt: timestamp }, rooms };
}

// prettier-ignore
const L_SHAPE = buildFootVertices([[0, 0], [20, 0], [20, 10], [13, 10], [13, 16], [0, 16]]);
// prettier-ignore
const BAY = buildFootVertices([[0, 2.5], [3, 2.5], [5.5, 0], [9.5, 0], [12, 2.5], [15, 2.5], [15, 14], [0, 14]]);
// prettier-ignore
const U_SHAPE = buildVertices([[0, 0], [4000, 0], [4000, 3000], [8000, 3000], [8000, 0], [13000, 0], [13000, 8000], [0, 8000]]);

/** 698.25 sq ft net, and $3,710.92. */
export const HOUSE = buildProject(
  { name: 'Maple Street', displayUnit: 'ftin', pricePerUnit: '4.25', bufferPct: '10' },
  [
    buildPolygonRoom(L_SHAPE, buildFootRoomOptions('Living room', 'living', 6)),
    buildRectangleRoom(convertFeetToMm(14.5), convertFeetToMm(11), {
      ...buildFootRoomOptions('Kitchen', 'kitchen', 4),
      walls: [
        { sideIndex: 0, thicknessMm: SIX_INCHES_MM, type: 'exterior' },
        { sideIndex: 1, thicknessMm: SIX_INCHES_MM, type: 'shared' },
        { sideIndex: 2, thicknessMm: 114.3, type: 'interior' },
        { sideIndex: 3, thicknessMm: SIX_INCHES_MM, type: 'exterior' },
      ],
      priceOverride: '6.5',
      bufferOverride: '15',
    }),
    buildPolygonRoom(BAY, buildFootRoomOptions('Main bedroom', 'bedroom', 8)),
    buildRectangleRoom(
      convertFeetToMm(16),
      convertFeetToMm(4.5),
      buildFootRoomOptions('Hall', 'hallway', 4),
    ),
  ],
);

const OFFICE = buildProject(
  { name: 'Harbor office', currency: 'EUR', pricePerUnit: '38', bufferPct: '10' },
  [
    buildPolygonRoom(U_SHAPE, { label: 'Open plan', spaceTypeId: getSpaceTypeId('office') }),
    buildRectangleRoom(7000, 5000, { label: 'Meeting room' }),
    buildRectangleRoom(3750, 4000, { label: 'Café' }),
  ],
);

const STUDIO = buildProject(
  { name: 'Garden studio', currency: 'GBP', pricePerUnit: '32', bufferPct: '10' },
  [
    buildRectangleRoom(5000, 4000, { label: 'Studio' }),
    buildRectangleRoom(2000, 2000, { label: 'Store' }),
  ],
);

export const SAMPLE_PROJECTS = [HOUSE, backdateProject(OFFICE, 1), backdateProject(STUDIO, 5)];
