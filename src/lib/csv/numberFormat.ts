import type { SlicedTask } from '@/lib/slicedTask';
import type { DecimalString } from '@/types/value.types';

import { NUMBER_COLUMNS } from './columns';
import type { FileAssumption } from './csvImport.types';
import { parseNumberText, type DecimalSeparator, type NumberText } from './numberText';
import type { Table } from './table';

export interface NumberFormat {
  delimiter: string;
  /** The decimal separators that the file's unambiguous numbers use. */
  observedSeparators: ReadonlySet<DecimalSeparator>;
  /** The first cell whose value depends on the decimal separator. */
  ambiguousCell: string | undefined;
}

function isAmbiguous({ readings }: NumberText): boolean {
  const { '.': pointReading, ',': commaReading } = readings;
  return pointReading !== undefined && commaReading !== undefined && pointReading !== commaReading;
}

function getFileSeparator({ observedSeparators }: NumberFormat): DecimalSeparator | undefined {
  return observedSeparators.size === 1 ? [...observedSeparators][0] : undefined;
}

export function* detectNumberFormat({ delimiter, rows }: Table): SlicedTask<NumberFormat> {
  const observedSeparators = new Set<DecimalSeparator>();
  let ambiguousCell: string | undefined;
  for (const [rowIndex, { cells, problemCode }] of rows.entries()) {
    yield rowIndex / rows.length;
    if (problemCode) continue;
    for (const column of NUMBER_COLUMNS) {
      const cell = cells[column] ?? '';
      const number = /[.,]/.test(cell) ? parseNumberText(cell) : undefined;
      if (!number) continue;
      const { '.': pointReading, ',': commaReading } = number.readings;
      if (pointReading && !commaReading) observedSeparators.add('.');
      if (commaReading && !pointReading) observedSeparators.add(',');
      if (isAmbiguous(number)) ambiguousCell ??= cell;
    }
  }
  return { delimiter, observedSeparators, ambiguousCell };
}

/** Returns the values that `number` can have in a file of `format`: none, one, or two. */
export function findReadings(number: NumberText, format: NumberFormat): DecimalString[] {
  const { readings } = number;
  let separator = isAmbiguous(number) ? getFileSeparator(format) : undefined;
  // Semicolon files come from regions that group digits with a point; other files do not.
  const hasDecimalPoint = Number(readings['.']) < Number(readings[',']);
  if (format.observedSeparators.size === 0 && format.delimiter !== ';' && hasDecimalPoint) {
    separator = '.';
  }
  const candidates = separator ? [readings[separator]] : [...new Set(Object.values(readings))];
  return candidates.filter((reading) => reading !== undefined);
}

/** Reports a reading that the file's other numbers decided, unless it is the literal one. */
export function findNumberAssumptions(format: NumberFormat): FileAssumption[] {
  const separator = getFileSeparator(format);
  const text = format.ambiguousCell;
  if (!separator || !text) return [];
  const reading = parseNumberText(text)?.readings[separator];
  if (!reading || (separator === '.' && !text.includes(','))) return [];
  return [{ code: separator === '.' ? 'decimalPoint' : 'decimalComma', text, reading }];
}
