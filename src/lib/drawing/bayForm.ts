import * as z from 'zod';

import { createLengthInput, parseLengthInput } from '@/lib/input/lengthInput';
import { lengthInputSchema, type LengthInput } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';
import type { Unit } from '@/types/value.types';

import { getDefaultBaySize, type BaySize } from './templates';

export type BayMeasurement = keyof BaySize;

/** The issue messages of the form's schema that concern more than one field. */
export const BAY_PROBLEMS = ['frontTooWide', 'wallTooShort'] as const;

const MIN_REMAINING_WALL_MM = 1;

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

export function createBayFormSchema(unit: Unit, locale: DeviceLocale, wallLengthMm = Infinity) {
  const lengthSchema = lengthInputSchema
    .transform((input) => parseLengthInput(input, unit, locale).value)
    .pipe(z.number());
  return z
    .object(mapMeasurements(() => lengthSchema))
    .refine((size) => size.frontMm <= size.openingMm, 'frontTooWide')
    .refine(
      (size) => size.cornerDistanceMm + size.openingMm <= wallLengthMm - MIN_REMAINING_WALL_MM,
      'wallTooShort',
    );
}
