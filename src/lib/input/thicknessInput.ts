import { Decimal } from '@/lib/decimal';
import { isImperialUnit, MM_PER_INCH, roundToStoredMm } from '@/lib/units/units';
import type { ParseResult } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';
import { MAX_WALL_THICKNESS_MM } from '@/types/room.types';
import type { Unit } from '@/types/value.types';

import { formatDecimalText, parseDecimalText } from './decimalText';
import { formatInchesText, parseInchesText, roundInches } from './inchesText';

const INCH_DECIMAL_PLACES = 3;

export function getThicknessUnit(inputUnit: Unit): 'in' | 'mm' {
  return isImperialUnit(inputUnit) ? 'in' : 'mm';
}

export function formatThicknessText(
  thicknessMm: number,
  inputUnit: Unit,
  locale: DeviceLocale,
): string {
  if (!isImperialUnit(inputUnit)) return formatDecimalText(String(thicknessMm), locale);
  const inches = roundInches(new Decimal(thicknessMm / MM_PER_INCH), INCH_DECIMAL_PLACES);
  return formatInchesText(inches, locale);
}

/** Returns the thickness in millimetres. Blank text is 0. */
export function parseThicknessText(
  text: string,
  inputUnit: Unit,
  locale: DeviceLocale,
): ParseResult<number> {
  if (text.trim() === '') return { value: 0 };
  const isInches = isImperialUnit(inputUnit);
  const { value, problem } = (isInches ? parseInchesText : parseDecimalText)(text, locale);
  if (problem) return { problem };
  const thicknessMm = roundToStoredMm(isInches ? value.times(MM_PER_INCH) : value);
  if (thicknessMm > MAX_WALL_THICKNESS_MM) return { problem: { code: 'outOfRange' } };
  return { value: thicknessMm };
}
