import { needsPriceReview, resolvePrice, type PriceResolution } from '@/lib/projects/priceReview';
import type { NumberInput } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';
import type { Pricing } from '@/types/project.types';
import type { Unit } from '@/types/value.types';

import { createPriceInput, parseNumberInput } from './numberInput';

/** A price field, and the unit that its price was entered for. */
interface PriceEntry {
  price: NumberInput;
  priceUnit: Unit;
}

/** Returns the entry's unit if its price needs review in `displayUnit`, and otherwise null. */
export function findUnreviewedEntryUnit(
  { price, priceUnit }: PriceEntry,
  displayUnit: Unit,
  locale: DeviceLocale,
): Unit | null {
  const value = parseNumberInput(price, 'price', locale).value ?? null;
  return needsPriceReview(value, priceUnit, displayUnit) ? priceUnit : null;
}

export function resolvePriceEntry(
  { price, priceUnit }: PriceEntry,
  resolution: PriceResolution,
  { displayUnit, currency }: Pick<Pricing, 'displayUnit' | 'currency'>,
  locale: DeviceLocale,
): PriceEntry {
  const value = parseNumberInput(price, 'price', locale).value ?? null;
  if (value === null) return { price, priceUnit };
  const resolvedPrice = resolvePrice(value, priceUnit, displayUnit, resolution);
  return { price: createPriceInput(resolvedPrice, currency, locale), priceUnit: displayUnit };
}
