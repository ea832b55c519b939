import * as z from 'zod';

import { currencySchema } from './currency.types';
import { bufferPctSchema, decimalStringSchema, lengthMmSchema, unitSchema } from './value.types';

/** The quick calculator's last inputs. A blank or invalid field is null. */
export const quickCalcSchema = z.object({
  unit: unitSchema,
  /** Null while the display unit follows `unit`. */
  displayUnit: unitSchema.nullable(),
  lengthMm: lengthMmSchema.nullable(),
  widthMm: lengthMmSchema.nullable(),
  /** Null while the currency follows the default in the settings. */
  currency: currencySchema.nullable(),
  price: decimalStringSchema.nullable(),
  priceUnit: unitSchema,
  bufferPct: bufferPctSchema.nullable(),
});

export type QuickCalc = z.infer<typeof quickCalcSchema>;
