import { Decimal } from '@/lib/decimal';
import type { ParseResult } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';
import type { DecimalString } from '@/types/value.types';

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
/** Captures the integer part, its grouping separator, the decimal separator and the fraction. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d*))?$/;

/** Arabic and Persian keypads type their own digits, whose low four bits are the digit's value. */
export function normalizeDigits(text: string): string {
  return text
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace('٫', '.');
}

/** Accepts a point or a comma as the decimal separator, and unambiguous grouping. */
export function parseDecimalText(rawText: string, locale: DeviceLocale): ParseResult<Decimal> {
  const text = normalizeDigits(rawText);
  if (text === '') return { problem: { code: 'required' } };
  if (/^[-−][\d.,]+$/.test(text)) return { problem: { code: 'outOfRange' } };

  if (PLAIN_NUMBER.test(text)) {
    const value = new Decimal(text.replace(',', '.'));
    if (SINGLE_GROUP.exec(text)?.[1] !== locale.groupingSeparator) return { value };
    const readings = [value.times(1000).toFixed(), value.toFixed()];
    return { problem: { code: 'ambiguous', readings } };
  }

  const [, integer, groupingSeparator, decimalSeparator, fraction = ''] =
    GROUPED_NUMBER.exec(text) ?? [];
  if (integer === undefined || groupingSeparator === decimalSeparator) {
    return { problem: { code: 'notANumber' } };
  }
  return { value: new Decimal(`${integer.replace(/\D/g, '')}.${fraction}`) };
}

/** Renders `value` for a text field: the locale's decimal separator, and no grouping. */
export function formatDecimalText(value: DecimalString, locale: DeviceLocale): string {
  return value.replace('.', locale.decimalSeparator);
}
