import { Decimal } from '@/lib/decimal';
import type { DecimalString } from '@/types/value.types';

const MAX_NUMBER_TEXT_LENGTH = 60;
/** Only these are normalized, because NFKC would also turn 10² into 102. */
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]+/g;

export type DecimalSeparator = '.' | ',';

export interface NumberText {
  isNegative: boolean;
  /** The text before or after the digits, such as "$", "%" or "mm". */
  affix: string;
  /** The magnitude for each decimal separator that the digits are valid with. */
  readings: Record<DecimalSeparator, DecimalString | undefined>;
}

/** Captures the prefix, the digits with their separators, the exponent and the suffix. */
const NUMBER_PARTS =
  /^([^\d.,]*[a-z]\.\s*|[^\d.,]*)([.,]?\d(?:[\d.,'’\s]*\d)?[.,]?)(e[+-]?\d{1,2})?(\D*)$/i;

function createDigitPattern(decimalSeparator: DecimalSeparator, groupSeparator: string): RegExp {
  // Groups of two digits are the Indian style, as in 1,25,000.
  const groupedInteger = `[1-9]\\d{0,2}([${groupSeparator}'’\\s])(?:\\d{2,3}\\2)*\\d{3}`;
  return new RegExp(`^(\\d*|${groupedInteger})(?:[${decimalSeparator}](\\d*))?$`);
}

const DIGIT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': createDigitPattern('.', ','),
  ',': createDigitPattern(',', '.'),
};

function readDigits(digits: string, exponent: string, separator: DecimalSeparator) {
  const match = DIGIT_PATTERNS[separator].exec(digits);
  if (!match) return undefined;
  const [, integer = '', , fraction = ''] = match;
  return new Decimal(`0${integer.replace(/\D/g, '')}.${fraction}0${exponent}`).toFixed();
}

/** Splits a cell into its number and its affix. Returns `undefined` if it holds no one number. */
export function parseNumberText(cell: string): NumberText | undefined {
  // Spreadsheets mark a number that is stored as text with '12 or ="12".
  const text = cell
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(FULL_WIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'));
  const match = text.length <= MAX_NUMBER_TEXT_LENGTH ? NUMBER_PARTS.exec(text) : null;
  if (!match) return undefined;
  const [, prefix = '', digits = '', exponent = '', suffix = ''] = match;
  return {
    isNegative: /[-−]/.test(prefix),
    affix: `${prefix.replace(/[-−+]/, '')} ${suffix}`.trim(),
    readings: { '.': readDigits(digits, exponent, '.'), ',': readDigits(digits, exponent, ',') },
  };
}
