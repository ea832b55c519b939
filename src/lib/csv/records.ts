import Papa from 'papaparse';

/** About three times the row of a room with the most vertices and walls. */
const MAX_RECORD_LENGTH = 200_000;
const MAX_LINES_PER_RECORD = 50;

interface Dialect {
  delimiter: string;
  columnCount: number;
}

export interface CsvRecord {
  values: string[];
  /** The offset of the next record. */
  endOffset: number;
  hasLineEnding: boolean;
  problemCode?: 'unbalancedQuote' | 'rowTooLong';
}

const LINE_ENDING = /\r*\n|\r/g;

/** Papa Parse recognizes an opening quote only directly after a delimiter. */
function removeSpacesBeforeQuotes(source: string, delimiter: string): string {
  if (!/[ \u00a0]"/.test(source)) return source;
  const quotedField = new RegExp(`(^|[${delimiter}])[ \u00a0]*("[^"]*(?:""[^"]*)*"?)`, 'g');
  return source.replace(quotedField, '$1$2');
}

/** Parses from `offset` to the end of the line that contains `lastLineOffset`. */
function parseLines(text: string, offset: number, lastLineOffset: number, delimiter: string) {
  LINE_ENDING.lastIndex = lastLineOffset;
  const lineEnding = LINE_ENDING.exec(text);
  const source = text.slice(offset, lineEnding?.index);
  const record: CsvRecord = {
    values: [],
    endOffset: lineEnding ? LINE_ENDING.lastIndex : text.length,
    hasLineEnding: lineEnding !== null,
  };
  if (source.length > MAX_RECORD_LENGTH) {
    record.problemCode = 'rowTooLong';
    return { record, isQuoteOpen: false };
  }
  const { data, errors } = Papa.parse<string[]>(removeSpacesBeforeQuotes(source, delimiter), {
    delimiter,
    newline: '\n',
  });
  record.values = data[0]?.map((value) => value.trim()) ?? [];
  if (errors.length > 0) record.problemCode = 'unbalancedQuote';
  return { record, isQuoteOpen: errors[0]?.code === 'MissingQuotes' };
}

/** Two stray quotes on different lines form a valid cell that contains the rows between them. */
function containsWholeRow(value: string, { delimiter, columnCount }: Dialect): boolean {
  return /[\r\n]/.test(value) && value.split(delimiter).length >= columnCount;
}

/**
 * Reads the record at `offset`. Records are parsed one at a time, so that line endings can be
 * mixed and an unbalanced quote invalidates only its own line.
 */
export function readRecord(text: string, offset: number, dialect: Dialect): CsvRecord {
  const firstLine = parseLines(text, offset, offset, dialect.delimiter);
  if (!firstLine.isQuoteOpen) return firstLine.record;
  let lines = firstLine;
  for (let lineCount = 1; lines.isQuoteOpen && lineCount < MAX_LINES_PER_RECORD; lineCount += 1) {
    lines = parseLines(text, offset, lines.record.endOffset, dialect.delimiter);
    if (lines.record.values.some((value) => containsWholeRow(value, dialect))) {
      return firstLine.record;
    }
  }
  return lines.record.problemCode ? firstLine.record : lines.record;
}
