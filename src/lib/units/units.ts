import { Decimal } from '@/lib/decimal';
import type { DecimalString, Unit } from '@/types/value.types';

const STORED_DECIMAL_PLACES = 4;
const CONVERTED_PRICE_SIGNIFICANT_DIGITS = 12;

export const MM_PER_INCH = 25.4;
export const INCHES_PER_FOOT = 12;

/** `ftin` is measured in feet. */
export const MM_PER_UNIT: Record<Unit, number> = { ftin: 304.8, yd: 914.4, m: 1000, cm: 10, mm: 1 };

export function getSquareMmPerUnit(unit: Unit): Decimal {
  return new Decimal(MM_PER_UNIT[unit]).pow(2);
}

export function isImperialUnit(unit: Unit): boolean {
  return unit === 'ftin' || unit === 'yd';
}

/** Rounds to the stored resolution of 0.0001 mm. */
export function roundToStoredMm(lengthMm: Decimal): number {
  return lengthMm.toDecimalPlaces(STORED_DECIMAL_PLACES).toNumber();
}

/** Rounds up, so that a cost on an exact half cent still rounds up after the conversion. */
export function convertPrice(price: DecimalString, fromUnit: Unit, toUnit: Unit): DecimalString {
  if (fromUnit === toUnit) return price;
  return new Decimal(price)
    .times(getSquareMmPerUnit(toUnit))
    .dividedBy(getSquareMmPerUnit(fromUnit))
    .toSignificantDigits(CONVERTED_PRICE_SIGNIFICANT_DIGITS, Decimal.ROUND_UP)
    .toFixed();
}
