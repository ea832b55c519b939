import { Decimal } from '@/lib/decimal';
import { INCHES_PER_FOOT, MM_PER_INCH, MM_PER_UNIT, roundToStoredMm } from '@/lib/units/units';
import type { InputProblem, LengthInput, ParseResult } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';
import { MAX_LENGTH_MM, type Unit } from '@/types/value.types';

import { formatDecimalText, parseDecimalText } from './decimalText';
import { formatInchesText, parseInchesText, roundInches } from './inchesText';

const MAX_DECIMAL_PLACES = 3;
const ZERO = { value: new Decimal(0), problem: undefined };

export const EMPTY_LENGTH_INPUT: LengthInput = { text: '', inchesText: '', exactMm: null };

/** One of the text inputs of a length field. */
export type LengthPart = 'text' | 'inchesText';
type LengthProblem = InputProblem & { part: LengthPart };

/** Converts to a decimal `unit`, rounded to the places that a length field accepts. */
export function convertLength(lengthMm: number, unit: Unit): Decimal {
  return new Decimal(lengthMm).dividedBy(MM_PER_UNIT[unit]).toDecimalPlaces(MAX_DECIMAL_PLACES);
}

/** Rounds before it splits, so that `inches` is always below 12. */
export function convertToFeetAndInches(lengthMm: number, decimalPlaces: number) {
  const totalInches = roundInches(new Decimal(lengthMm / MM_PER_INCH), decimalPlaces);
  return {
    feet: totalInches.dividedToIntegerBy(INCHES_PER_FOOT),
    inches: totalInches.modulo(INCHES_PER_FOOT),
  };
}

export function createLengthInput(
  lengthMm: number | null,
  unit: Unit,
  locale: DeviceLocale,
): LengthInput {
  if (lengthMm === null) return EMPTY_LENGTH_INPUT;
  if (unit !== 'ftin') {
    const text = formatDecimalText(convertLength(lengthMm, unit).toFixed(), locale);
    return { text, inchesText: '', exactMm: lengthMm };
  }
  const { feet, inches } = convertToFeetAndInches(lengthMm, MAX_DECIMAL_PLACES);
  return { text: feet.toFixed(), inchesText: formatInchesText(inches, locale), exactMm: lengthMm };
}

function parseFeetAndInches(
  { text, inchesText }: LengthInput,
  locale: DeviceLocale,
): ParseResult<Decimal, LengthProblem> {
  const hasInches = inchesText.trim() !== '';
  const feet = hasInches && text.trim() === '' ? ZERO : parseDecimalText(text, locale);
  if (feet.problem) return { problem: { ...feet.problem, part: 'text' } };
  const inches = hasInches ? parseInchesText(inchesText, locale) : ZERO;
  if (inches.problem) return { problem: { ...inches.problem, part: 'inchesText' } };
  return { value: feet.value.times(INCHES_PER_FOOT).plus(inches.value).times(MM_PER_INCH) };
}

function parseDecimalLength(
  text: string,
  unit: Unit,
  locale: DeviceLocale,
): ParseResult<Decimal, LengthProblem> {
  const { value, problem } = parseDecimalText(text, locale);
  if (problem) return { problem: { ...problem, part: 'text' } };
  if (value.decimalPlaces() > MAX_DECIMAL_PLACES) {
    return {
      problem: { code: 'tooManyDecimals', maxDecimalPlaces: MAX_DECIMAL_PLACES, part: 'text' },
    };
  }
  return { value: value.times(MM_PER_UNIT[unit]) };
}

/** Returns the length in millimetres. */
export function parseLengthInput(
  input: LengthInput,
  unit: Unit,
  locale: DeviceLocale,
): ParseResult<number, LengthProblem> {
  if (input.exactMm !== null) return { value: input.exactMm };
  const { value, problem } =
    unit === 'ftin'
      ? parseFeetAndInches(input, locale)
      : parseDecimalLength(input.text, unit, locale);
  if (problem) return { problem };
  const lengthMm = roundToStoredMm(value);
  if (lengthMm === 0) return { problem: { code: 'notPositive', part: 'text' } };
  if (lengthMm > MAX_LENGTH_MM) return { problem: { code: 'outOfRange', part: 'text' } };
  return { value: lengthMm };
}

/** Re-expresses the same length in `toUnit`. Invalid text stays as typed. */
export function convertLengthInput(
  input: LengthInput,
  fromUnit: Unit,
  toUnit: Unit,
  locale: DeviceLocale,
): LengthInput {
  const { value, problem } = parseLengthInput(input, fromUnit, locale);
  if (!problem) return createLengthInput(value, toUnit, locale);
  if (toUnit === 'ftin' || input.inchesText === '') return input;
  // Hiding the inches would turn invalid input into a valid, different length.
  return { ...EMPTY_LENGTH_INPUT, text: `${input.text}' ${input.inchesText}"` };
}

/** Moves inches of 12 or more into the feet. Returns null when there is nothing to move. */
export function carryInchesToFeet(input: LengthInput, locale: DeviceLocale): LengthInput | null {
  const inches = parseInchesText(input.inchesText, locale).value;
  if (!inches || inches.lessThan(INCHES_PER_FOOT)) return null;
  const { value, problem } = parseLengthInput(input, 'ftin', locale);
  return problem ? null : createLengthInput(value, 'ftin', locale);
}
