import { Decimal } from '@/lib/decimal';
import { getSquareMmPerUnit } from '@/lib/units/units';
import type { Unit } from '@/types/value.types';

interface RoundingConstants {
  /** The value of the last decimal place, such as 0.01. */
  resolution: Decimal;
  divisor: Decimal;
  halfDivisor: Decimal;
}

const constantsByKey = new Map<string, RoundingConstants>();

function getRoundingConstants(unit: Unit, decimalPlaces: number): RoundingConstants {
  const key = `${unit}:${decimalPlaces}`;
  let constants = constantsByKey.get(key);
  if (!constants) {
    const resolution = new Decimal(10).pow(-decimalPlaces);
    const divisor = getSquareMmPerUnit(unit).times(resolution);
    constants = { resolution, divisor, halfDivisor: divisor.dividedBy(2) };
    constantsByKey.set(key, constants);
  }
  return constants;
}

/**
 * Divides a non-negative `dividend` by the square millimetres in one square `unit` and rounds
 * half-up. Integer division makes this the only rounding step, so the result is exact.
 */
export function divideBySquareUnit(dividend: Decimal, unit: Unit, decimalPlaces: number): Decimal {
  const { resolution, divisor, halfDivisor } = getRoundingConstants(unit, decimalPlaces);
  return dividend.plus(halfDivisor).dividedToIntegerBy(divisor).times(resolution);
}
