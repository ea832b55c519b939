import { padToMinorUnits, roundPriceForDisplay } from '@/lib/currency/currency';
import type { Currency } from '@/types/currency.types';
import { numberInputSchema, type NumberInput, type ParseResult } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';
import {
  decimalStringSchema,
  MAX_BUFFER_PCT,
  MAX_LOAD_FACTOR_PCT,
  type DecimalString,
} from '@/types/value.types';

import { formatDecimalText, parseDecimalText } from './decimalText';

export const NUMBER_RULES = {
  price: { maximum: 1_000_000_000, maxDecimalPlaces: 8 },
  buffer: { maximum: MAX_BUFFER_PCT, maxDecimalPlaces: 4 },
  loadFactor: { maximum: MAX_LOAD_FACTOR_PCT, maxDecimalPlaces: 4 },
};

export type NumberKind = keyof typeof NUMBER_RULES;

export const EMPTY_NUMBER_INPUT: NumberInput = { text: '', exactValue: null };

export function createNumberInput(value: DecimalString | null, locale: DeviceLocale): NumberInput {
  if (value === null) return EMPTY_NUMBER_INPUT;
  return { text: formatDecimalText(value, locale), exactValue: value };
}

export function createPriceInput(
  price: DecimalString | null,
  currency: Currency,
  locale: DeviceLocale,
): NumberInput {
  if (price === null) return EMPTY_NUMBER_INPUT;
  const shownPrice = padToMinorUnits(roundPriceForDisplay(price), currency);
  return { text: formatDecimalText(shownPrice, locale), exactValue: price };
}

/** A blank field parses to null. */
export function parseNumberInput(
  input: NumberInput,
  kind: NumberKind,
  locale: DeviceLocale,
): ParseResult<DecimalString | null> {
  if (input.exactValue !== null) return { value: input.exactValue };
  if (input.text.trim() === '') return { value: null };
  const { value, problem } = parseDecimalText(input.text, locale);
  if (problem) return { problem };
  const { maximum, maxDecimalPlaces } = NUMBER_RULES[kind];
  if (value.greaterThan(maximum)) return { problem: { code: 'outOfRange' } };
  if (value.decimalPlaces() > maxDecimalPlaces) {
    return { problem: { code: 'tooManyDecimals', maxDecimalPlaces } };
  }
  return { value: value.toFixed() };
}

/** `parseNumberInput` as a schema for forms. */
export function createNumberFieldSchema(kind: NumberKind, locale: DeviceLocale) {
  return numberInputSchema
    .transform((input): unknown => parseNumberInput(input, kind, locale).value)
    .pipe(decimalStringSchema.nullable());
}

/** A blank field is 0. Returns null for invalid text. */
export function parseNumberOrZero(
  input: NumberInput,
  kind: NumberKind,
  locale: DeviceLocale,
): DecimalString | null {
  const { value, problem } = parseNumberInput(input, kind, locale);
  return problem ? null : (value ?? '0');
}
