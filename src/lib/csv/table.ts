import type { SlicedTask } from '@/lib/slicedTask';
import type { ParseResult } from '@/types/input.types';

import { BASE_COLUMNS, type Cells, type ImportColumn } from './columns';
import type { FileProblem, RowProblem } from './csvImport.types';
import {
  findHeader,
  findMissingColumns,
  readLayout,
  validateLayout,
  type ColumnLayout,
} from './header';
import { readRecord, type CsvRecord } from './records';

export interface TableRow {
  rowNumber: number;
  cells: Cells;
  /** Set when the cells cannot be trusted to be under their own columns. */
  problemCode: RowProblem['code'] | undefined;
}

export interface Table {
  delimiter: string;
  absentColumns: ImportColumn[];
  rows: TableRow[];
}

/** An unquoted decimal comma splits a number in two and moves the later cells to the right. */
function hasShiftedCells(values: readonly string[], layout: ColumnLayout, delimiter: string) {
  if (values.length <= layout.length) return false;
  if (values.slice(layout.length).some(Boolean)) return true;
  // Surplus cells that are empty hide a shift only if it moved digits into the last column in use.
  const lastValue = values.filter((value, index) => value !== '' && layout[index]).pop();
  return delimiter === ',' && /^\d+%?$/.test(lastValue ?? '');
}

function findStructureProblem(record: CsvRecord, layout: ColumnLayout, delimiter: string) {
  const { values, hasLineEnding, problemCode } = record;
  if (problemCode) return problemCode;
  if (hasShiftedCells(values, layout, delimiter)) return 'extraCells';
  // Spreadsheets may omit trailing empty cells, so only an unterminated short row is suspect.
  if (!hasLineEnding && layout.slice(values.length).some(Boolean)) return 'truncatedRow';
  return undefined;
}

function mapCells(values: readonly string[], layout: ColumnLayout): Cells {
  const cells: Cells = {};
  layout.forEach((column, index) => {
    if (column && values[index]) cells[column] = values[index];
  });
  return cells;
}

/** Files that were pasted together repeat the header, possibly with another column order. */
function isHeaderRow(values: readonly string[]): boolean {
  return (
    values.some((value) => /^project$/i.test(value)) &&
    findMissingColumns(readLayout(values)).length === 0
  );
}

/** Splits `text` into the non-empty rows below its header. */
export function* readTable(text: string): SlicedTask<ParseResult<Table, FileProblem>> {
  if (!/[^\s,;"]/.test(text)) return { problem: { code: 'emptyFile' } };
  const header = findHeader(text);
  if (!header) return { problem: { code: 'noHeader' } };

  const { delimiter } = header;
  let { layout, rowNumber, endOffset: offset } = header;
  let problem = validateLayout(layout);
  const rows: TableRow[] = [];
  while (!problem && offset < text.length) {
    const record = readRecord(text, offset, { delimiter, columnCount: layout.length });
    offset = record.endOffset;
    rowNumber += 1;
    if (isHeaderRow(record.values)) {
      layout = readLayout(record.values);
      problem = validateLayout(layout);
    } else if (record.problemCode || record.values.some(Boolean)) {
      const problemCode = findStructureProblem(record, layout, delimiter);
      rows.push({ rowNumber, cells: mapCells(record.values, layout), problemCode });
    }
    yield offset / text.length;
  }
  if (problem) return { problem };
  if (rows.length === 0) return { problem: { code: 'noDataRows' } };
  const absentColumns = BASE_COLUMNS.filter((column) => !header.layout.includes(column));
  return { value: { delimiter, absentColumns, rows } };
}
