import { Decimal } from '@/lib/decimal';
import type { Currency } from '@/types/currency.types';
import type { DecimalString } from '@/types/value.types';

const DEFAULT_MINOR_UNITS = 2;

/** ISO 4217 minor units other than 2. ISO lists 2 for IDR, but its subunit is not in use. */
// prettier-ignore
const MINOR_UNITS: Partial<Record<Currency, number>> = {
  CLP: 0, IDR: 0, ISK: 0, JPY: 0, KRW: 0, PYG: 0, UGX: 0, VND: 0, XAF: 0, XOF: 0,
  BHD: 3, JOD: 3, KWD: 3, OMR: 3, TND: 3,
};

const MAX_UNROUNDED_PRICE_PLACES = 6;
const ROUNDED_PRICE_DIGITS = 4;

export function getMinorUnits(currency: Currency): number {
  return MINOR_UNITS[currency] ?? DEFAULT_MINOR_UNITS;
}

/** Shortens a converted price to 4 decimal places, or to 4 significant digits below 1. */
export function roundPriceForDisplay(price: DecimalString): DecimalString {
  const value = new Decimal(price);
  if (value.decimalPlaces() <= MAX_UNROUNDED_PRICE_PLACES) return value.toFixed();
  const rounded = value.lessThan(1)
    ? value.toSignificantDigits(ROUNDED_PRICE_DIGITS)
    : value.toDecimalPlaces(ROUNDED_PRICE_DIGITS);
  return rounded.toFixed();
}

/** Appends zeros up to the currency's minor units. Never removes a significant digit. */
export function padToMinorUnits(amount: DecimalString, currency: Currency): DecimalString {
  const value = new Decimal(amount);
  return value.toFixed(Math.max(value.decimalPlaces(), getMinorUnits(currency)));
}
