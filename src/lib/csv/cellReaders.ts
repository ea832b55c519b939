import type * as z from 'zod';

import { Decimal } from '@/lib/decimal';
import { roundToStoredMm } from '@/lib/units/units';
import type { Currency } from '@/types/currency.types';
import {
  bufferPctSchema,
  decimalStringSchema,
  lengthMmSchema,
  loadFactorPctSchema,
  MAX_BUFFER_PCT,
  MAX_LENGTH_MM,
  MAX_LOAD_FACTOR_PCT,
  type DecimalString,
} from '@/types/value.types';

import type { Cells, ImportColumn, NumberColumn } from './columns';
import { findCurrencies } from './currencySymbols';
import { normalizeKeyword, type Vocabulary } from './keywords';
import { findReadings, type NumberFormat } from './numberFormat';
import { parseNumberText } from './numberText';
import { RowError } from './rowError';
import { normalizeName, unescapeText } from './textCells';

// Each reader returns `undefined` for an empty cell and throws a RowError for an invalid one.

interface PriceCell {
  column: 'price' | 'projectPrice';
  amount: DecimalString;
  /** The currency symbol or code beside the amount, or an empty string. */
  symbol: string;
}

const BUFFER_RULE = { schema: bufferPctSchema, max: MAX_BUFFER_PCT };
const PERCENT_RULES = {
  buffer: BUFFER_RULE,
  projectBuffer: BUFFER_RULE,
  loadFactor: { schema: loadFactorPctSchema, max: MAX_LOAD_FACTOR_PCT },
};

export function requireValue<Value>(value: Value | undefined, column: ImportColumn): Value {
  if (value === undefined) throw new RowError('required', column);
  return value;
}

export function readName(cells: Cells, column: ImportColumn, schema: z.ZodString) {
  const name = normalizeName(unescapeText(cells[column] ?? ''));
  if (name === '') return undefined;
  const result = schema.safeParse(name);
  if (result.success) return result.data;
  throw new RowError('textTooLong', column, { expected: schema.maxLength ?? undefined });
}

export function readKeyword<Value extends string>(
  cells: Cells,
  column: ImportColumn,
  { values, valuesByKeyword }: Vocabulary<Value>,
): Value | undefined {
  const cell = cells[column];
  if (cell === undefined) return undefined;
  const value = valuesByKeyword.get(normalizeKeyword(cell));
  if (value) return value;
  throw new RowError('unknownValue', column, { value: cell, expected: values.join(', ') });
}

export function readCurrency({ currency: cell }: Cells): Currency | undefined {
  if (cell === undefined) return undefined;
  const currencies = findCurrencies(cell);
  if (currencies.length === 1) return currencies[0];
  throw new RowError('unknownCurrency', 'currency', { value: cell });
}

function readNumber(
  cells: Cells,
  column: NumberColumn,
  format: NumberFormat,
  isValidAffix: (affix: string) => boolean,
) {
  const value = cells[column];
  if (value === undefined) return undefined;
  const number = parseNumberText(value);
  const [amount, otherAmount] = number ? findReadings(number, format) : [];
  if (!number || !amount || (number.affix !== '' && !isValidAffix(number.affix))) {
    throw new RowError('notANumber', column, { value });
  }
  if (number.isNegative) throw new RowError('negativeNumber', column, { value });
  if (otherAmount) {
    const integerReading = Decimal.max(amount, otherAmount).toFixed();
    throw new RowError('ambiguousNumber', column, { value, expected: integerReading });
  }
  return { amount, affix: number.affix };
}

export function readLength(cells: Cells, column: 'length_mm' | 'width_mm', format: NumberFormat) {
  const number = readNumber(cells, column, format, (affix) => affix.toLowerCase() === 'mm');
  if (!number) return undefined;
  const result = lengthMmSchema.safeParse(roundToStoredMm(new Decimal(number.amount)));
  if (result.success) return result.data;
  throw new RowError('lengthOutOfRange', column, { value: cells[column], expected: MAX_LENGTH_MM });
}

export function readPercent(
  cells: Cells,
  column: keyof typeof PERCENT_RULES,
  format: NumberFormat,
): DecimalString | undefined {
  const number = readNumber(cells, column, format, (affix) => affix === '%');
  if (!number) return undefined;
  const { schema, max } = PERCENT_RULES[column];
  if (schema.safeParse(number.amount).success) return number.amount;
  throw new RowError('percentOutOfRange', column, { value: cells[column], expected: max });
}

export function readPrice(
  cells: Cells,
  column: PriceCell['column'],
  format: NumberFormat,
): PriceCell | undefined {
  const number = readNumber(cells, column, format, (affix) => findCurrencies(affix).length > 0);
  if (!number) return undefined;
  // The editor's maximum does not apply: converting a price to a larger unit can exceed it.
  if (!decimalStringSchema.safeParse(number.amount).success) {
    throw new RowError('notANumber', column, { value: cells[column] });
  }
  return { column, amount: number.amount, symbol: number.affix };
}
