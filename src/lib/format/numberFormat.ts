import { padToMinorUnits } from '@/lib/currency/currency';
import type { Currency } from '@/types/currency.types';
import type { DecimalString } from '@/types/value.types';

const DIGIT = /\p{Nd}/gu;
const MAX_INTL_FRACTION_DIGITS = 20;

const patternsByKey = new Map<string, string>();

/** Formats a placeholder that has the given digit counts, such as `$1,000.00`. */
function getPattern(
  integerDigitCount: number,
  fractionDigitCount: number,
  languageTag: string,
  currency: Currency | null,
): string {
  const key = [integerDigitCount, fractionDigitCount, languageTag, currency].join(':');
  let pattern = patternsByKey.get(key);
  if (pattern === undefined) {
    const fractionDigits = Math.min(fractionDigitCount, MAX_INTL_FRACTION_DIGITS);
    pattern = new Intl.NumberFormat(languageTag, {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }).format(Number('1'.repeat(integerDigitCount)));
    patternsByKey.set(key, pattern);
  }
  return pattern;
}

/**
 * `Intl.NumberFormat` on Hermes accepts only a binary float, which loses digits of large values.
 * The locale supplies the pattern, and the digits come from `value` unchanged.
 */
function formatDigits(
  value: DecimalString,
  languageTag: string,
  currency: Currency | null,
): string {
  const [integer = '', fraction = ''] = value.split('.');
  const digits = integer + fraction;
  let digitIndex = 0;
  return getPattern(integer.length, fraction.length, languageTag, currency).replace(DIGIT, () =>
    digits.charAt(digitIndex++),
  );
}

export function formatNumber(value: DecimalString, languageTag: string): string {
  return formatDigits(value, languageTag, null);
}

export function formatMoney(
  amount: DecimalString,
  currency: Currency,
  languageTag: string,
): string {
  return formatDigits(padToMinorUnits(amount, currency), languageTag, currency);
}

export function getCurrencySymbol(currency: Currency, languageTag: string): string {
  return getPattern(1, 0, languageTag, currency).replace(DIGIT, '').trim();
}
