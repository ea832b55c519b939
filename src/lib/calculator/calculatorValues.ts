import * as z from 'zod';

import { createLengthInput, parseLengthInput } from '@/lib/input/lengthInput';
import {
  createNumberInput,
  createPriceInput,
  parseNumberInput,
  parseNumberOrZero,
} from '@/lib/input/numberInput';
import type { RoomFields } from '@/lib/projects/projectFactory';
import { parseRectangleInput } from '@/lib/rooms/rectangle';
import { createNumberedRoomLabel } from '@/lib/rooms/roomLabel';
import { createDefaultProjectFields } from '@/lib/settings/defaultSettings';
import { currencySchema } from '@/types/currency.types';
import { lengthInputSchema, numberInputSchema } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';
import type { ProjectFields } from '@/types/project.types';
import type { QuickCalc } from '@/types/quickCalc.types';
import type { Settings } from '@/types/settings.types';
import { unitSchema } from '@/types/value.types';

export const calculatorValuesSchema = z.object({
  inputUnit: unitSchema,
  /** Null while the display unit follows `inputUnit`. */
  displayUnit: unitSchema.nullable(),
  length: lengthInputSchema,
  width: lengthInputSchema,
  currency: currencySchema.nullable(),
  price: numberInputSchema,
  priceUnit: unitSchema,
  buffer: numberInputSchema,
});

type CalculatorValues = z.infer<typeof calculatorValuesSchema>;

export interface Calculation {
  project: ProjectFields;
  room: RoomFields;
}

export function createCalculatorValues(
  stored: QuickCalc | null,
  settings: Settings,
  locale: DeviceLocale,
): CalculatorValues {
  const inputUnit = stored?.unit ?? settings.defaultUnit;
  const currency = stored?.currency ?? null;
  return {
    inputUnit,
    displayUnit: stored?.displayUnit ?? null,
    length: createLengthInput(stored?.lengthMm ?? null, inputUnit, locale),
    width: createLengthInput(stored?.widthMm ?? null, inputUnit, locale),
    currency,
    price: createPriceInput(stored?.price ?? null, currency ?? settings.defaultCurrency, locale),
    priceUnit: stored?.priceUnit ?? inputUnit,
    buffer: createNumberInput(stored?.bufferPct ?? settings.defaultBufferPct, locale),
  };
}

export function createQuickCalc(values: CalculatorValues, locale: DeviceLocale): QuickCalc {
  return {
    unit: values.inputUnit,
    displayUnit: values.displayUnit,
    lengthMm: parseLengthInput(values.length, values.inputUnit, locale).value ?? null,
    widthMm: parseLengthInput(values.width, values.inputUnit, locale).value ?? null,
    currency: values.currency,
    price: parseNumberInput(values.price, 'price', locale).value ?? null,
    priceUnit: values.priceUnit,
    bufferPct: parseNumberOrZero(values.buffer, 'buffer', locale),
  };
}

/** Expresses the inputs as a one-room project. Returns null while any is incomplete or invalid. */
export function parseCalculation(
  values: CalculatorValues,
  settings: Settings,
  locale: DeviceLocale,
): Calculation | null {
  const shape = parseRectangleInput(values, locale);
  const pricePerUnit = parseNumberOrZero(values.price, 'price', locale);
  const bufferPct = parseNumberOrZero(values.buffer, 'buffer', locale);
  if (!shape || pricePerUnit === null || bufferPct === null) return null;
  return {
    project: {
      ...createDefaultProjectFields(settings),
      displayUnit: values.displayUnit ?? values.inputUnit,
      currency: values.currency ?? settings.defaultCurrency,
      pricePerUnit,
      priceUnit: values.priceUnit,
      bufferPct,
      // The calculator shows no basis, so a default of "loaded" must not change its figures.
      areaBasis: 'net',
    },
    room: {
      ...shape,
      label: createNumberedRoomLabel([]),
      spaceTypeId: null,
      inputUnit: values.inputUnit,
      walls: [],
      typedSideIndexes: [],
      priceOverride: null,
      priceOverrideUnit: null,
      bufferOverride: null,
    },
  };
}
