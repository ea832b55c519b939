import type { Bounds } from '@/lib/geometry/outline';
import { isImperialUnit, MM_PER_UNIT } from '@/lib/units/units';
import type { Drawing } from '@/types/drawing.types';
import type { Unit } from '@/types/value.types';

import { EMPTY_DRAWING, roundVertex } from './edits';

export const RECTANGLE_VERTEX_COUNT = 4;

export const TEMPLATE_NAMES = ['blank', 'rectangle', 'lShape', 'uShape', 'tShape', 'bay'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

/** The measurements of a bay that a tape can take, in millimetres. */
export interface BaySize {
  openingMm: number;
  frontMm: number;
  depthMm: number;
  cornerDistanceMm: number;
}

type Coordinates = readonly (readonly [x: number, y: number])[];

/** In multiples of the base length, clockwise from the top left corner. */
// prettier-ignore
const TEMPLATE_COORDINATES: Record<Exclude<TemplateName, 'blank' | 'bay'>, Coordinates> = {
  rectangle: [[0, 0], [5, 0], [5, 4], [0, 4]],
  lShape: [[0, 0], [6, 0], [6, 2], [4, 2], [4, 4], [0, 4]],
  uShape: [[0, 0], [2, 0], [2, 2], [4, 2], [4, 0], [6, 0], [6, 4], [0, 4]],
  tShape: [[0, 0], [6, 0], [6, 2], [4, 2], [4, 4], [2, 4], [2, 2], [0, 2]],
};

const METRIC_BAY: BaySize = {
  openingMm: 3000,
  frontMm: 1500,
  depthMm: 750,
  cornerDistanceMm: 1500,
};
/** 8, 4, 2 and 4 ft. */
const IMPERIAL_BAY: BaySize = {
  openingMm: 2438.4,
  frontMm: 1219.2,
  depthMm: 609.6,
  cornerDistanceMm: 1219.2,
};
const BAY_ROOM_BASE_LENGTHS = 4;
/** The side from the corner to the bay, and the bay's three sides. */
const BAY_TYPED_SIDE_INDEXES = [0, 1, 2, 3];

/** One metre or three feet, so that shapes start on whole units. */
export function getBaseLength(unit: Unit): number {
  return isImperialUnit(unit) ? MM_PER_UNIT.yd : MM_PER_UNIT.m;
}

export function getDefaultBaySize(unit: Unit): BaySize {
  return isImperialUnit(unit) ? IMPERIAL_BAY : METRIC_BAY;
}

function createClosedDrawing(coordinates: Coordinates, scaleMm = 1): Drawing {
  const vertices = coordinates.map(([x, y]) => roundVertex({ xMm: x * scaleMm, yMm: y * scaleMm }));
  return { ...EMPTY_DRAWING, vertices, isClosed: true };
}

/** Builds a room with a symmetric bay in its top wall. Without `room`, the bay is centred. */
export function createBayDrawing(size: BaySize, unit: Unit, room?: Bounds): Drawing {
  const { openingMm, frontMm, depthMm, cornerDistanceMm } = size;
  const frontStartMm = cornerDistanceMm + (openingMm - frontMm) / 2;
  const roomLengthMm = room?.widthMm ?? openingMm + 2 * cornerDistanceMm;
  const roomWidthMm = room?.heightMm ?? BAY_ROOM_BASE_LENGTHS * getBaseLength(unit);
  const drawing = createClosedDrawing([
    [0, 0],
    [cornerDistanceMm, 0],
    [frontStartMm, -depthMm],
    [frontStartMm + frontMm, -depthMm],
    [cornerDistanceMm + openingMm, 0],
    [roomLengthMm, 0],
    [roomLengthMm, roomWidthMm],
    [0, roomWidthMm],
  ]);
  return { ...drawing, typedSideIndexes: BAY_TYPED_SIDE_INDEXES };
}

export function createTemplateDrawing(name: TemplateName, unit: Unit): Drawing {
  if (name === 'blank') return EMPTY_DRAWING;
  if (name === 'bay') return createBayDrawing(getDefaultBaySize(unit), unit);
  return createClosedDrawing(TEMPLATE_COORDINATES[name], getBaseLength(unit));
}
