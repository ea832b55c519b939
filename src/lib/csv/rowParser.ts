import { projectNameSchema } from '@/types/project.types';
import { roomLabelSchema } from '@/types/room.types';
import { spaceTypeNameSchema } from '@/types/spaceType.types';

import {
  readCurrency,
  readKeyword,
  readName,
  readPercent,
  readPrice,
  requireValue,
} from './cellReaders';
import type { Cells } from './columns';
import { AREA_BASIS_VOCABULARY, BOOLEAN_VOCABULARY, UNIT_VOCABULARY } from './keywords';
import type { NumberFormat } from './numberFormat';
import { RowError } from './rowError';
import { readShape, readWalls } from './shapeCells';

const ROOM_COLUMNS = [
  'room',
  'spaceType',
  'shape',
  'length_mm',
  'width_mm',
  'vertices',
  'walls',
] as const;

export type ParsedRow = ReturnType<typeof parseRow>;

/** Returns `undefined` for the row of a project that has no rooms. */
function parseRoom(cells: Cells, format: NumberFormat) {
  if (ROOM_COLUMNS.every((column) => cells[column] === undefined || cells[column] === '[]')) {
    // Without this check a "Total" row or a footnote would become an empty project.
    if (!cells.currency && !cells.displayUnit) throw new RowError('noRoom', 'room');
    return undefined;
  }
  const label = requireValue(readName(cells, 'room', roomLabelSchema), 'room');
  const spaceTypeName = readName(cells, 'spaceType', spaceTypeNameSchema);
  const shape = readShape(cells, format);
  return { label, spaceTypeName, shape, walls: readWalls(cells, shape) };
}

/** Validates one row on its own. Throws a RowError for the first invalid cell. */
export function parseRow(cells: Cells, format: NumberFormat) {
  return {
    projectName: requireValue(readName(cells, 'project', projectNameSchema), 'project'),
    room: parseRoom(cells, format),
    unit: readKeyword(cells, 'unit', UNIT_VOCABULARY),
    price: readPrice(cells, 'price', format),
    buffer: readPercent(cells, 'buffer', format),
    currency: readCurrency(cells),
    displayUnit: readKeyword(cells, 'displayUnit', UNIT_VOCABULARY),
    projectPrice: readPrice(cells, 'projectPrice', format),
    projectBuffer: readPercent(cells, 'projectBuffer', format),
    areaBasis: readKeyword(cells, 'areaBasis', AREA_BASIS_VOCABULARY),
    loadFactor: readPercent(cells, 'loadFactor', format),
    hasPriceOverride: readKeyword(cells, 'hasPriceOverride', BOOLEAN_VOCABULARY) === 'true',
    hasBufferOverride: readKeyword(cells, 'hasBufferOverride', BOOLEAN_VOCABULARY) === 'true',
  };
}
