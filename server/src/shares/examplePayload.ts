import type { SharePayload } from './share.schemas.js';
import type { RoomSummary } from './summary.schemas.js';

const PROJECT_ID = '6f1c2a9e-4b7d-4c35-9a08-2d5e7b3c1f40';
const ROOM_ID = 'b82d5c17-93ea-4f60-8c41-7a0f6e2d9b53';
const SPACE_TYPE_ID = '3e9a7d04-51c8-4b2f-a6d3-c84b1f05e792';

export const EXAMPLE_ROOM: SharePayload['rooms'][number] = {
  id: ROOM_ID,
  projectId: PROJECT_ID,
  label: 'Main kitchen',
  spaceTypeId: SPACE_TYPE_ID,
  inputUnit: 'ftin',
  shapeKind: 'rect',
  lengthMm: 4419.6,
  widthMm: 3352.8,
  vertices: [],
  walls: [{ sideIndex: 0, thicknessMm: 152.4, type: 'exterior' }],
  typedSideIndexes: [],
  priceOverride: null,
  priceOverrideUnit: null,
  bufferOverride: null,
};

export const EXAMPLE_ROOM_SUMMARY: RoomSummary = {
  label: 'Main kitchen',
  spaceTypeName: 'Kitchen',
  dimensions: '14 ft 6 in × 11 ft',
  sideLengths: [],
  netArea: '159.50',
  grossArea: '166.75',
  basisArea: '159.50',
  buffer: '10%',
  quantity: '175.45',
  rate: '$4.25',
  cost: '$745.66',
  outlinePoints: '0,0 4419.6,0 4419.6,3352.8 0,3352.8',
  viewBox: '-300 -300 5019.6 3952.8',
};

/** The request example in openapi.json. */
export const EXAMPLE_PAYLOAD: SharePayload = {
  schemaVersion: 1,
  project: {
    id: PROJECT_ID,
    name: 'Maple Street',
    displayUnit: 'ftin',
    currency: 'USD',
    pricePerUnit: '4.25',
    priceUnit: 'ftin',
    bufferPct: '10',
    areaBasis: 'net',
    loadFactorPct: '0',
    roomOrder: [ROOM_ID],
    createdAt: '2027-01-08T09:00:00.000Z',
    updatedAt: '2027-01-08T09:12:00.000Z',
  },
  rooms: [EXAMPLE_ROOM],
  spaceTypes: [{ id: SPACE_TYPE_ID, name: 'Kitchen' }],
  summary: {
    date: 'Jan 8, 2027',
    roomCount: '1 room',
    areaUnit: 'sq ft',
    basisLabel: 'Net',
    basisArea: '159.50',
    wasteArea: '15.95',
    quantity: '175.45',
    wasteFraction: 0.0909,
    cost: '$745.66',
    wasteCost: '$67.78',
    otherBases: [{ label: 'Gross', area: '166.75' }],
    rooms: [EXAMPLE_ROOM_SUMMARY],
  },
};
