import * as z from 'zod';

import { Decimal } from '@/lib/decimal';
import { getOutline } from '@/lib/geometry/outline';
import { validatePolygon } from '@/lib/geometry/validation';
import { roundToStoredMm } from '@/lib/units/units';
import {
  MAX_VERTEX_COUNT,
  MAX_WALL_THICKNESS_MM,
  MIN_VERTEX_COUNT,
  vertexSchema,
  WALL_TYPES,
  wallSideSchema,
  type RoomShape,
  type Vertex,
  type WallSide,
} from '@/types/room.types';
import { MAX_LENGTH_MM } from '@/types/value.types';

import { readKeyword, readLength, requireValue } from './cellReaders';
import type { Cells } from './columns';
import { SHAPE_VOCABULARY } from './keywords';
import type { NumberFormat } from './numberFormat';
import { RowError } from './rowError';

const verticesSchema = z.array(vertexSchema);
const wallsSchema = z.array(wallSideSchema);

const FIELD_NAMES = new Map(
  [...vertexSchema.keyof().options, ...wallSideSchema.keyof().options].map((name) => [
    name.toLowerCase(),
    name,
  ]),
);

const POLYGON_LIMITS = {
  tooFewVertices: MIN_VERTEX_COUNT,
  tooManyVertices: MAX_VERTEX_COUNT,
  edgeTooLong: MAX_LENGTH_MM,
  edgesCross: undefined,
};

/** Parses JSON in any letter case, with straight or typographic quotes; `undefined` if invalid. */
function parseJsonCell(cell: string): unknown {
  const json = cell
    .toLowerCase()
    .replace(/[“”„]/g, '"')
    .replace(/[a-z]+/g, (word) => FIELD_NAMES.get(word) ?? word);
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function roundMm(lengthMm: number): number {
  return Number.isInteger(lengthMm) ? lengthMm : roundToStoredMm(new Decimal(lengthMm));
}

/** Placeholders such as "[]", "0" and "N/A" are not measurements. */
function hasMeasurement(cell: string | undefined): boolean {
  return /[1-9]/.test(cell ?? '');
}

function readVertices(cells: Cells): Vertex[] {
  const result = verticesSchema.safeParse(parseJsonCell(requireValue(cells.vertices, 'vertices')));
  if (!result.success) throw new RowError('invalidVertices', 'vertices');
  const vertices = result.data.map(({ xMm, yMm }) => ({ xMm: roundMm(xMm), yMm: roundMm(yMm) }));
  const problem = validatePolygon(vertices);
  if (problem) throw new RowError(problem, 'vertices', { expected: POLYGON_LIMITS[problem] });
  return vertices;
}

export function readShape(cells: Cells, format: NumberFormat): RoomShape {
  const shapeKind =
    readKeyword(cells, 'shape', SHAPE_VOCABULARY) ??
    (hasMeasurement(cells.vertices) ? 'polygon' : 'rect');
  const unusedColumns =
    shapeKind === 'rect' ? (['vertices'] as const) : (['length_mm', 'width_mm'] as const);
  const conflictingColumn = unusedColumns.find((column) => hasMeasurement(cells[column]));
  if (conflictingColumn) {
    throw new RowError('conflictsWithShape', conflictingColumn, { value: shapeKind });
  }
  if (shapeKind === 'polygon') {
    return { shapeKind, lengthMm: null, widthMm: null, vertices: readVertices(cells) };
  }
  return {
    shapeKind,
    lengthMm: requireValue(readLength(cells, 'length_mm', format), 'length_mm'),
    widthMm: requireValue(readLength(cells, 'width_mm', format), 'width_mm'),
    vertices: [],
  };
}

function createWallsError({ issues: [issue] }: z.ZodError): RowError {
  const fieldName = issue?.code === 'invalid_type' ? undefined : issue?.path[1];
  if (fieldName === 'thicknessMm') {
    return new RowError('wallThicknessOutOfRange', 'walls', { expected: MAX_WALL_THICKNESS_MM });
  }
  if (fieldName === 'type') {
    return new RowError('unknownWallType', 'walls', { expected: WALL_TYPES.join(', ') });
  }
  return new RowError('invalidWalls', 'walls');
}

export function readWalls(cells: Cells, shape: RoomShape): WallSide[] {
  if (cells.walls === undefined) return [];
  const result = wallsSchema.safeParse(parseJsonCell(cells.walls));
  if (!result.success) throw createWallsError(result.error);
  const lastSideIndex = getOutline(shape).length - 1;
  const seenSideIndexes = new Set<number>();
  for (const { sideIndex: value } of result.data) {
    if (value > lastSideIndex) {
      throw new RowError('wallSideOutOfRange', 'walls', { value, expected: lastSideIndex });
    }
    if (seenSideIndexes.has(value)) throw new RowError('duplicateWallSide', 'walls', { value });
    seenSideIndexes.add(value);
  }
  return result.data.map((wall) => ({ ...wall, thicknessMm: roundMm(wall.thicknessMm) }));
}
