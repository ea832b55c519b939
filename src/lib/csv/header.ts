import { BASE_COLUMNS, IMPORT_COLUMNS, REQUIRED_COLUMNS, type ImportColumn } from './columns';
import type { FileProblem } from './csvImport.types';
import { normalizeKeyword } from './keywords';
import { readRecord } from './records';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROW_COUNT = 200;
/** Fewer matches can be a title row such as "Project, Maple Street, Currency, USD". */
const MIN_HEADER_COLUMN_COUNT = 3;
const MAX_COLUMN_NAME_LENGTH = 30;
/** Excel hides this line, so it does not count as a row. The header determines the delimiter. */
const SEPARATOR_LINE = /^"?sep=.[^\r\n]*(?:\r\n|\r|\n)/i;

const COLUMNS_BY_KEYWORD = new Map(
  IMPORT_COLUMNS.map((column) => [normalizeKeyword(column), column]),
);

/** The column at each cell index; `undefined` for a column that import ignores. */
export type ColumnLayout = readonly (ImportColumn | undefined)[];

interface Header {
  delimiter: string;
  layout: ColumnLayout;
  rowNumber: number;
  endOffset: number;
}

export function readLayout(values: readonly string[]): ColumnLayout {
  return values.map((value) =>
    value.length > MAX_COLUMN_NAME_LENGTH
      ? undefined
      : COLUMNS_BY_KEYWORD.get(normalizeKeyword(value)),
  );
}

/** Returns the columns without which no row of `layout` describes a room. */
export function findMissingColumns(layout: ColumnLayout): ImportColumn[] {
  const hasOnlyPolygons =
    layout.includes('vertices') && !layout.includes('length_mm') && !layout.includes('width_mm');
  const requiredColumns = hasOnlyPolygons ? (['project', 'room'] as const) : REQUIRED_COLUMNS;
  return requiredColumns.filter((column) => !layout.includes(column));
}

export function validateLayout(layout: ColumnLayout): FileProblem | undefined {
  const missingColumns = findMissingColumns(layout);
  if (missingColumns.length > 0) return { code: 'missingColumns', columns: missingColumns };
  const duplicateColumns = IMPORT_COLUMNS.filter(
    (column) => layout.indexOf(column) !== layout.lastIndexOf(column),
  );
  if (duplicateColumns.length > 0) return { code: 'duplicateColumns', columns: duplicateColumns };
  return undefined;
}

function* findHeaderCandidates(text: string): Generator<Header> {
  const startOffset = SEPARATOR_LINE.exec(text)?.[0].length ?? 0;
  const cursors = DELIMITERS.map((delimiter) => ({ delimiter, offset: startOffset }));
  for (let rowNumber = 1; rowNumber <= MAX_TITLE_ROW_COUNT + 1; rowNumber += 1) {
    for (const cursor of cursors) {
      const { delimiter, offset } = cursor;
      const dialect = { delimiter, columnCount: BASE_COLUMNS.length };
      const { values, endOffset } = readRecord(text, offset, dialect);
      cursor.offset = endOffset;
      const layout = readLayout(values);
      if (layout.filter(Boolean).length >= MIN_HEADER_COLUMN_COUNT) {
        yield { delimiter, layout, rowNumber, endOffset };
      }
    }
  }
}

/** Returns the first row with every required column, or else the first that resembles a header. */
export function findHeader(text: string): Header | undefined {
  let incompleteHeader: Header | undefined;
  for (const header of findHeaderCandidates(text)) {
    if (findMissingColumns(header.layout).length === 0) return header;
    incompleteHeader ??= header;
  }
  return incompleteHeader;
}
