import { Decimal } from '@/lib/decimal';
import type { ParseResult } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';

import { formatDecimalText, normalizeDigits, parseDecimalText } from './decimalText';

/** The glyph at index `i` is `(i + 1) / 8`. */
export const EIGHTH_GLYPHS = ['⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

const TRAILING_GLYPH = /[⅛¼⅜½⅝¾⅞]$/;
const FRACTION = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
const INCH_MARK = /\s*(?:"|”|″|''|in\.?|inch(?:es)?)$/i;
const FEET_AND_INCHES = /^([\d.,]+)\s*(?:['’′](?!['’′])|ft\.?|feet|foot)[\s-]*(.*)$/i;

/** Accepts `4.5`, `4 1/2`, `4-1/2` and `4½`, with or without an inch mark. */
export function parseInchesText(rawText: string, locale: DeviceLocale): ParseResult<Decimal> {
  const text = normalizeDigits(rawText)
    .replace(INCH_MARK, '')
    .replace(TRAILING_GLYPH, (glyph) => ` ${EIGHTH_GLYPHS.indexOf(glyph) + 1}/8`)
    .trim();
  const [, integer = '0', numerator, denominator] = FRACTION.exec(text) ?? [];
  if (numerator === undefined || denominator === undefined) {
    const result = parseDecimalText(text, locale);
    return result.problem?.code === 'notANumber' ? { problem: { code: 'notInches' } } : result;
  }
  // An improper fraction such as `41/2` is more likely `4 1/2` without its space than 20.5.
  if (Number(numerator) >= Number(denominator)) return { problem: { code: 'notInches' } };
  return { value: new Decimal(numerator).dividedBy(denominator).plus(integer) };
}

/** Splits text such as `10'6"` or `10 ft 6 in`. Returns null when it has no feet mark. */
export function splitFeetAndInchesText(text: string): { text: string; inchesText: string } | null {
  const [, feetText, inchesText = ''] = FEET_AND_INCHES.exec(text.trim()) ?? [];
  if (feetText === undefined) return null;
  return { text: feetText, inchesText: inchesText.replace(INCH_MARK, '') };
}

/** Leaves a tape-measure fraction, down to 1/32, exact, and rounds any other value. */
export function roundInches(inches: Decimal, decimalPlaces: number): Decimal {
  const nearestFraction = inches.toNearest(1 / 32);
  const isFraction = inches.minus(nearestFraction).abs().lessThan('0.00001');
  return isFraction ? nearestFraction : inches.toDecimalPlaces(decimalPlaces);
}

export function formatInchesText(inches: Decimal, locale: DeviceLocale): string {
  const fraction = inches.modulo(1);
  if (fraction.isZero() || !fraction.times(32).isInteger()) {
    return formatDecimalText(inches.toFixed(), locale);
  }
  const integerText = inches.lessThan(1) ? '' : inches.floor().toFixed();
  const glyph = EIGHTH_GLYPHS[fraction.times(8).toNumber() - 1];
  return glyph ? integerText + glyph : `${integerText} ${fraction.toFraction().join('/')}`.trim();
}

/** Replaces the fractional part of `inchesText` with `glyph`, or removes it if it is `glyph`. */
export function toggleInchFraction(inchesText: string, glyph: string): string {
  const integerText = /^\d+(?![\d/])/.exec(normalizeDigits(inchesText))?.[0] ?? '';
  if (inchesText.includes(glyph)) return integerText;
  return (integerText === '0' ? '' : integerText) + glyph;
}
