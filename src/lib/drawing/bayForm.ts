import * as z from 'zod';

import { createLengthInput, parseLengthInput } from '@/lib/input/lengthInput';
import { lengthInputSchema, type LengthInput } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';
import type { Unit } from '@/types/value.types';

import { getDefaultBaySize, type BaySize } from './templates';

export type BayMeasurement = keyof BaySize;

export const FRONT_TOO_WIDE = 'frontMm must not exceed openingMm';

function mapMeasurements<Value>(
  getValue: (measurement: BayMeasurement) => Value,
): Record<BayMeasurement, Value> {
  return {
    openingMm: getValue('openingMm'),
    frontMm: getValue('frontMm'),
    depthMm: getValue('depthMm'),
    cornerDistanceMm: getValue('cornerDistanceMm'),
  };
}

export function createBayFormValues(
  unit: Unit,
  locale: DeviceLocale,
): Record<BayMeasurement, LengthInput> {
  const size = getDefaultBaySize(unit);
  return mapMeasurements((measurement) => createLengthInput(size[measurement], unit, locale));
}

export function createBayFormSchema(unit: Unit, locale: DeviceLocale) {
  const lengthSchema = lengthInputSchema
    .transform((input) => parseLengthInput(input, unit, locale).value)
    .pipe(z.number());
  return z
    .object(mapMeasurements(() => lengthSchema))
    .refine((size) => size.frontMm <= size.openingMm, FRONT_TOO_WIDE);
}
